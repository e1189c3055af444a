import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useThrottledCallback } from "use-debounce";
import { enqueueWrite } from "../../libs/outbox";

const READ_INTERVAL_MS = 1000;

const subscribeToAppFocus = (listener) => focusManager.subscribe(listener);
const getIsAppFocused = () => focusManager.isFocused();

function enqueueRead(chatId, seq) {
  const write = {
    kind: "chatRead",
    orderKey: `chatRead:${chatId}`,
    request: { method: "PUT", url: `/chats/${chatId}/read`, data: { seq } },
    context: { chatId },
    isDisposable: true,
  };
  // With a full disk the chat stays unread, which loses nothing.
  enqueueWrite(write).catch(() => {});
}

/** Marks `chat` as read up to `seq` while its screen is in the foreground. */
export default function useReadMarker(chat, seq) {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, getIsAppFocused);
  const markRead = useThrottledCallback(enqueueRead, READ_INTERVAL_MS);
  const shouldMark = isScreenFocused && isAppFocused && chat.unreadCount > 0 && seq > chat.readSeq;

  useEffect(() => {
    if (shouldMark) markRead(chat.id, seq);
  }, [shouldMark, markRead, chat.id, seq]);
  useEffect(() => () => markRead.flush(), [markRead]);
}
