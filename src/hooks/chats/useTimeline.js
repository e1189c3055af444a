import { useMutation, useQueries, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { fetchMessages } from "../../api/chats";
import { findTargetIndex } from "../../helpers/chats/messageRows";
import { appendPage, hasOlderMessages, prependPage } from "../../helpers/chats/timeline";
import { queryClient } from "../../libs/queryClient";
import {
  catchUpTimelines,
  createTimelineQuery,
  MESSAGE_PAGE_SIZE,
  trimInactiveTimeline,
} from "./timelineCache";

const EMPTY_TIMELINE = { messages: [], rev: 0, hasNewer: false };

const OLDER_PAGES = {
  hasMore: hasOlderMessages,
  getRange: ({ messages }) => ({ beforeSeq: messages[0].seq }),
  addPage: prependPage,
};
const NEWER_PAGES = {
  hasMore: (timeline) => timeline.hasNewer,
  getRange: ({ messages }) => ({ sinceSeq: messages.at(-1).seq }),
  addPage: appendPage,
};

/** Returns `{ hasMore, isLoading, loadPage }` for one end of the timeline under `queryKey`. */
function usePaging({ chatId, queryKey, timeline }, direction) {
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const range = direction.getRange(timeline);
      const page = await fetchMessages(chatId, { ...range, limit: MESSAGE_PAGE_SIZE });
      const currentTimeline = queryClient.getQueryData(queryKey);
      if (!currentTimeline) return;
      queryClient.setQueryData(queryKey, direction.addPage(currentTimeline, page));
      catchUpTimelines(chatId, Math.max(currentTimeline.rev, page.rev));
    },
  });
  const hasMore = direction.hasMore(timeline);
  return useMemo(
    () => ({ hasMore, isLoading: isPending, loadPage: () => hasMore && !isPending && mutate() }),
    [hasMore, isPending, mutate],
  );
}

function isBeforeTimeline(timeline, target) {
  if (!target || !timeline || !hasOlderMessages(timeline)) return false;
  if (target.aroundSeq) return target.aroundSeq < timeline.messages[0].seq;
  return findTargetIndex(timeline.messages, target) < 0;
}

/**
 * The messages to show for `chat`: the newest ones, or a separate window when `target` is older
 * than those. Without a connection, or for an unknown target, it falls back to the newest.
 */
export default function useTimeline(chat, target) {
  const newestOptions = createTimelineQuery(chat.id);
  const windowOptions = createTimelineQuery(chat.id, target);
  const newestQuery = useQuery({ ...newestOptions, enabled: !chat.isQueued });
  const [windowQuery] = useQueries({
    queries: isBeforeTimeline(newestQuery.data, target) ? [windowOptions] : [],
  });
  const isWindow = Boolean(windowQuery?.data || windowQuery?.isFetching);
  const query = isWindow ? windowQuery : newestQuery;
  const { queryKey } = isWindow ? windowOptions : newestOptions;
  const timeline = query.data ?? EMPTY_TIMELINE;

  useEffect(() => () => trimInactiveTimeline(chat.id), [chat.id]);

  const source = { chatId: chat.id, queryKey, timeline };
  const olderPaging = usePaging(source, OLDER_PAGES);
  const newerPaging = usePaging(source, NEWER_PAGES);
  return { query, timeline, isWindow, olderPaging, newerPaging };
}
