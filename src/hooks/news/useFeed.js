import { useMemo, useState } from "react";
import { deduplicateById } from "../../helpers/lists";
import { useCurrentUser } from "../people/useCurrentUser";
import usePagedQuery from "../usePagedQuery";
import { createFeedQuery } from "./newsQueries";

function findNewestPublishAt(posts) {
  return posts.reduce((newest, { publishAt }) => (publishAt > newest ? publishAt : newest), "");
}

/**
 * The feed of one channel, or of all. Colleagues' posts that are published after it has loaded are
 * only counted until `showNewPosts` is called, so that the list does not move while it is read.
 */
export default function useFeed(channelId) {
  const { id: userId } = useCurrentUser();
  const query = usePagedQuery({ ...createFeedQuery(channelId), refetchOnMount: "always" });
  // null until the next completed fetch, whose posts are all shown.
  const [shownUntil, setShownUntil] = useState(null);
  // A post that loses its pin between two page requests arrives in both.
  const loadedPosts = useMemo(() => deduplicateById(query.data ?? []), [query.data]);
  if (shownUntil === null && !query.isFetching && loadedPosts.length > 0) {
    setShownUntil(findNewestPublishAt(loadedPosts));
  }

  const posts = useMemo(() => {
    const isShown = (post) => post.publishAt <= shownUntil || post.authorId === userId;
    return shownUntil === null ? loadedPosts : loadedPosts.filter(isShown);
  }, [loadedPosts, shownUntil, userId]);
  const showNewPosts = () => setShownUntil(null);

  return {
    query: { ...query, refetch: () => query.refetch().then(showNewPosts) },
    posts,
    newPostCount: loadedPosts.length - posts.length,
    showNewPosts,
  };
}
