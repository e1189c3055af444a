import { View } from "react-native";
import { getTintToken } from "../assets/theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

/** `tone` is "brand", "muted", "success", "warning", "danger" or "info". */
export default function StatusPill({ label, icon, tone = "muted" }) {
  return (
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 bg-${getTintToken(tone)}`}
      >
        {icon && <Icon icon={icon} tone={tone} size={13} />}
        <AppText variant="tag" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
