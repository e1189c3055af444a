import { listUnreadCounts } from "./memberQueries.js";
import { getChatRoom } from "./rooms.js";

const COALESCING_INTERVAL_MS = 500;

/** Coalesces `unread` and `chat.seen` events. An interval costs one query for all of its chats. */
export function createReadEvents({ database, realtime, logger }) {
  const changedChatIds = new Set();
  const markersByChatId = new Map();
  let flushTimer;

  async function emitUnreadCounts(chatIds) {
    for (const { userIds, ...unread } of await listUnreadCounts(database, chatIds)) {
      realtime.emit({ userIds }, "unread", unread);
    }
  }

  function flushEvents() {
    flushTimer = undefined;
    for (const [chatId, markers] of markersByChatId) {
      realtime.io.to(getChatRoom(chatId)).emit("chat.seen", { chatId, markers });
    }
    if (changedChatIds.size > 0) {
      emitUnreadCounts([...changedChatIds]).catch((error) =>
        logger.warn({ err: error }, "Unread counts were not emitted"),
      );
    }
    markersByChatId.clear();
    changedChatIds.clear();
  }

  function scheduleFlush() {
    flushTimer ??= setTimeout(flushEvents, COALESCING_INTERVAL_MS).unref();
  }

  function scheduleUnreadCounts(chatId) {
    changedChatIds.add(chatId);
    scheduleFlush();
  }

  /** Keeps the two highest `{ userId, seq }` markers: each member needs the highest of the others. */
  function scheduleSeenMarker(chatId, marker) {
    const otherMarkers = (markersByChatId.get(chatId) ?? []).filter(
      ({ userId }) => userId !== marker.userId,
    );
    const markers = [marker, ...otherMarkers].sort((first, second) => second.seq - first.seq);
    markersByChatId.set(chatId, markers.slice(0, 2));
    scheduleFlush();
  }

  return { scheduleUnreadCounts, scheduleSeenMarker };
}
