import { View } from "react-native";
import { joinClasses } from "../helpers/classNames";
import LabelWithHint from "./LabelWithHint";
import Touchable from "./Touchable";

/** A setting that is on or off. The whole row is the target. */
export default function SwitchRow({ label, hint, value, onChange, disabled, className }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={joinClasses("min-h-12 flex-row items-center gap-4 rounded-xl py-2", className)}
    >
      <LabelWithHint label={label} hint={hint} />
      <View
        className={joinClasses(
          "h-7 w-12 justify-center rounded-full px-0.5",
          value ? "items-end bg-brand" : "items-start bg-outline",
        )}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Touchable>
  );
}
