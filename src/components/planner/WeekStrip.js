import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { formatDate } from "../../helpers/format";
import { listItemsOnDays } from "../../helpers/planner/items";
import DayButton from "./DayButton";
import DayNumber from "./DayNumber";
import GridText from "./GridText";

/** The days above the time grid. Pressing one shows that day alone. */
export default function WeekStrip({ calendar, items }) {
  const isDayView = calendar.view === "day";

  function renderDay(day) {
    const isSelected = isDayView && day === calendar.day;
    const isToday = day === calendar.today;
    return (
      <DayButton
        key={day}
        day={day}
        itemCount={listItemsOnDays(items, day).length}
        isSelected={isSelected}
        className="flex-1 items-center gap-0.5 rounded-xl bg-surface py-1.5"
        onPress={() => calendar.setParams({ view: "day", day })}
      >
        <GridText variant="tag" tone={isToday ? "brand" : "muted"}>
          {formatDate(day, "weekday")}
        </GridText>
        <DayNumber day={day} isSelected={isSelected} isToday={isToday} />
      </DayButton>
    );
  }

  // Spread over a wide screen, the days would read as the column headings of a week.
  return (
    <View className={joinClasses("flex-row", isDayView && "max-w-sm")}>
      {calendar.weeks[0].map(renderDay)}
    </View>
  );
}
