import { MAX_MENTIONS } from "../../common/people.js";
import { extractMentionIds } from "../../common/richText.js";
import { createFieldError } from "../../common/validation.js";
import { extractPlainText, sanitizeRichText } from "../lib/richText.js";
import { detectLanguage } from "../translation/detectLanguage.js";

const MIN_TEASER_LENGTH = 80;
const MAX_TEASER_LENGTH = 200;

/** The stored values that a new post's input is applied to. */
export const EMPTY_POST = {
  state: "draft",
  publishAt: null,
  bodyHtml: "",
  previewMediaId: null,
  attachmentIds: [],
  mentionedUserIds: [],
  pinnedUntil: null,
  mustRead: false,
  commentsEnabled: true,
  version: 0,
  editSessionId: null,
  editSessionBaseVersion: 0,
};

function createTeaser(bodyText) {
  const paragraphEndIndex = bodyText.indexOf("\n", MIN_TEASER_LENGTH);
  const leadingText = paragraphEndIndex < 0 ? bodyText : bodyText.slice(0, paragraphEndIndex);
  const text = leadingText.slice(0, MAX_TEASER_LENGTH).replaceAll("\n", " ");
  if (leadingText.length <= MAX_TEASER_LENGTH) return text;
  // Drops the cut word or, in a script without spaces, a cut surrogate pair.
  return `${text.replace(/ \S{0,30}$|[\uD800-\uDBFF]$/, "")}…`;
}

/** `timestamp` is an ISO string, null to clear the date, or undefined to keep `storedDate`. */
function resolveDate(timestamp, storedDate) {
  if (timestamp === undefined) return storedDate;
  return timestamp === null ? null : new Date(timestamp);
}

function resolvePublication(storedPost, input, now) {
  const state = input.state ?? storedPost.state;
  const publishAt = resolveDate(input.publishAt, storedPost.publishAt);
  const wasPublished = ["published", "archived"].includes(storedPost.state);
  const firstPublishedAt = wasPublished ? storedPost.publishAt : null;

  if (state === "draft") return { state, publishAt };
  if (state === "archived") return { state, publishAt: firstPublishedAt };
  if (state === "scheduled" && !publishAt)
    throw createFieldError("publishAt", { code: "required" });
  // A future `publishAt` in the input also defers state "published", so that nothing goes out early.
  const isDeferred = (state === "scheduled" || input.publishAt) && publishAt > now;
  if (isDeferred) return { state: "scheduled", publishAt };
  return { state: "published", publishAt: firstPublishedAt ?? now };
}

function resolveText(storedPost, input, fallbackLanguage) {
  const title = input.title ?? storedPost.title;
  const bodyHtml =
    input.bodyHtml === undefined ? storedPost.bodyHtml : sanitizeRichText(input.bodyHtml);
  const bodyText = extractPlainText(bodyHtml);
  const isUnchanged = title === storedPost.title && bodyText === storedPost.bodyText;
  const language =
    input.language ??
    (isUnchanged ? storedPost.language : detectLanguage(`${title}\n${bodyText}`, fallbackLanguage));
  return { title, bodyHtml, bodyText, teaser: createTeaser(bodyText), language };
}

/** The people tagged in `bodyHtml`, and those tagged without appearing in it. */
function resolveMentions(storedPost, input, bodyHtml) {
  const storedBodyIds = extractMentionIds(storedPost.bodyHtml);
  const listedIds =
    input.mentionedUserIds ??
    storedPost.mentionedUserIds.filter((id) => !storedBodyIds.includes(id));
  const userIds = [...new Set([...extractMentionIds(bodyHtml), ...listedIds])];
  if (userIds.length > MAX_MENTIONS) {
    throw createFieldError("mentionedUserIds", { code: "too_many_items", limit: MAX_MENTIONS });
  }
  return userIds;
}

/** Returns `storedPost` with the fields of `input` applied. `now` is the database's time. */
export function applyPostInput(storedPost, input, { now, fallbackLanguage }) {
  const text = resolveText(storedPost, input, fallbackLanguage);
  return {
    ...storedPost,
    ...text,
    ...resolvePublication(storedPost, input, now),
    channelId: input.channelId ?? storedPost.channelId,
    previewMediaId:
      input.preview === undefined ? storedPost.previewMediaId : (input.preview?.mediaId ?? null),
    attachmentIds: input.attachmentIds ?? storedPost.attachmentIds,
    mentionedUserIds: resolveMentions(storedPost, input, text.bodyHtml),
    pinnedUntil: resolveDate(input.pinnedUntil, storedPost.pinnedUntil),
    mustRead: input.mustRead ?? storedPost.mustRead,
    commentsEnabled: input.commentsEnabled ?? storedPost.commentsEnabled,
  };
}

/**
 * Whether anyone but `editSessionId` has written since `version`. A client that queues several
 * writes cannot know the versions that its own earlier writes will produce.
 */
export function isVersionStale(storedPost, { version, editSessionId }) {
  if (version === undefined || version === storedPost.version) return false;
  return editSessionId !== storedPost.editSessionId || version < storedPost.editSessionBaseVersion;
}

/** The version columns after a write by `editSessionId`, which may be undefined. */
export function incrementVersion(storedPost, editSessionId) {
  const isSameSession = editSessionId === storedPost.editSessionId;
  return {
    version: storedPost.version + 1,
    editSessionId: editSessionId ?? null,
    editSessionBaseVersion: isSameSession ? storedPost.editSessionBaseVersion : storedPost.version,
  };
}
