import { getDirectChatId, isDirectChatId } from "../../common/chatIds.js";
import { MAX_CHAT_MEMBERS } from "../../common/chats.js";
import { ApiError, ERRORS } from "../../common/errors.js";
import { createFieldError } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import {
  countActiveUsers,
  deleteMembers,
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

/** Locks and returns a group. Throws 404 unless `userId` is a member, 403 unless they manage it. */
export async function lockManagedGroup(transaction, userId, chatId) {
  const chat = await lockGroup(transaction, userId, chatId);
  if (!chat.canManage) throw new ApiError(ERRORS.forbidden);
  return chat;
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

async function removeMembers(transaction, rooms, { chatId, userIds }) {
  requireFound(await deleteMembers(transaction, chatId, userIds));
  await updateMemberCount(transaction, chatId);
  await ensureGroupAdmin(transaction, chatId);
  transaction.afterCommit(() => rooms.removeUsers(chatId, userIds));
}

/** Removes `userId` from a group. Any member may leave; removing another needs a group admin. */
export async function removeMember(transaction, rooms, { chatId, userId, actorId }) {
  if (userId === actorId) await lockGroup(transaction, actorId, chatId);
  else await lockManagedGroup(transaction, actorId, chatId);
  await removeMembers(transaction, rooms, { chatId, userIds: [userId] });
}

/** Makes `memberIds` and `actorId` the complete set of members of the locked group `chat`. */
export async function replaceMembers(transaction, rooms, { chat, memberIds, actorId }) {
  const currentIds = new Set(chat.memberIds);
  const nextIds = new Set([actorId, ...memberIds]);
  const removedIds = chat.memberIds.filter((id) => !nextIds.has(id));
  const addedIds = memberIds.filter((id) => !currentIds.has(id));
  if (removedIds.length > 0) {
    await removeMembers(transaction, rooms, { chatId: chat.id, userIds: removedIds });
  }
  await addMembers(transaction, rooms, { chatId: chat.id, userIds: addedIds });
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
