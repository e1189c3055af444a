import { useState } from "react";
import { useDebouncedCallback, useThrottledCallback } from "use-debounce";
import { socket } from "../../libs/socket";
import { useCurrentUser } from "../people/useCurrentUser";
import usePerson from "../people/usePerson";
import useSocketEvent from "../useSocketEvent";

const TYPING_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns a function to call on each keystroke. */
export function useTypingReporter(chatId) {
  // A disconnected socket would buffer the event and send it after reconnecting.
  const emitTyping = () => socket.connected && socket.emit("typing", { chatId });
  return useThrottledCallback(emitTyping, TYPING_INTERVAL_MS, { trailing: false });
}

/** The colleague who most recently typed in the chat, or undefined. */
export function useTypingPerson(chatId) {
  const currentUser = useCurrentUser();
  const [userId, setUserId] = useState(null);
  const scheduleReset = useDebouncedCallback(() => setUserId(null), TYPING_TIMEOUT_MS);

  useSocketEvent("typing", (event) => {
    if (event.chatId !== chatId || event.userId === currentUser.id) return;
    setUserId(event.userId);
    scheduleReset();
  });
  useSocketEvent("message.new", (message) => {
    if (message.senderId === userId) setUserId(null);
  });

  return usePerson(userId).data;
}
