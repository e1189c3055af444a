import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchNotifications } from "../../api/notifications";
import { enqueueWrite } from "../../libs/outbox";
import { createPagedQuery, flattenPages } from "../../libs/queryClient";
import { useQueuedWrites } from "../outbox/useQueuedWrites";

export const INBOX_KEY = ["notifications", "inbox"];
export const inboxQuery = createPagedQuery(INBOX_KEY, fetchNotifications);

const READ_KIND = "notificationRead";

function enqueueRead(request, context) {
  return enqueueWrite({
    kind: READ_KIND,
    orderKey: "notifications",
    isDisposable: true,
    request,
    context,
    invalidates: [INBOX_KEY],
  });
}

export function markNotificationRead({ id }) {
  return enqueueRead({ method: "PUT", url: `/notifications/${id}/read` }, { id });
}

/** Marks everything up to `newestNotification`, so that what arrives later stays unread. */
export function markAllNotificationsRead(newestNotification) {
  const data = { until: newestNotification.createdAt };
  return enqueueRead({ method: "PUT", url: "/notifications/read", data }, data);
}

function applyQueuedReads(data, writes) {
  const isMarked = ({ id, createdAt }) =>
    writes.some(({ context }) => context.id === id || createdAt <= context.until);
  const storedItems = flattenPages(data);
  const markedCount = storedItems.filter((item) => !item.readAt && isMarked(item)).length;
  return {
    notifications: storedItems.map((item) => ({
      ...item,
      isUnread: !item.readAt && !isMarked(item),
    })),
    unreadCount: Math.max((data?.pages[0].unreadCount ?? 0) - markedCount, 0),
  };
}

export function useNotifications() {
  const query = useInfiniteQuery(inboxQuery);
  const writes = useQueuedWrites((write) => write.kind === READ_KIND);
  const inbox = useMemo(() => applyQueuedReads(query.data, writes), [query.data, writes]);
  return { query, ...inbox };
}
