import { createResponseError } from "../../api/errors.js";

const ACK_TIMEOUT_MS = 5000;

/** Emits `message.send` and resolves to its ack, or to `{}` when none can be expected any more. */
function requestAck(socket, input, timeoutMs) {
  return new Promise((resolve) => {
    const listeners = Object.entries({
      "message.ack": (ack) => ack.clientId === input.clientId && settleRequest(ack),
      // The broadcast also follows the commit, so it is as good as the ack.
      "message.new": (message) => message.id === input.clientId && settleRequest({ message }),
      disconnect: () => settleRequest({}),
    });
    // A socket that drops packets also misses events. Reconnecting starts their catch-up.
    const timer = setTimeout(() => socket.disconnect(), timeoutMs);

    function settleRequest(ack) {
      clearTimeout(timer);
      for (const [name, listener] of listeners) socket.off(name, listener);
      resolve(ack);
    }

    for (const [name, listener] of listeners) socket.on(name, listener);
    socket.emit("message.send", input);
  });
}

/**
 * Returns the outbox's `send(write, signal)` for a message. It uses the socket, and HTTP when the
 * socket is down or silent. Both carry the same id, so the server stores the message once.
 */
export function createMessageTransport({ socket, sendRequest, ackTimeoutMs = ACK_TIMEOUT_MS }) {
  return async function sendMessageWrite({ request, context }, signal) {
    const { id: clientId, ...fields } = request.data;
    const input = { ...fields, clientId, chatId: context.chatId };
    const ack = socket.connected ? await requestAck(socket, input, ackTimeoutMs) : {};
    if (ack.error) throw createResponseError({ status: ack.error.status, data: ack.error });
    return ack.message ?? sendRequest({ ...request, signal });
  };
}
