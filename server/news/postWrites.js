import { isDeepStrictEqual } from "node:util";
import { ApiError } from "../../common/errors.js";
import { findPreviewError, NEWS_ERRORS } from "../../common/newsInput.js";
import { extractImageIds } from "../../common/richText.js";
import { createFieldError } from "../../common/validation.js";
import { requireMentionable } from "../lib/access.js";
import { createOnce } from "../lib/idempotency.js";
import { releaseHeldMedia, setHeldMedia } from "../media/holders.js";
import { deleteTranslations } from "../translation/queries.js";
import { requireEditableChannel, requireEditablePost } from "./access.js";
import { emitPostChange } from "./events.js";
import { applyPostInput, EMPTY_POST, incrementVersion, isVersionStale } from "./postChanges.js";
import { announcePost, schedulePublication } from "./publication.js";
import {
  deletePostRow,
  findStoredPost,
  getDatabaseTime,
  listHeldMediaIds,
  lockPost,
  upsertPost,
} from "./queries.js";

async function holdPostMedia(transaction, userId, post) {
  const mediaIds = [post.previewMediaId, ...post.attachmentIds, ...extractImageIds(post.bodyHtml)];
  // A draft keeps its removed files, so that undo can restore a picture after an autosave.
  if (post.state === "draft") mediaIds.push(...(await listHeldMediaIds(transaction, post.id)));
  const files = await setHeldMedia(transaction, {
    holder: { type: "post", id: post.id },
    mediaIds: mediaIds.filter(Boolean),
    userId,
  });
  const previewFile = files.find((file) => file.id === post.previewMediaId);
  const previewError = previewFile && findPreviewError(previewFile);
  if (previewError) throw createFieldError("preview", previewError);
}

/** Earlier tags are not checked again, so that a tagged user who has left does not block edits. */
function requireNewMentionsAllowed(transaction, storedPost, post) {
  const checkedIds = post.channelId === storedPost.channelId ? storedPost.mentionedUserIds : [];
  const newIds = post.mentionedUserIds.filter((id) => !checkedIds.includes(id));
  return requireMentionable(transaction, newIds, { type: "channel", id: post.channelId });
}

async function savePost(transaction, services, { user, storedPost, input }) {
  const now = await getDatabaseTime(transaction);
  const post = applyPostInput(storedPost, input, { now, fallbackLanguage: user.language });
  // Comes before the version check, so that a replayed request succeeds.
  if (isDeepStrictEqual(post, storedPost)) return;
  if (isVersionStale(storedPost, input)) {
    throw new ApiError(NEWS_ERRORS.post_version_conflict, { version: storedPost.version });
  }

  const channels = [];
  for (const channelId of new Set([storedPost.channelId, post.channelId])) {
    channels.push(await requireEditableChannel(transaction, user.id, channelId));
  }
  await requireNewMentionsAllowed(transaction, storedPost, post);
  await holdPostMedia(transaction, user.id, post);
  await upsertPost(transaction, { ...post, ...incrementVersion(storedPost, input.editSessionId) });

  const replacedFields = ["title", "teaser", "bodyHtml"].filter(
    (field) => post[field] !== storedPost[field],
  );
  await deleteTranslations(
    transaction,
    replacedFields.map((field) => storedPost[field]),
  );
  if (post.state === "scheduled") await schedulePublication(transaction, services.jobs, post);
  if (post.state === "published") await announcePost(transaction, services, post, user.id);
  const isPublic = post.state === "published" || storedPost.state === "published";
  const isNew = storedPost.version === EMPTY_POST.version;
  emitPostChange(transaction, services.realtime, { postId: post.id, channels, isPublic, isNew });
}

async function lockEditablePost(transaction, userId, postId) {
  await lockPost(transaction, postId);
  const { channel } = await requireEditablePost(transaction, userId, postId);
  return { channel, storedPost: await findStoredPost(transaction, postId) };
}

/** Returns the id of the post. */
export function createPost(services, user, { id: requestedId, version: _version, ...input }) {
  const claim = { id: requestedId, type: "post", userId: user.id };
  return createOnce(services.database, claim, (transaction, id) => {
    const storedPost = { ...EMPTY_POST, id, authorId: user.id, channelId: input.channelId };
    return savePost(transaction, services, { user, storedPost, input });
  });
}

export function updatePost(services, user, postId, input) {
  return services.database.runTransaction(async (transaction) => {
    const { storedPost } = await lockEditablePost(transaction, user.id, postId);
    await savePost(transaction, services, { user, storedPost, input });
  });
}

export function deletePost({ database, realtime }, user, postId) {
  return database.runTransaction(async (transaction) => {
    const { channel, storedPost } = await lockEditablePost(transaction, user.id, postId);
    const commentTexts = await deletePostRow(transaction, postId);
    await releaseHeldMedia(transaction, { type: "post", ids: [postId] });
    await deleteTranslations(transaction, [
      storedPost.title,
      storedPost.teaser,
      storedPost.bodyHtml,
      ...commentTexts,
    ]);
    const isPublic = storedPost.state === "published";
    emitPostChange(transaction, realtime, { postId, channels: [channel], isPublic });
  });
}
