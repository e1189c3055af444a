import { getUserRoom, replaceRooms } from "../lib/realtime.js";
import { listChatIds } from "./memberQueries.js";

const ROOM_PREFIX = "chat:";
const MEMBERSHIP_EVENT = "chat.membership";
const CHATS_QUERY_KEY = ["chats"];

export const getChatRoom = (chatId) => ROOM_PREFIX + chatId;

/** Keeps every socket in the rooms of its user's chats, so that a send needs no member list. */
export function createChatRooms({ database, realtime, settings }) {
  const { io } = realtime;
  // socketsJoin and socketsLeave do not reach a socket in its handshake, so it reads again instead.
  const handshakes = new Set();

  function invalidateHandshakes(userIds) {
    const changedUserIds = new Set(userIds);
    for (const handshake of handshakes) {
      if (changedUserIds.has(handshake.userId)) handshake.isStale = true;
    }
  }

  async function joinChatRooms(socket) {
    const handshake = { userId: socket.data.user.id, isStale: true };
    let chatIds;
    handshakes.add(handshake);
    try {
      while (handshake.isStale) {
        handshake.isStale = false;
        chatIds = await listChatIds(database, handshake.userId);
      }
    } finally {
      handshakes.delete(handshake);
    }
    // The handshake can repeat this step.
    replaceRooms(socket, ROOM_PREFIX, chatIds.map(getChatRoom));
  }

  function announceMembershipChange(userIds) {
    invalidateHandshakes(userIds);
    if (settings.redisUrl) io.serverSideEmit(MEMBERSHIP_EVENT, userIds);
  }

  /** Makes the members' apps fetch the chat again. */
  function emitChatChange(chatId) {
    io.to(getChatRoom(chatId)).emit("changed", { queryKey: CHATS_QUERY_KEY });
  }

  function addUsers(chatId, userIds) {
    // Socket.IO treats an empty room list as "every socket".
    if (userIds.length === 0) return;
    announceMembershipChange(userIds);
    io.in(userIds.map(getUserRoom)).socketsJoin(getChatRoom(chatId));
    emitChatChange(chatId);
  }

  function removeUsers(chatId, userIds) {
    if (userIds.length === 0) return;
    announceMembershipChange(userIds);
    io.in(userIds.map(getUserRoom)).socketsLeave(getChatRoom(chatId));
    realtime.emit({ userIds }, "chat.removed", { chatId });
    emitChatChange(chatId);
  }

  io.on(MEMBERSHIP_EVENT, invalidateHandshakes);
  realtime.addHandshakeStep(joinChatRooms);
  return { addUsers, removeUsers, emitChatChange };
}
