import { onlineManager } from "@tanstack/react-query";
import { io } from "socket.io-client";
import { getToken } from "../api/client";
import { fetchCurrentUser } from "../api/people";
import { SERVER_URL } from "../constants/serverUrl";
import { getRetryDelay } from "../helpers/backoff";

export const socket = io(SERVER_URL, {
  transports: ["websocket"],
  autoConnect: false,
  // Socket.IO's own reconnection skips refused handshakes and ignores the connection state.
  reconnection: false,
  auth: (sendAuth) =>
    getToken().then(
      (token) => sendAuth({ token }),
      () => sendAuth({}),
    ),
});

/** Keeps the socket connected while the server is reachable. Returns a function that stops. */
export function maintainSocket() {
  let failureCount = 0;
  let reconnectTimer;

  function resetBackoff() {
    failureCount = 0;
  }

  function handleConnectionLoss() {
    if (!onlineManager.isOnline()) return;
    // The API client tells a revoked session (401) from an unreachable server, and acts on both.
    fetchCurrentUser().catch(() => {});
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), getRetryDelay(++failureCount));
  }

  function applyOnlineState(isOnline) {
    clearTimeout(reconnectTimer);
    // A socket that outlives an outage may be dead, and its ping timeout would take 45 s to tell.
    if (isOnline) socket.connect();
    else socket.disconnect();
  }

  socket.on("connect", resetBackoff);
  socket.on("disconnect", handleConnectionLoss);
  socket.on("connect_error", handleConnectionLoss);
  const unsubscribe = onlineManager.subscribe(applyOnlineState);
  applyOnlineState(onlineManager.isOnline());

  return () => {
    unsubscribe();
    socket.off("connect", resetBackoff);
    socket.off("disconnect", handleConnectionLoss);
    socket.off("connect_error", handleConnectionLoss);
    applyOnlineState(false);
  };
}
