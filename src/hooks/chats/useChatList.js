import { useMemo } from "react";
import { buildChatList } from "../../helpers/chats/chatState";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import usePagedQuery from "../usePagedQuery";
import { chatListQuery } from "./chatCache";

export default function useChatList() {
  const query = usePagedQuery(chatListQuery);
  const writes = useQueuedWrites((write) => Boolean(write.context?.chatId));
  const chats = useMemo(() => buildChatList(query.data ?? [], writes), [query.data, writes]);
  return { query, chats };
}

/** The count on the Chats tab, which leaves out muted chats. */
export function useUnreadMessageCount() {
  const { chats } = useChatList();
  return chats.reduce((sum, chat) => sum + (chat.isMuted ? 0 : chat.unreadCount), 0);
}
