import { ApiError } from "../../common/errors.js";
import { NEWS_ERRORS } from "../../common/newsInput.js";
import { requireMentionable } from "../lib/access.js";
import { notifyUsers } from "../notifications/notify.js";
import { detectLanguage } from "../translation/detectLanguage.js";
import { deleteTranslations } from "../translation/queries.js";
import { requirePublished } from "./access.js";
import { deleteCommentRow, upsertComment } from "./commentQueries.js";
import { emitNewsChange } from "./events.js";

function emitCommentChange(transaction, realtime, post) {
  emitNewsChange(transaction, realtime, [post.channel], [["news", "post", post.id]]);
}

/** Applies `input` to `storedComment`, which for a new comment is `{ id, mentionedUserIds: [] }`. */
export async function saveComment(transaction, realtime, { user, post, storedComment, input }) {
  requirePublished(post);
  if (!post.commentsEnabled) throw new ApiError(NEWS_ERRORS.comments_disabled);
  const comment = { ...storedComment, ...input, postId: post.id, authorId: user.id };
  const target = { type: "post", id: post.id };
  const newMentionIds = comment.mentionedUserIds.filter(
    (id) => !storedComment.mentionedUserIds.includes(id),
  );
  await requireMentionable(transaction, newMentionIds, target);

  const language = detectLanguage(comment.text, user.language);
  await upsertComment(transaction, { ...comment, language });
  await deleteTranslations(transaction, [storedComment.text]);
  await notifyUsers(transaction, realtime, {
    userIds: newMentionIds,
    kind: "mention",
    target,
    source: { type: "comment", id: comment.id },
    actorId: user.id,
    title: post.title,
  });
  emitCommentChange(transaction, realtime, post);
}

export async function deleteComment(transaction, realtime, { post, comment }) {
  await deleteCommentRow(transaction, comment.id);
  await deleteTranslations(transaction, [comment.text]);
  emitCommentChange(transaction, realtime, post);
}
