import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { POST_STATES } from "./news.js";
import { mentionsSchema } from "./people.js";
import {
  createIdListSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from "./validation.js";

const MAX_TITLE_LENGTH = 150;
const MAX_BODY_LENGTH = 300_000;
const MAX_POST_ATTACHMENTS = 50;
export const MAX_COMMENT_LENGTH = 2000;
const MAX_PREVIEW_SECONDS = 60;

export const NEWS_ERRORS = defineErrors({
  comments_disabled: [403, "Comments are turned off for this post"],
  not_channel_editor: [403, "Only editors of this channel can do this"],
  not_must_read: [409, "This post needs no confirmation"],
  post_not_published: [409, "This post is not published"],
  post_version_conflict: [409, "Someone else changed this post while you were editing"],
  reminder_too_soon: [409, "A reminder was sent less than an hour ago"],
});

const previewSchema = z.object({ kind: z.optional(z.enum(["image", "video"])), mediaId: idSchema });

export const postInputSchema = z.object({
  channelId: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  bodyHtml: z.optional(z.string().check(z.maxLength(MAX_BODY_LENGTH))),
  preview: z.nullish(previewSchema),
  attachmentIds: z.optional(createIdListSchema(MAX_POST_ATTACHMENTS)),
  mentionedUserIds: z.optional(mentionsSchema),
  state: z.optional(z.enum(POST_STATES)),
  publishAt: z.nullish(timestampSchema),
  language: z.optional(languageSchema),
  pinnedUntil: z.nullish(timestampSchema),
  mustRead: z.optional(z.boolean()),
  commentsEnabled: z.optional(z.boolean()),
  version: z.optional(z.int().check(z.gte(0))),
  editSessionId: z.optional(idSchema),
});

export const commentInputSchema = z.object({
  text: createTextSchema(MAX_COMMENT_LENGTH),
  mentionedUserIds: z.optional(mentionsSchema),
});

/** The field error for a `{ mimeType, durationSeconds }` that cannot be a preview, or null. */
export function findPreviewError({ mimeType, durationSeconds }) {
  if (mimeType.startsWith("image/")) return null;
  if (!mimeType.startsWith("video/")) {
    return { code: "preview_type", message: "Choose a picture or a video" };
  }
  if (!Number.isFinite(durationSeconds)) {
    return { code: "preview_duration_unknown", message: "The length of this video is unknown" };
  }
  // Rounded, because audio padding makes a 60-second recording a few milliseconds longer.
  if (Math.round(durationSeconds) > MAX_PREVIEW_SECONDS) {
    return { code: "preview_too_long", message: "A preview video must be 60 seconds or shorter" };
  }
  return null;
}
