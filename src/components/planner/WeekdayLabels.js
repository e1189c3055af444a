import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import GridText from "./GridText";

export default function WeekdayLabels({ days }) {
  return (
    <View aria-hidden className="flex-row py-2">
      {days.map((day) => (
        <GridText key={day} variant="tag" tone="muted" align="center" className="flex-1">
          {formatDate(day, "weekday")}
        </GridText>
      ))}
    </View>
  );
}
