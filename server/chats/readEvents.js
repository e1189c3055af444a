import { listUnreadCounts } from "./memberQueries.js";
import { getChatRoom } from "./rooms.js";

const COALESCING_INTERVAL_MS = 500;
// `unread` costs one packet for each member, and apps count `message.new` events in between.
const MAX_BURST_INTERVAL_COUNT = 4;

/** Coalesces `unread` and `chat.seen` events. An interval costs one query for all of its chats. */
export function createReadEvents({ database, realtime, logger }) {
  const activityByChatId = new Map();
  const markersByChatId = new Map();
  let flushTimer;

  async function emitUnreadCounts(chatIds) {
    for (const { userIds, ...unread } of await listUnreadCounts(database, chatIds)) {
      realtime.emit({ userIds }, "unread", unread);
    }
  }

  /** Removes and returns the chats that are not in a burst, or whose burst has lasted too long. */
  function takeDueChatIds() {
    const chatIds = [];
    for (const [chatId, { messageCount, intervalCount }] of activityByChatId) {
      if (messageCount > 1 && intervalCount < MAX_BURST_INTERVAL_COUNT) {
        activityByChatId.set(chatId, { messageCount: 0, intervalCount: intervalCount + 1 });
      } else {
        activityByChatId.delete(chatId);
        chatIds.push(chatId);
      }
    }
    return chatIds;
  }

  function flushEvents() {
    flushTimer = undefined;
    for (const [chatId, markers] of markersByChatId) {
      realtime.io.to(getChatRoom(chatId)).emit("chat.seen", { chatId, markers });
    }
    const chatIds = takeDueChatIds();
    if (chatIds.length > 0) {
      emitUnreadCounts(chatIds).catch((error) =>
        logger.warn({ err: error }, "Unread counts were not emitted"),
      );
    }
    markersByChatId.clear();
    if (activityByChatId.size > 0) scheduleFlush();
  }

  function scheduleFlush() {
    flushTimer ??= setTimeout(flushEvents, COALESCING_INTERVAL_MS).unref();
  }

  function scheduleUnreadCounts(chatId) {
    const activity = activityByChatId.get(chatId) ?? { messageCount: 0, intervalCount: 1 };
    activity.messageCount += 1;
    activityByChatId.set(chatId, activity);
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
