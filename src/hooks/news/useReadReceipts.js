import { useEffect, useRef } from "react";
import { enqueueWrite } from "../../libs/outbox";
import { showErrorToast } from "../../libs/toast";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import { FEED_KEY, getPostKey } from "./newsQueries";

/** Counts the user once among those who opened `post`. */
export function useOpenReport({ id, title, state, isOpened }) {
  const orderKey = `postOpen:${id}`;
  const isQueued = useQueuedWrites((write) => write.orderKey === orderKey).length > 0;
  const hasReported = useRef(isQueued);
  useEffect(() => {
    if (isOpened || state !== "published" || hasReported.current) return;
    hasReported.current = true;
    enqueueWrite({
      kind: "postOpen",
      orderKey,
      request: { method: "PUT", url: `/news/${id}/open` },
      summary: title,
    }).catch(showErrorToast);
  }, [id, isOpened, orderKey, state, title]);
}

/** Returns `acknowledgePost`, and its `write` for as long as it is queued. */
export function useAcknowledgement(post) {
  const orderKey = `postAcknowledgement:${post.id}`;
  const [write] = useQueuedWrites((queuedWrite) => queuedWrite.orderKey === orderKey);

  function acknowledgePost() {
    enqueueWrite({
      kind: "postAcknowledgement",
      orderKey,
      request: { method: "PUT", url: `/news/${post.id}/acknowledgement` },
      summary: post.title,
      invalidates: [getPostKey(post.id), FEED_KEY],
    }).catch(showErrorToast);
  }

  return { write, acknowledgePost };
}
