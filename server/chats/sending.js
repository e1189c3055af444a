import { CHAT_ERRORS, messageInputSchema } from "../../common/chats.js";
import { ApiError, ERRORS } from "../../common/errors.js";
import { createFieldError, parseInput } from "../../common/validation.js";
import { UNIQUE_VIOLATION } from "../lib/errors.js";
import { setHeldMedia } from "../media/holders.js";
import { detectLanguage } from "../translation/detectLanguage.js";
import { createBatchQueue } from "./batchQueue.js";
import { notifyMentionedUsers } from "./mentions.js";
import { findMessage, findStoredMessage, insertMessages } from "./messageQueries.js";
import { getChatRoom } from "./rooms.js";

const MAX_BATCH_SIZE = 200;
// SQLSTATE classes 22 and 23: data exception, integrity constraint violation.
const INPUT_ERROR_CODE = /^2[23]/;

const isCausedByInput = (error) => error instanceof ApiError || INPUT_ERROR_CODE.test(error.code);

const hasReferences = (send) =>
  send.attachmentIds.length > 0 || send.mentionedUserIds.length > 0 || Boolean(send.replyToId);

/**
 * Returns `sendMessage(user, input)`, the send path of both the socket and HTTP. It resolves to the
 * message after the commit. Sends are stored in call order, and concurrent ones share a commit.
 */
export function createMessageSender({ database, realtime, readEvents }) {
  async function storeReferences(transaction, message, { replyToId }) {
    if (replyToId) {
      const quotedMessage = await findStoredMessage(transaction, replyToId);
      if (!message.replyTo || quotedMessage.chatId !== message.chatId) {
        throw createFieldError("replyToId");
      }
    }
    if (message.attachmentIds.length > 0) {
      await setHeldMedia(transaction, {
        holder: { type: "message", id: message.id },
        mediaIds: message.attachmentIds,
        userId: message.senderId,
      });
    }
    const userIds = message.mentionedUserIds;
    await notifyMentionedUsers(transaction, realtime, { message, userIds });
  }

  async function insertSends(connection, sends) {
    const messages = await insertMessages(connection, sends);
    const messagesById = new Map(messages.map((message) => [message.id, message]));
    const results = [];
    for (const send of sends) {
      const message = messagesById.get(send.clientId);
      // A skipped send can have the same clientId as a stored one.
      const isStored = message?.senderId === send.senderId && message.chatId === send.chatId;
      if (isStored && hasReferences(send)) await storeReferences(connection, message, send);
      results.push(isStored ? { message } : {});
    }
    return results;
  }

  /** Resolves to `{ message }`, `{ error }`, or `{}` when it was skipped, for each of `sends`. */
  async function storeBatch(sends) {
    try {
      // Plain text needs one statement, which saves the round trips of BEGIN and COMMIT.
      if (!sends.some(hasReferences)) return await insertSends(database, sends);
      return await database.runTransaction((transaction) => insertSends(transaction, sends));
    } catch (error) {
      if (sends.length === 1 || !isCausedByInput(error)) return sends.map(() => ({ error }));
      // Bisects until the invalid send fails alone.
      const middleIndex = Math.ceil(sends.length / 2);
      const leadingResults = await storeBatch(sends.slice(0, middleIndex));
      return [...leadingResults, ...(await storeBatch(sends.slice(middleIndex)))];
    }
  }

  /** Returns the stored message that a skipped send repeats, or throws why it was skipped. */
  async function findRepeatedMessage({ clientId: messageId, chatId, senderId }) {
    const message = await findMessage(database, { userId: senderId, chatId, messageId });
    if (message?.senderId === senderId) return message;
    const stored = await findStoredMessage(database, messageId);
    const isIdTaken = stored && (stored.senderId !== senderId || stored.chatId !== chatId);
    throw new ApiError(isIdTaken ? ERRORS.id_taken : CHAT_ERRORS.not_chat_member);
  }

  const enqueueSend = createBatchQueue(storeBatch, MAX_BATCH_SIZE);

  return async function sendMessage(user, input) {
    const send = parseInput(messageInputSchema, input);
    send.senderId = user.id;
    send.language = detectLanguage(send.text, user.language);
    const { message, error } = await enqueueSend(send);
    // A unique violation means that another process has just stored the same clientId.
    if (error && error.code !== UNIQUE_VIOLATION) throw error;
    if (!message) return findRepeatedMessage(send);
    realtime.io.to(getChatRoom(message.chatId)).emit("message.new", message);
    readEvents.scheduleUnreadCounts(message.chatId);
    return message;
  };
}
