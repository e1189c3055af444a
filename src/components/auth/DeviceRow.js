import LogOut from "lucide-react-native/icons/log-out";
import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import { View } from "react-native";
import { formatTimestamp } from "../../helpers/format";
import { useToday } from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import IconButton from "../IconButton";
import IconTile from "../IconTile";
import LabelWithHint from "../LabelWithHint";

export default function DeviceRow({ device, onSignOut }) {
  const { t } = useTranslation();
  const today = useToday();
  const name = device.name ?? t("devices.unknown");
  const hint = device.isCurrent
    ? t("devices.current")
    : t("devices.lastActive", { time: formatTimestamp(device.lastUsedAt, today) });
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-3 rounded-2xl bg-surface py-3 pe-2 ps-4">
      <IconTile
        icon={device.isMobile ? Smartphone : Monitor}
        tone={device.isCurrent ? "success" : "brand"}
      />
      <LabelWithHint label={name} hint={hint} />
      <IconButton
        icon={LogOut}
        tone="danger"
        isDirectional
        label={t("devices.signOutNamed", { name })}
        onPress={onSignOut}
      />
    </View>
  );
}
