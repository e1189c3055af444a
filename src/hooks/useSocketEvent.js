import { useEffect, useEffectEvent } from "react";
import { socket } from "../libs/socket";

/** Calls `listener(payload)` for each socket event `name` while the component is mounted. */
export default function useSocketEvent(name, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const forwardEvent = (payload) => handleEvent(payload);
    socket.on(name, forwardEvent);
    return () => socket.off(name, forwardEvent);
  }, [name]);
}
