import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import NotificationRow from "../../components/notifications/NotificationRow";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import {
  markAllNotificationsRead,
  markNotificationRead,
  useNotifications,
} from "../../hooks/notifications/useNotifications";
import useOpenEntity from "../../hooks/useOpenEntity";
import useTranslation from "../../hooks/useTranslation";

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const { query, notifications, unreadCount } = useNotifications();
  const openEntity = useOpenEntity();

  function openNotification(notification) {
    if (notification.isUnread) markNotificationRead(notification);
    openEntity(notification.target, notification.source);
  }

  const markAllButton = (
    <IconButton
      icon={CheckCheck}
      label={t("notifications.markAllRead")}
      onPress={() => markAllNotificationsRead(notifications[0])}
    />
  );
  return (
    <Screen title={t("notifications.title")} end={unreadCount > 0 && markAllButton}>
      <PagedList
        query={query}
        items={notifications}
        empty={
          <EmptyState
            icon={Bell}
            title={t("notifications.emptyTitle")}
            hint={t("notifications.emptyHint")}
          />
        }
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
      />
    </Screen>
  );
}
