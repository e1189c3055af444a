import { ApiError, ERRORS } from "../../common/errors.js";
import { filterMentionedPeople } from "../../common/mentions.js";
import { createFieldError } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { getUserRoom } from "../lib/realtime.js";
import { releaseHeldMedia } from "../media/holders.js";
import { deleteTranslations } from "../translation/queries.js";
import { detectLanguage } from "../translation/detectLanguage.js";
import { notifyMentionedUsers } from "./mentions.js";
import {
  advanceMessageRev,
  clearMessageContent,
  findMessage,
  findStoredMessage,
  replaceReaction,
  updateMessageText,
} from "./messageQueries.js";
import { lockChat } from "./queries.js";
import { getChatRoom } from "./rooms.js";

// A `selector` is `{ userId, chatId, messageId }`: a message, and the user who acts on it.

async function lockMessage(transaction, selector) {
  await lockChat(transaction, selector.chatId);
  const message = requireFound(await findMessage(transaction, selector));
  if (message.isWithdrawn) throw new ApiError(ERRORS.not_found);
  return message;
}

export async function lockOwnMessage(transaction, selector) {
  const message = await lockMessage(transaction, selector);
  if (message.senderId !== selector.userId) throw new ApiError(ERRORS.forbidden);
  return message;
}

async function publishChange(transaction, realtime, { chatId, messageId }) {
  const message = await advanceMessageRev(transaction, { chatId, messageId });
  const room = realtime.io.to(getChatRoom(chatId));
  transaction.afterCommit(() => room.emit("message.updated", message));
  return message;
}

export async function editMessage(transaction, realtime, { selector, changes, fallbackLanguage }) {
  const message = await lockOwnMessage(transaction, selector);
  const { text } = changes;
  if (text === "" && message.attachmentIds.length === 0) {
    throw createFieldError("text", { code: "required" });
  }
  const mentionedUserIds =
    changes.mentionedUserIds ?? filterMentionedPeople(text, message.mentions).map(({ id }) => id);
  const addedUserIds = mentionedUserIds.filter((id) => !message.mentionedUserIds.includes(id));
  if (text === message.text && addedUserIds.length === 0) return message;

  const language = detectLanguage(text, fallbackLanguage);
  await updateMessageText(transaction, { id: message.id, text, language, mentionedUserIds });
  await deleteTranslations(transaction, [message.text]);
  await notifyMentionedUsers(transaction, realtime, { message, userIds: addedUserIds });
  return publishChange(transaction, realtime, selector);
}

/**
 * Removes the text, files, reactions and translations of the message with `messageId`, and updates
 * open apps on commit. It checks no rights, and ignores a missing or withdrawn message.
 */
export async function withdrawMessage(transaction, realtime, messageId) {
  const chatId = (await findStoredMessage(transaction, messageId))?.chatId;
  if (!chatId) return;
  await lockChat(transaction, chatId);
  // Read again, because an edit may have committed before the lock.
  const { text, withdrawnAt } = await findStoredMessage(transaction, messageId);
  if (withdrawnAt) return;
  await clearMessageContent(transaction, messageId);
  await releaseHeldMedia(transaction, { type: "message", ids: [messageId] });
  await deleteTranslations(transaction, [text]);
  await publishChange(transaction, realtime, { chatId, messageId });
}

/** Sets the user's one reaction, or removes it when `emoji` is null. Returns the message. */
export async function setReaction(transaction, realtime, { selector, emoji }) {
  const previousMessage = await lockMessage(transaction, selector);
  if (previousMessage.ownReaction === emoji) return previousMessage;
  await replaceReaction(transaction, { ...selector, emoji });
  const message = await advanceMessageRev(transaction, selector);
  const ownMessage = { ...message, ownReaction: emoji };
  const userRoom = getUserRoom(selector.userId);
  transaction.afterCommit(() => {
    realtime.io.to(getChatRoom(message.chatId)).except(userRoom).emit("message.updated", message);
    realtime.io.to(userRoom).emit("message.updated", ownMessage);
  });
  return ownMessage;
}
