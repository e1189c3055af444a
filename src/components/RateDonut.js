import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { formatPercent } from "../helpers/format";
import useColors from "../hooks/useColors";
import AppText from "./AppText";
import LabelWithHint from "./LabelWithHint";

const SIZE = 88;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 38, strokeWidth: 10, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring that shows `count` out of `total` as a percentage, beside its `label` and `hint`. */
export default function RateDonut({ label, hint, count, total, tone = "accent" }) {
  const colors = useColors();
  const fraction = total > 0 ? Math.min(count / total, 1) : 0;
  return (
    <View className="flex-row items-center gap-4">
      <View className="items-center justify-center">
        <Svg width={SIZE} height={SIZE} aria-hidden>
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={colors[tone]}
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        </Svg>
        <AppText variant="heading" align="center" maxFontSizeMultiplier={1.2} className="absolute">
          {formatPercent(fraction)}
        </AppText>
      </View>
      <LabelWithHint label={label} hint={hint} />
    </View>
  );
}
