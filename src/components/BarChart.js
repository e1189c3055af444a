import { View } from "react-native";
import { formatNumber, formatPercent } from "../helpers/format";
import AppText from "./AppText";
import ProgressBar from "./ProgressBar";

/** Horizontal bars under wrapping labels. Each of `bars` is `{ label, count, total, detail? }`. */
export default function BarChart({ bars, tone }) {
  return (
    <View className="gap-3">
      {bars.map(({ label, count, total, detail }, index) => {
        const fraction = total > 0 ? Math.min(count / total, 1) : 0;
        return (
          <View key={index} className="gap-1">
            <View className="flex-row items-end gap-3">
              <AppText className="flex-1">{label}</AppText>
              <AppText variant="label" tone="muted">
                {`${detail ?? formatNumber(count)} · ${formatPercent(fraction)}`}
              </AppText>
            </View>
            <ProgressBar label={label} fraction={fraction} tone={tone} />
          </View>
        );
      })}
    </View>
  );
}
