import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { mentionsSchema, personSchema } from "./people.js";
import { createCheck, createIdListSchema, createTextSchema, idSchema } from "./validation.js";

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGE_ATTACHMENTS = 30;
export const MAX_CHAT_MEMBERS = 5000;
export const REACTIONS = ["👍", "❤️", "😂", "😮", "😢", "🙏"];

export const CHAT_ERRORS = defineErrors({
  not_chat_member: [404, "You are not a member of this chat"],
});

const chatTitleSchema = createTextSchema(100);
const memberIdsSchema = createIdListSchema(MAX_CHAT_MEMBERS);
const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH, { allowEmpty: true });

export const chatInputSchema = z.object({
  id: z.optional(idSchema),
  kind: z.enum(["direct", "group"]),
  memberIds: memberIdsSchema,
  title: z.nullish(chatTitleSchema),
});

export const groupChatFormSchema = z.object({
  title: chatTitleSchema,
  members: z.array(personSchema).check(z.minLength(1), z.maxLength(MAX_CHAT_MEMBERS)),
});

export const chatChangesSchema = z.partial(
  z.object({
    title: z.nullable(chatTitleSchema),
    photoId: z.nullable(idSchema),
    memberIds: memberIdsSchema,
  }),
);

export const membersInputSchema = z.object({ memberIds: memberIdsSchema });
export const memberChangesSchema = z.object({ isAdmin: z.boolean() });
export const readInputSchema = z.object({ seq: z.int().check(z.gte(0)) });
export const reactionInputSchema = z.object({ emoji: z.enum(REACTIONS) });

export const messageInputSchema = z
  .object({
    clientId: idSchema,
    chatId: idSchema,
    text: z._default(messageTextSchema, ""),
    attachmentIds: z._default(createIdListSchema(MAX_MESSAGE_ATTACHMENTS), []),
    mentionedUserIds: z._default(mentionsSchema, []),
    replyToId: z.nullish(idSchema),
  })
  .check(
    createCheck(
      (message) => message.text !== "" || message.attachmentIds.length > 0,
      { code: "required" },
      ["text"],
    ),
  );

export const messageChangesSchema = z.object({
  text: messageTextSchema,
  mentionedUserIds: z.optional(mentionsSchema),
});
