import { chatSchema, messageSchema } from "../../../common/chatResponses";
import { sendRequest } from "../../api/client";
import {
  applyMessageToChat,
  applyReadToChat,
  applyUnreadToChat,
} from "../../helpers/chats/chatState";
import { createMessageTransport } from "../../libs/chats/messageTransport";
import { queryClient } from "../../libs/queryClient";
import { socket } from "../../libs/socket";
import { store } from "../../redux/store";
import {
  CHAT_LIST_KEY,
  chatListQuery,
  CHATS_KEY,
  findListedChat,
  getChatKey,
  getListedChats,
  updateCachedChat,
} from "./chatCache";
import { applyMessageToTimelines, createTimelineQuery, getTimelineKey } from "./timelineCache";

const SYNCED_CHAT_COUNT = 15;

function receiveMessage(payload) {
  const message = messageSchema.parse(payload);
  const { userId } = store.getState().session;
  applyMessageToTimelines(message);
  updateCachedChat(message.chatId, (chat) => applyMessageToChat(chat, message, userId));
  if (!findListedChat(message.chatId)) {
    queryClient.invalidateQueries({ queryKey: CHAT_LIST_KEY }, { cancelRefetch: false });
  }
}

function receiveUnread(unread) {
  updateCachedChat(unread.chatId, (chat) => applyUnreadToChat(chat, unread));
}

function receiveSeenMarkers({ chatId, markers }) {
  const marker = markers.find(({ userId }) => userId !== store.getState().session.userId);
  if (!marker) return;
  updateCachedChat(chatId, (chat) => ({
    ...chat,
    seenSeq: Math.max(chat.seenSeq ?? 0, marker.seq),
  }));
}

function removeCachedChat({ chatId }) {
  queryClient.resetQueries({
    queryKey: CHATS_KEY,
    predicate: (query) => query.queryKey.includes(chatId),
  });
  queryClient.invalidateQueries({ queryKey: CHAT_LIST_KEY });
}

function storeCreatedChat(chat) {
  queryClient.setQueryData(getChatKey(chat.id), chatSchema.parse(chat));
}

function confirmRead(_result, { context, request }) {
  updateCachedChat(context.chatId, (chat) => applyReadToChat(chat, request.data.seq));
}

async function catchUpOpenChats() {
  // A request that started before the socket connected can lack a message that no event announces.
  await queryClient.cancelQueries({
    queryKey: CHATS_KEY,
    predicate: (query) => query.state.data === undefined || Boolean(query.meta?.hasOwnCatchUp),
  });
  await queryClient.invalidateQueries({ queryKey: CHATS_KEY }, { cancelRefetch: false });
}

async function syncRecentChats() {
  await queryClient.prefetchInfiniteQuery(chatListQuery);
  for (const [index, chat] of getListedChats().entries()) {
    const timeline = queryClient.getQueryData(getTimelineKey(chat.id));
    const needsFetch = timeline ? timeline.rev < chat.rev : index < SYNCED_CHAT_COUNT;
    if (needsFetch) await queryClient.prefetchQuery(createTimelineQuery(chat.id));
  }
}

export default {
  socketEvents: {
    connect: catchUpOpenChats,
    resync: catchUpOpenChats,
    unread: receiveUnread,
    "message.new": receiveMessage,
    "message.updated": receiveMessage,
    "chat.seen": receiveSeenMarkers,
    "chat.removed": removeCachedChat,
  },
  writeHandlers: {
    message: { send: createMessageTransport({ socket, sendRequest }), onSent: receiveMessage },
    messageEdit: { onSent: receiveMessage },
    messageReaction: { onSent: receiveMessage },
    chatCreate: { onSent: storeCreatedChat },
    chatRead: { onSent: confirmRead },
  },
  sync: syncRecentChats,
};
