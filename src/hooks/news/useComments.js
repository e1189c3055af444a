import { useEffect } from "react";
import { createId } from "../../helpers/ids";
import { enqueueWrite } from "../../libs/outbox";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import { useCurrentUser } from "../people/useCurrentUser";
import usePagedQuery from "../usePagedQuery";
import { createCommentsQuery, getPostKey } from "./newsQueries";

const getOrderKey = (postId) => `comments:${postId}`;

/** Queues `value`, a `{ text, mentions }`, as a new comment or as the new text of `storedId`. */
export function saveComment(postId, value, storedId) {
  const commentId = storedId ?? createId();
  const url = `/news/${postId}/comments`;
  const data = { text: value.text, mentionedUserIds: value.mentions.map((person) => person.id) };
  return enqueueWrite({
    kind: "commentSave",
    orderKey: getOrderKey(postId),
    request: storedId
      ? { method: "PATCH", url: `${url}/${storedId}`, data }
      : { method: "POST", url, data: { ...data, id: commentId } },
    summary: value.text,
    invalidates: [getPostKey(postId)],
    editRoute: { name: "Post", params: { id: postId } },
    context: { commentId, storedId, value },
  });
}

export function deleteComment(postId, commentId) {
  return enqueueWrite({
    kind: "commentDelete",
    orderKey: getOrderKey(postId),
    request: { method: "DELETE", url: `/news/${postId}/comments/${commentId}` },
    invalidates: [getPostKey(postId)],
    context: { commentId },
  });
}

function applyQueuedWrites(storedComments, writes, user) {
  const commentsById = new Map(storedComments.map((comment) => [comment.id, comment]));
  for (const write of writes) {
    const { commentId, value } = write.context;
    const queuedComment = { id: commentId, author: user, createdAt: write.queuedAt };
    const comment = commentsById.get(commentId) ?? (value && queuedComment);
    if (comment) commentsById.set(commentId, { ...comment, ...value, write });
  }
  return [...commentsById.values()];
}

/**
 * The loaded comments of a post, oldest first; one with a queued change carries its `write`.
 * Earlier pages load until they include `targetId`, if it is given.
 */
export function useComments(postId, targetId) {
  const user = useCurrentUser();
  const query = usePagedQuery(createCommentsQuery(postId));
  const writes = useQueuedWrites((write) => write.orderKey === getOrderKey(postId));
  const comments = applyQueuedWrites([...(query.data ?? [])].reverse(), writes, user);

  const { fetchNextPage, hasNextPage, isFetching, isError } = query;
  const isTargetMissing = Boolean(targetId) && !comments.some(({ id }) => id === targetId);
  useEffect(() => {
    if (isTargetMissing && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isError, isFetching, isTargetMissing]);

  return { query, comments };
}
