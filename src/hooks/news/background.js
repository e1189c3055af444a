import { queryClient } from "../../libs/queryClient";
import {
  channelsQuery,
  createCommentsQuery,
  createEditorialQuery,
  createFeedQuery,
  createPostQuery,
  getPostKey,
  updateFeedPost,
} from "./newsQueries";

async function syncPost({ id, version, commentCount }) {
  const cachedPost = queryClient.getQueryData(getPostKey(id));
  if (cachedPost?.version === version && cachedPost.commentCount === commentCount) return;
  await queryClient.prefetchQuery(createPostQuery(id));
  if (commentCount > 0) await queryClient.prefetchInfiniteQuery(createCommentsQuery(id));
}

async function syncFirstPage(listQuery) {
  const { pages } = await queryClient.fetchInfiniteQuery(listQuery);
  for (const post of pages[0].items) await syncPost(post);
}

function applyLike(likeFields, { context: { postId } }) {
  updateFeedPost(postId, likeFields);
  queryClient.setQueryData(getPostKey(postId), (post) => post && { ...post, ...likeFields });
  // A request that started before the like would overwrite it with the old count.
  return queryClient.invalidateQueries({
    queryKey: ["news"],
    fetchStatus: "fetching",
    refetchType: "all",
  });
}

const cachePost = (post) => queryClient.setQueryData(getPostKey(post.id), post);

export default {
  writeHandlers: {
    postLike: { onSent: applyLike },
    postSave: { onSent: cachePost },
    postUpdate: { onSent: cachePost },
  },
  async sync() {
    const channels = await queryClient.fetchQuery(channelsQuery);
    await syncFirstPage(createFeedQuery());
    if (channels.some((channel) => channel.canPublish)) {
      await syncFirstPage(createEditorialQuery("draft"));
    }
  },
};
