import { getDirectChatId, isDirectChatId } from "../../common/chatIds.js";
import { MAX_CHAT_MEMBERS } from "../../common/chats.js";
import { ApiError, ERRORS } from "../../common/errors.js";
import { createFieldError } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import {
  countActiveUsers,
  deleteMember,
  ensureGroupAdmin,
  insertMembers,
  updateMemberCount,
} from "./memberQueries.js";
import { findChat, insertChat, lockChat } from "./queries.js";

async function lockGroup(transaction, userId, chatId) {
  await lockChat(transaction, chatId);
  const chat = requireFound(await findChat(transaction, userId, chatId));
  if (chat.kind !== "group") throw new ApiError(ERRORS.forbidden);
  return chat;
}

/** Locks a group. Throws 404 unless `userId` is a member, and 403 unless they may manage it. */
export async function lockManagedGroup(transaction, userId, chatId) {
  const chat = await lockGroup(transaction, userId, chatId);
  if (!chat.canManage) throw new ApiError(ERRORS.forbidden);
}

export async function addMembers(transaction, rooms, { chatId, userIds, adminId }) {
  if ((await countActiveUsers(transaction, userIds)) !== userIds.length) {
    throw createFieldError("memberIds", {
      code: "person_unavailable",
      message: "A person is not available",
    });
  }
  await insertMembers(transaction, { chatId, userIds, adminId });
  if ((await updateMemberCount(transaction, chatId)) > MAX_CHAT_MEMBERS) {
    throw createFieldError("memberIds", { code: "too_many_items", limit: MAX_CHAT_MEMBERS });
  }
  transaction.afterCommit(() => rooms.addUsers(chatId, userIds));
}

/** Removes `userId` from a group. Any member may leave; removing another needs a group admin. */
export async function removeMember(transaction, rooms, { chatId, userId, actorId }) {
  if (userId === actorId) await lockGroup(transaction, actorId, chatId);
  else await lockManagedGroup(transaction, actorId, chatId);
  requireFound(await deleteMember(transaction, chatId, userId));
  await updateMemberCount(transaction, chatId);
  await ensureGroupAdmin(transaction, chatId);
  transaction.afterCommit(() => rooms.removeUser(chatId, userId));
}

/** Returns the id of the direct chat of `userId` and the other member, creating it if needed. */
export async function ensureDirectChat({ database, rooms }, userId, { memberIds }) {
  const userIds = [...new Set([userId, ...memberIds])];
  if (userIds.length !== 2) throw createFieldError("memberIds");
  const chatId = getDirectChatId(...userIds);
  await database.runTransaction(async (transaction) => {
    const newChat = await insertChat(transaction, { id: chatId, kind: "direct" });
    if (newChat) await addMembers(transaction, rooms, { chatId, userIds });
  });
  return chatId;
}

/** Creates a group with `userId` as its admin, and returns its id. */
export function createGroupChat({ database, rooms }, userId, { id, title, memberIds }) {
  if (id && isDirectChatId(id)) throw new ApiError(ERRORS.id_taken);
  const userIds = [...new Set([userId, ...memberIds])];
  return createOnce(database, { id, type: "chat", userId }, async (transaction, chatId) => {
    await insertChat(transaction, { id: chatId, kind: "group", title });
    await addMembers(transaction, rooms, { chatId, userIds, adminId: userId });
  });
}
