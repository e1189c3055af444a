import * as z from "zod/mini";
import { mediaFileSchema } from "./media.js";
import { personSchema } from "./people.js";
import { createPageSchema } from "./validation.js";

/** The part of a message that a quote and the chat list show. Parsing drops all other fields. */
export const messagePreviewSchema = z.object({
  id: z.string(),
  seq: z.number(),
  rev: z.number(),
  sender: personSchema,
  text: z.string(),
  attachmentIds: z.array(z.string()),
  isWithdrawn: z.boolean(),
});

export const messageSchema = z.looseObject({
  ...messagePreviewSchema.shape,
  chatId: z.string(),
  sentAt: z.string(),
  attachments: z.array(mediaFileSchema),
  mentions: z.array(personSchema),
  replyTo: z.nullable(messagePreviewSchema),
});

export const messagePageSchema = z.extend(createPageSchema(messageSchema), { rev: z.number() });

/** Parsing drops `memberIds`, which would fill the offline copy. */
export const chatSchema = z.object({
  id: z.string(),
  kind: z.string(),
  title: z.nullable(z.string()),
  photoId: z.nullable(z.string()),
  partner: z.nullable(personSchema),
  memberCount: z.number(),
  lastMessage: z.nullable(messagePreviewSchema),
  lastSeq: z.number(),
  readSeq: z.number(),
  unreadCount: z.number(),
  rev: z.number(),
  activeAt: z.string(),
  isMuted: z.boolean(),
  seenSeq: z.optional(z.number()),
  canManage: z.optional(z.boolean()),
});
