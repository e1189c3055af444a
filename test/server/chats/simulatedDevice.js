import { io } from "socket.io-client";
import { createResponseError } from "../../../src/api/errors.js";
import { createMessageTransport } from "../../../src/libs/chats/messageTransport.js";
import { createMemoryBackend, createStore } from "../../../src/libs/keyValueStore.js";
import { createOutbox } from "../../../src/libs/outbox/createOutbox.js";

const ACK_TIMEOUT_MS = 50;
const RETRY_DELAY_MS = 5;

/** The app's real outbox and message transport for `user`, on a network that a test can disturb. */
export function createSimulatedDevice(serverUrl, user) {
  const store = createStore(createMemoryBackend(), "outbox:");
  const socket = io(serverUrl, {
    transports: ["websocket"],
    auth: { token: user.token },
    reconnection: false,
    forceNew: true,
  });
  let lostResponseCount = 0;
  let outbox;

  // While responses are being lost, the transport's listeners get no event but "disconnect".
  const lossySocket = {
    get connected() {
      return socket.connected;
    },
    on: (name, listener) =>
      (name === "disconnect" || lostResponseCount === 0) && socket.on(name, listener),
    off: (name, listener) => socket.off(name, listener),
    emit: (name, payload) => socket.emit(name, payload),
    disconnect: () => socket.disconnect(),
  };

  async function sendRequest({ method, url, data }) {
    const response = await user.request(method, url, data).catch(() => undefined);
    if (!response || lostResponseCount > 0) {
      lostResponseCount = Math.max(lostResponseCount - 1, 0);
      throw createResponseError(undefined);
    }
    if (response.status < 400) return response.body;
    throw createResponseError({ status: response.status, data: response.body });
  }

  /** Starts the app, or restarts it with nothing but its store. */
  async function restartApp() {
    outbox?.close();
    outbox = createOutbox({
      store,
      fileStore: { save: async (file) => file, remove: async () => {} },
      sendWrite: createMessageTransport({
        socket: lossySocket,
        sendRequest,
        ackTimeoutMs: ACK_TIMEOUT_MS,
      }),
      runExclusive: (name, task) => task(),
      getRetryDelay: () => RETRY_DELAY_MS,
      onChange() {},
      onSettled() {},
    });
    await outbox.load();
    goOnline();
  }

  function goOnline() {
    socket.connect();
    outbox.setRunning(true);
  }

  function goOffline() {
    outbox.setRunning(false);
    socket.disconnect();
  }

  return {
    restartApp,
    goOnline,
    goOffline,
    loseResponses: (count) => (lostResponseCount = count),
    enqueueWrite: (write) => outbox.enqueue(write),
    getStoredWrites: store.getValues,
    close() {
      outbox.close();
      socket.disconnect();
    },
  };
}
