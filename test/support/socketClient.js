import { io } from "socket.io-client";
import { waitUntil } from "./waitUntil.js";

/** Connects a socket that records its events. Rejects when the server refuses `token`. */
export async function connectSocketClient(baseUrl, token) {
  const socket = io(baseUrl, {
    transports: ["websocket"],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));

  const getEvents = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  const waitForEvent = (name, isMatch = () => true) =>
    waitUntil(() => getEvents(name).find(isMatch));
  return { socket, getEvents, waitForEvent };
}
