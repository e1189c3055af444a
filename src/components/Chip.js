import { View } from "react-native";
import { joinClasses } from "../helpers/classNames";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A pill inside a 44-point target. */
export default function Chip({ label, icon, endIcon, isSelected, ...props }) {
  const tone = isSelected ? "brand" : "muted";
  return (
    <Touchable className="min-h-11 min-w-11 max-w-full justify-center rounded-full" {...props}>
      <View
        className={joinClasses(
          "min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5",
          isSelected ? "border-brand bg-tint" : "border-border bg-surface",
        )}
      >
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <AppText variant="label" tone={tone} numberOfLines={1} className="max-w-64 shrink">
          {label}
        </AppText>
        {endIcon && <Icon icon={endIcon} tone={tone} size={16} />}
      </View>
    </Touchable>
  );
}
