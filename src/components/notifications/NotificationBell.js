import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useNotifications } from "../../hooks/notifications/useNotifications";
import useTranslation from "../../hooks/useTranslation";
import IconButton from "../IconButton";

export default function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount } = useNotifications();
  const label = t("notifications.title");
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t("common.labelWithNew", { label, number: unreadCount }) : label}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
