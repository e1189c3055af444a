import { MAX_PAGE_SIZE } from "../../../common/validation";
import { fetchMessages } from "../../api/chats";
import {
  applyChanges,
  applyEvent,
  createTimeline,
  trimTimeline,
} from "../../helpers/chats/timeline";
import { CHAT_TIMELINES_KEY, queryClient } from "../../libs/queryClient";
import { applyCacheUpdate } from "./chatCache";

export const MESSAGE_PAGE_SIZE = 40;
const MAX_INACTIVE_MESSAGES = 100;
// Beyond this many missed changes, starting again at the newest page is faster than catching up.
const MAX_CATCH_UP_CHANGES = 500;

export const getTimelineKey = (chatId) => [...CHAT_TIMELINES_KEY, chatId];

/** Resolves to `{ items, rev }`, or to null when the timeline should be loaded anew. */
async function fetchChanges(chatId, sinceRev) {
  const items = [];
  let page;
  do {
    page = await fetchMessages(chatId, { sinceRev, limit: MAX_PAGE_SIZE, after: page?.next });
    // The server's rev is the lower one after a restore from a backup.
    if (page.rev < sinceRev || page.rev > sinceRev + MAX_CATCH_UP_CHANGES) return null;
    items.push(...page.items);
  } while (page.next);
  return { items, rev: page.rev };
}

/**
 * The newest messages of a chat, or those around `target`, a `{ aroundId }` or `{ aroundSeq }`.
 * Every fetch after the first is a catch-up by rev.
 */
export function createTimelineQuery(chatId, target) {
  const queryKey = target ? [...getTimelineKey(chatId), target] : getTimelineKey(chatId);

  async function fetchTimeline() {
    const cachedRev = queryClient.getQueryData(queryKey)?.rev;
    const changes = cachedRev ? await fetchChanges(chatId, cachedRev) : null;
    // Read again, because socket events may have changed it during the request.
    const timeline = queryClient.getQueryData(queryKey);
    if (changes && timeline) return applyChanges(timeline, changes.items, changes.rev);
    const page = await fetchMessages(chatId, { ...target, limit: MESSAGE_PAGE_SIZE });
    return createTimeline(page, { hasNewer: Boolean(target) });
  }

  const windowOptions = { gcTime: 0, meta: { hasOwnCatchUp: true, isEphemeral: true } };
  return { queryKey, queryFn: fetchTimeline, ...(target && windowOptions) };
}

/** Catches up those of a chat's open timelines that have missed a change up to `rev`. */
export function catchUpTimelines(chatId, rev) {
  return queryClient.invalidateQueries({
    queryKey: getTimelineKey(chatId),
    predicate: (query) => query.state.data?.rev < rev,
  });
}

/** Bounds the memory and the offline copy of a chat that no screen shows. */
export function trimInactiveTimeline(chatId) {
  queryClient.setQueriesData(
    {
      queryKey: getTimelineKey(chatId),
      type: "inactive",
      predicate: (query) => query.state.data?.messages.length > MAX_INACTIVE_MESSAGES,
    },
    (timeline) => trimTimeline(timeline, MAX_INACTIVE_MESSAGES),
  );
}

/** Applies a new or changed `message` to its chat's timelines, and fetches any gap before it. */
export async function applyMessageToTimelines(message) {
  const queryKey = getTimelineKey(message.chatId);
  await applyCacheUpdate(queryKey, () =>
    queryClient.setQueriesData({ queryKey }, (data) => data && applyEvent(data, message)),
  );
  trimInactiveTimeline(message.chatId);
  await catchUpTimelines(message.chatId, message.rev);
}
