import dayjs from "dayjs";
import { View } from "react-native";
import { formatNumber } from "../../helpers/format";
import GridText from "./GridText";

function getColors({ isSelected, isToday, isMuted }) {
  if (isSelected) return { background: "bg-brand", tone: "on-brand" };
  if (isToday) return { background: "bg-tint", tone: "brand" };
  return { background: "bg-surface/0", tone: isMuted ? "muted" : "content" };
}

export default function DayNumber({ day, isSmall, ...state }) {
  const { background, tone } = getColors(state);
  const strongVariant = isSmall ? "label" : "strong";
  return (
    <View className={`h-7 w-7 items-center justify-center rounded-full ${background}`}>
      <GridText variant={state.isMuted ? "small" : strongVariant} tone={tone}>
        {formatNumber(dayjs(day).date())}
      </GridText>
    </View>
  );
}
