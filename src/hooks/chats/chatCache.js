import { fetchChats } from "../../api/chats";
import {
  createPagedQuery,
  flattenPages,
  listFetchPromises,
  queryClient,
  updatePagedItems,
} from "../../libs/queryClient";

const CHAT_PAGE_SIZE = 50;

export const CHATS_KEY = ["chats"];
export const CHAT_LIST_KEY = ["chats", "list"];
export const getChatKey = (chatId) => ["chats", "detail", chatId];

export const chatListQuery = createPagedQuery(CHAT_LIST_KEY, (page) =>
  fetchChats({ limit: CHAT_PAGE_SIZE, ...page }),
);

export function getListedChats() {
  return flattenPages(queryClient.getQueryData(CHAT_LIST_KEY));
}

export const findListedChat = (chatId) => getListedChats().find((chat) => chat.id === chatId);

/**
 * Runs the idempotent `updateCache` now, and again after the fetches under `queryKey` that are in
 * flight, because their responses may predate the update.
 */
export async function applyCacheUpdate(queryKey, updateCache) {
  updateCache();
  const fetchPromises = listFetchPromises(queryKey);
  if (fetchPromises.length === 0) return;
  await Promise.allSettled(fetchPromises);
  updateCache();
}

/** Replaces a chat with `updateChat(chat)`, in the list and in its own query. */
export function updateCachedChat(chatId, updateChat) {
  applyCacheUpdate(CHAT_LIST_KEY, () =>
    updatePagedItems(CHAT_LIST_KEY, (chat) => (chat.id === chatId ? updateChat(chat) : chat)),
  );
  applyCacheUpdate(getChatKey(chatId), () =>
    queryClient.setQueryData(getChatKey(chatId), (chat) => chat && updateChat(chat)),
  );
}
