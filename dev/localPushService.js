import { hashKey } from "@tanstack/react-query";
import dayjs from "dayjs";
import { isNoticeAllowed } from "../common/notifications";
import { formatPersonName } from "../src/helpers/format";
import { describeNotification } from "../src/helpers/notificationText";
import { findListedChat } from "../src/hooks/chats/chatCache";
import { INBOX_KEY } from "../src/hooks/notifications/useNotifications";
import { queryClient } from "../src/libs/queryClient";
import { socket } from "../src/libs/socket";
import { store } from "../src/redux/store";

/** A PushService that raises browser notices from socket events and syncs while the app is open. */
export function createLocalPushService() {
  const callbacks = new Set();
  const handledKeys = new Set();
  let activeSettings = null;

  function showNotice(notification, { title, body }) {
    // One notice a source: a message that tags the user arrives as two events and in the next sync.
    const key = notification.source.id;
    if (!activeSettings || handledKeys.has(key)) return;
    if (!isNoticeAllowed(activeSettings, notification, dayjs().format("HH:mm"))) return;
    handledKeys.add(key);
    const notice = new Notification(title, { body, tag: key });
    notice.onclick = () => {
      globalThis.focus();
      callbacks.forEach((callback) => callback(notification));
    };
  }

  function showInboxNotice(notification) {
    showNotice(notification, {
      title: describeNotification(notification),
      body: notification.title ?? "",
    });
  }

  function showMessageNotice({ id, chatId, sender, text }) {
    const isOwn = sender.id === store.getState().session.userId;
    if (isOwn || document.hasFocus() || findListedChat(chatId)?.isMuted) return;
    showNotice(
      { kind: "message", target: { type: "chat", id: chatId }, source: { type: "message", id } },
      { title: formatPersonName(sender), body: text },
    );
  }

  function showSyncedNotices() {
    const notifications = queryClient.getQueryData(INBOX_KEY)?.pages[0].items ?? [];
    notifications.filter(({ readAt }) => !readAt).forEach(showInboxNotice);
  }

  socket.on("mention", showInboxNotice);
  socket.on("notification", showInboxNotice);
  socket.on("message.new", showMessageNotice);
  queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryHash === hashKey(INBOX_KEY)) showSyncedNotices();
  });

  return {
    register: async () => (await globalThis.Notification?.requestPermission()) === "granted",
    onNotification(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    setEnabled(isEnabled, settings) {
      activeSettings = isEnabled ? settings : null;
      showSyncedNotices();
    },
  };
}
