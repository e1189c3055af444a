import { fetchAllChannels, fetchComments, fetchPost, fetchPosts } from "../../api/news";
import { createPagedQuery, updatePagedItems } from "../../libs/queryClient";

// The server names these keys in its "changed" events.
export const FEED_KEY = ["news", "feed"];
export const EDITORIAL_KEY = ["news", "editorial"];
export const getPostKey = (postId) => ["news", "post", postId];
export const getReachKey = (postId) => ["news", "reach", postId];

export const channelsQuery = { queryKey: ["news", "channels"], queryFn: fetchAllChannels };

/** Merges `fields` into the post in every cached feed. */
export function updateFeedPost(postId, fields) {
  updatePagedItems(FEED_KEY, (post) => (post.id === postId ? { ...post, ...fields } : post));
}

export function createFeedQuery(channelId) {
  return createPagedQuery([...FEED_KEY, channelId ?? "all"], (page) =>
    fetchPosts({ channelId, ...page }),
  );
}

export function createEditorialQuery(state) {
  return createPagedQuery([...EDITORIAL_KEY, state], (page) => fetchPosts({ state, ...page }));
}

export function createPostQuery(postId) {
  return {
    queryKey: getPostKey(postId),
    async queryFn() {
      const post = await fetchPost(postId);
      updateFeedPost(postId, { commentCount: post.commentCount });
      return post;
    },
  };
}

export function createCommentsQuery(postId) {
  return createPagedQuery([...getPostKey(postId), "comments"], (page) =>
    fetchComments(postId, page),
  );
}
