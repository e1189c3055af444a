import { messagePreviewSchema } from "../../../common/chatResponses.js";

// Events repeat and overtake each other, so each of these updates is idempotent and monotonic.

/** The chat after `message` was sent or changed. `userId` is the signed-in user. */
export function applyMessageToChat(chat, message, userId) {
  if (message.seq < chat.lastSeq || message.rev <= (chat.lastMessage?.rev ?? 0)) return chat;
  const newCount = message.seq - chat.lastSeq;
  const ownCount = newCount > 0 && message.sender.id === userId ? 1 : 0;
  const unreadCount = chat.unreadCount + newCount - ownCount;
  return {
    ...chat,
    lastMessage: messagePreviewSchema.parse(message),
    lastSeq: message.seq,
    activeAt: message.sentAt,
    unreadCount,
    readSeq: unreadCount === 0 ? message.seq : chat.readSeq,
  };
}

/** The chat after an `unread` event, whose `count` was true at its `lastSeq`. */
export function applyUnreadToChat(chat, unread) {
  const lastSeq = Math.max(chat.lastSeq, unread.lastSeq);
  const readCount = Math.max(chat.lastSeq - chat.unreadCount, unread.lastSeq - unread.count);
  const readSeq = Math.max(chat.readSeq, unread.readSeq);
  return { ...chat, lastSeq, readSeq, unreadCount: lastSeq - readCount };
}

export function applyReadToChat(chat, seq) {
  if (seq <= chat.readSeq) return chat;
  const unreadCount = Math.min(chat.unreadCount, Math.max(chat.lastSeq - seq, 0));
  return { ...chat, readSeq: seq, unreadCount };
}

function applyWriteToChat(chat, write) {
  if (write.context.chatId !== chat.id) return chat;
  if (write.kind === "chatRead") return applyReadToChat(chat, write.request.data.seq);
  if (write.kind === "message" && write.state !== "sent") return { ...chat, unsentWrite: write };
  if (write.kind === "chatMute" && write.state !== "failed") {
    return { ...chat, isMuted: write.context.isMuted };
  }
  return chat;
}

/** The chat as it will be once its queued `writes` are sent, with its newest `unsentWrite`. */
export function applyWritesToChat(chat, writes) {
  return writes.reduce(applyWriteToChat, chat);
}

/** The chat that a queued `chatCreate` write will create. */
export function getQueuedChat({ request, context, queuedAt }) {
  return {
    id: context.chatId,
    kind: request.data.kind,
    title: request.data.title,
    partner: context.partner,
    memberCount: request.data.memberIds.length + 1,
    activeAt: queuedAt,
    lastSeq: 0,
    readSeq: 0,
    unreadCount: 0,
    isMuted: false,
    isQueued: true,
  };
}

function compareActivity(first, second) {
  const unsentOrder = Number(Boolean(second.unsentWrite)) - Number(Boolean(first.unsentWrite));
  return unsentOrder || Date.parse(second.activeAt) - Date.parse(first.activeAt);
}

/** The rows of the chat list. A direct chat appears with its first message. */
export function buildChatList(storedChats, writes) {
  const queuedChats = writes.filter((write) => write.kind === "chatCreate").map(getQueuedChat);
  const chatsById = new Map([...queuedChats, ...storedChats].map((chat) => [chat.id, chat]));
  return [...chatsById.values()]
    .map((chat) => applyWritesToChat(chat, writes))
    .filter((chat) => chat.kind === "group" || chat.lastSeq > 0 || chat.unsentWrite)
    .sort(compareActivity);
}
