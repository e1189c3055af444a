import { ApiError, ERRORS } from "../../common/errors.js";
import { toApiError } from "../lib/errors.js";
import { getChatRoom } from "./rooms.js";

const MAX_SENDS_IN_FLIGHT = 5000;
export const MAX_TEXT_LENGTH_IN_FLIGHT = 2_000_000;
const MIN_TYPING_INTERVAL_MS = 1000;

/** Handles the events that apps send. */
export function registerSocketEvents({ realtime, logger, sendMessage }) {
  async function sendWithinLimit(socket, inFlight, input) {
    const textLength = typeof input?.text === "string" ? input.text.length : 0;
    if (inFlight.count >= MAX_SENDS_IN_FLIGHT || inFlight.textLength >= MAX_TEXT_LENGTH_IN_FLIGHT) {
      throw new ApiError(ERRORS.rate_limited);
    }
    inFlight.count += 1;
    inFlight.textLength += textLength;
    try {
      return await sendMessage(socket.data.user, input);
    } finally {
      inFlight.count -= 1;
      inFlight.textLength -= textLength;
    }
  }

  async function handleSend(socket, inFlight, input) {
    const clientId = typeof input?.clientId === "string" ? input.clientId : null;
    try {
      const message = await sendWithinLimit(socket, inFlight, input);
      socket.emit("message.ack", { clientId, message });
    } catch (cause) {
      const error = toApiError(cause, logger);
      socket.emit("message.ack", { clientId, error: { ...error.toJSON(), status: error.status } });
    }
  }

  function handleTyping(socket, chatId) {
    if (typeof chatId !== "string" || !socket.rooms.has(getChatRoom(chatId))) return;
    const { user, lastTypingTime = -Infinity } = socket.data;
    if (performance.now() - lastTypingTime < MIN_TYPING_INTERVAL_MS) return;
    socket.data.lastTypingTime = performance.now();
    socket.to(getChatRoom(chatId)).emit("typing", { chatId, userId: user.id });
  }

  realtime.io.on("connection", (socket) => {
    const inFlight = { count: 0, textLength: 0 };
    socket.on("message.send", (input) => handleSend(socket, inFlight, input));
    socket.on("typing", (input) => handleTyping(socket, input?.chatId));
  });
}
