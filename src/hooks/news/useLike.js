import { enqueueWrite } from "../../libs/outbox";
import { showErrorToast } from "../../libs/toast";
import { useQueuedWrites } from "../outbox/useQueuedWrites";

/** The like state of `post`, including a like that is still queued. */
export default function useLike(post) {
  const orderKey = `postLike:${post.id}`;
  const writes = useQueuedWrites(
    (write) => write.orderKey === orderKey && write.state !== "failed",
  );
  const isLiked = writes.at(-1)?.context.isLiked ?? post.isLiked;

  function toggleLike() {
    enqueueWrite({
      kind: "postLike",
      orderKey,
      request: { method: isLiked ? "DELETE" : "PUT", url: `/news/${post.id}/like` },
      summary: post.title,
      context: { postId: post.id, isLiked: !isLiked },
    }).catch(showErrorToast);
  }

  const likeCount = post.likeCount + Number(isLiked) - Number(post.isLiked);
  return { isLiked, likeCount, toggleLike };
}
