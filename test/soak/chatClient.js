import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { io } from "socket.io-client";
import { createRequestSender, RETRY_DELAY_MS, UNAVAILABLE_STATUS } from "./requests.js";

const SOCKET_OPTIONS = { transports: ["websocket"], reconnection: false, forceNew: true };

/**
 * Follows the chat of `user`. Like the app, it fetches messages only after a connect, a skipped
 * `rev` or a `resync` event, so an event that the server loses silently leaves it incomplete.
 */
export function createChatClient(cluster, user, signal) {
  const sendRequest = createRequestSender(cluster, user, signal);
  const textsByRev = new Map();
  const mentions = [];
  let socket;
  let completeRev = 0;
  let needsCatchUp = false;
  let resolveSend;

  function storeMessage({ rev, text }) {
    textsByRev.set(rev, text);
    while (textsByRev.has(completeRev + 1)) completeRev += 1;
    if (rev > completeRev) needsCatchUp = true;
  }

  function connectSocket(serverIndex) {
    socket = io(cluster.getUrl(serverIndex), { ...SOCKET_OPTIONS, auth: { token: user.token } });
    socket.on("connect", () => (needsCatchUp = true));
    socket.on("resync", () => (needsCatchUp = true));
    socket.on("message.new", storeMessage);
    socket.on("message.ack", (ack) => resolveSend(ack));
    socket.on("mention", (notification) => mentions.push(notification));
    socket.on("connect_error", discardSocket).on("disconnect", discardSocket);
  }

  function discardSocket() {
    socket?.off().close();
    socket = undefined;
    resolveSend?.({});
  }

  async function catchUp() {
    const path = `/chats/${user.chatId}/messages?sinceRev=${completeRev}&limit=100`;
    needsCatchUp = false;
    const { status, body } = await sendRequest("GET", path);
    assert.equal(status, 200);
    body.items.forEach(storeMessage);
    if (body.next) needsCatchUp = true;
  }

  /** Runs until `signal` aborts. */
  async function followChat() {
    signal.addEventListener("abort", discardSocket);
    for (;;) {
      if (!socket) connectSocket(user.index);
      if (needsCatchUp) await catchUp();
      await sleep(RETRY_DELAY_MS, null, { signal });
    }
  }

  /** Returns to the user's own process, after a failover has gathered all sockets on one. */
  function rebalanceSocket() {
    if (socket && socket.io.uri !== cluster.getUrl(user.index)) discardSocket();
  }

  /** Resolves to the ack, or to `{}` when the connection is lost. */
  function emitMessage(input) {
    if (!socket?.connected) return {};
    socket.emit("message.send", input);
    return new Promise((resolve) => (resolveSend = resolve));
  }

  /** Repeats one send until it is acknowledged, and returns the message. */
  async function sendMessage(text, attachmentIds) {
    const input = { clientId: randomUUID(), chatId: user.chatId, text, attachmentIds };
    for (;;) {
      const { message, error } = await emitMessage(input);
      if (message) {
        storeMessage(message);
        return message;
      }
      if (error) assert.equal(error.status, UNAVAILABLE_STATUS, error.code);
      await sleep(RETRY_DELAY_MS, null, { signal });
    }
  }

  return { user, textsByRev, mentions, sendRequest, sendMessage, followChat, rebalanceSocket };
}
