import Bell from "lucide-react-native/icons/bell";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { formatTimestamp } from "../../helpers/format";
import { describeNotification } from "../../helpers/notificationText";
import { useToday } from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Avatar from "../Avatar";
import IconTile from "../IconTile";
import LabelWithHint from "../LabelWithHint";
import Touchable from "../Touchable";

export default function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const { actor, title, createdAt, isUnread } = notification;
  return (
    <Touchable
      onPress={onPress}
      className={joinClasses(
        "mx-4 mt-2 flex-row items-center gap-3 rounded-2xl p-3",
        isUnread ? "bg-tint" : "bg-surface",
      )}
    >
      {actor ? <Avatar person={actor} /> : <IconTile icon={Bell} />}
      <LabelWithHint
        label={describeNotification(notification)}
        hint={title}
        numberOfHintLines={2}
        variant={isUnread ? "strong" : "body"}
      />
      <View className="items-end gap-2">
        <AppText variant="caption" tone="muted">
          {formatTimestamp(createdAt, today)}
        </AppText>
        {isUnread && (
          <View
            role="img"
            aria-label={t("notifications.unread")}
            className="h-2.5 w-2.5 rounded-full bg-brand"
          />
        )}
      </View>
    </Touchable>
  );
}
