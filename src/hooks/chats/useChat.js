import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchChat, fetchMediaMessages, fetchMembers, fetchReaders } from "../../api/chats";
import { isAccessError } from "../../api/errors";
import { applyWritesToChat, getQueuedChat } from "../../helpers/chats/chatState";
import { isMessageWrite } from "../../helpers/chats/messageWrite";
import { createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import usePagedQuery from "../usePagedQuery";
import { findListedChat, getChatKey } from "./chatCache";

// Their data changes with every message, and no event updates them.
const UNCACHED_QUERY = { ...EPHEMERAL_QUERY, gcTime: 0 };

/** `chat` includes queued writes, and has `isQueued` while the server does not know it yet. */
export function useChat(chatId) {
  const writes = useQueuedWrites(
    (write) => write.context?.chatId === chatId && !isMessageWrite(write),
  );
  const createWrite = writes.find((write) => write.kind === "chatCreate");
  const query = useQuery({
    queryKey: getChatKey(chatId),
    queryFn: () => fetchChat(chatId),
    initialData: () => findListedChat(chatId),
    staleTime: 0,
    enabled: !createWrite,
  });
  const storedChat = isAccessError(query.error) ? undefined : query.data;
  const chat = useMemo(() => {
    const baseChat = storedChat ?? (createWrite && getQueuedChat(createWrite));
    return baseChat && applyWritesToChat(baseChat, writes);
  }, [storedChat, createWrite, writes]);
  return { query, chat };
}

export function useMembers(chat) {
  return usePagedQuery(
    createPagedQuery(["chats", "members", chat.id], (page) => fetchMembers(chat.id, page), {
      enabled: !chat.isQueued,
    }),
  );
}

export function useMediaMessages(chatId) {
  const fetchPage = (page) => fetchMediaMessages(chatId, page);
  return usePagedQuery(createPagedQuery(["chats", "media", chatId], fetchPage, UNCACHED_QUERY));
}

export function useReaders(message) {
  const fetchPage = (page) => fetchReaders(message, page);
  return usePagedQuery(
    createPagedQuery(["chats", "readers", message.id], fetchPage, UNCACHED_QUERY),
  );
}
