import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { View } from "react-native";
import { getTintToken } from "../assets/theme/tokens";
import { joinClasses } from "../helpers/classNames";
import AppText from "./AppText";
import Icon from "./Icon";

const DEFAULT_ICONS = { danger: CircleAlert, warning: CircleAlert, success: CircleCheck };

/** A tinted message. `children` are its actions. */
export default function Notice({ tone = "info", icon, message, className, children }) {
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={joinClasses(`flex-row gap-3 rounded-2xl p-3 bg-${getTintToken(tone)}`, className)}
    >
      <Icon icon={icon ?? DEFAULT_ICONS[tone] ?? Info} tone={tone} />
      <View className="shrink items-start gap-2">
        <AppText tone={tone} className="max-w-full">
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}
