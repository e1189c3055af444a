import { View } from "react-native";

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ label, fraction, tone = "accent" }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className={`h-full rounded-full bg-${tone}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
