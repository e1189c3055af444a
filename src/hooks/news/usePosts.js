import { useQuery } from "@tanstack/react-query";
import { fetchLikes } from "../../api/news";
import { createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";
import usePagedQuery from "../usePagedQuery";
import { createEditorialQuery, createPostQuery, getPostKey } from "./newsQueries";

/** `postId` may be undefined for a post that is not stored yet. */
export function usePost(postId) {
  // Likes cause no socket event, so a cached count is refreshed whenever the post is opened.
  return useQuery({
    ...createPostQuery(postId),
    enabled: Boolean(postId),
    refetchOnMount: "always",
  });
}

export function useEditorialPosts(state) {
  return usePagedQuery(createEditorialQuery(state));
}

export function usePostLikes(postId) {
  const fetchPage = (page) => fetchLikes(postId, page);
  const options = { ...EPHEMERAL_QUERY, staleTime: 0 };
  return usePagedQuery(createPagedQuery([...getPostKey(postId), "likes"], fetchPage, options));
}
