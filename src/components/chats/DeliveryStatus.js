import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Icon from "../Icon";

const STATUSES = {
  pending: { icon: Clock, labelKey: "outbox.pending" },
  failed: { icon: CircleAlert, labelKey: "outbox.failed" },
  sent: { icon: Check, labelKey: "chats.sent" },
  seen: { icon: CheckCheck, labelKey: "chats.seen" },
};

export default function DeliveryStatus({ status, tone }) {
  const { t } = useTranslation();
  const { icon, labelKey } = STATUSES[status];
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} tone={tone} size={13} />
      <AppText variant="caption" tone={tone}>
        {t(labelKey)}
      </AppText>
    </View>
  );
}
