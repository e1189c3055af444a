import { createId } from "../../helpers/ids";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import { EDITORIAL_KEY, FEED_KEY } from "./newsQueries";

const getOrderKey = (postId) => `post:${postId}`;

/** An editor's queued changes of the post, oldest first. */
export function usePostWrites(postId) {
  return useQueuedWrites((write) => write.orderKey === getOrderKey(postId));
}

/** Queued writes share one edit session, so that the server sees no conflict between them. */
export function getEditSessionId(queuedWrites) {
  return queuedWrites.at(-1)?.request.data?.editSessionId ?? createId();
}

/** The outbox write for a request of `method` and `data` to the post's own address. */
export function createPostWrite(postId, { method, data, ...write }) {
  return {
    ...write,
    orderKey: getOrderKey(postId),
    request: { method, url: `/news/${postId}`, data },
    invalidates: [EDITORIAL_KEY, FEED_KEY],
  };
}
