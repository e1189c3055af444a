import { View } from "react-native";
import AppText from "./AppText";

/** The text column of a row: a label, and below it an optional line of help. */
export default function LabelWithHint({
  label,
  hint,
  variant = "strong",
  tone,
  numberOfLines,
  numberOfHintLines = numberOfLines,
}) {
  return (
    <View className="flex-1">
      <AppText variant={variant} tone={tone} numberOfLines={numberOfLines}>
        {label}
      </AppText>
      {Boolean(hint) && (
        <AppText variant="small" tone="muted" numberOfLines={numberOfHintLines}>
          {hint}
        </AppText>
      )}
    </View>
  );
}
