import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { joinClasses } from "../helpers/classNames";
import Icon from "./Icon";
import LabelWithHint from "./LabelWithHint";
import Touchable from "./Touchable";

export function ChoiceMark({ isChecked, isRadio }) {
  return (
    <View
      className={joinClasses(
        "h-6 w-6 items-center justify-center border-2",
        isRadio ? "rounded-full" : "rounded-md",
        isChecked ? "border-brand bg-brand" : "border-outline",
      )}
    >
      {isChecked && <Icon icon={Check} tone="on-brand" size={16} />}
    </View>
  );
}

/** A labelled tick. `role` is "checkbox" or "radio"; `onChange` receives the opposite of `value`. */
export default function ChoiceRow({ label, hint, value, onChange, role = "checkbox", className }) {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className={joinClasses("min-h-11 flex-row items-center gap-3 rounded-xl py-1.5", className)}
    >
      <ChoiceMark isChecked={value} isRadio={role === "radio"} />
      <LabelWithHint label={label} hint={hint} variant="body" />
    </Touchable>
  );
}
