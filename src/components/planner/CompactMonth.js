import { View } from "react-native";
import { isSameMonth } from "../../helpers/days";
import { getItemTone, listItemsOnDays } from "../../helpers/planner/items";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useSwipeHandlers from "../../hooks/planner/useSwipeHandlers";
import DayButton from "./DayButton";
import DayNumber from "./DayNumber";
import WeekdayLabels from "./WeekdayLabels";

/** The month on a phone: under each day, one dot for each kind of item that it has. */
export default function CompactMonth({ calendar, items }) {
  const userId = useCurrentUser().id;
  const swipeHandlers = useSwipeHandlers(calendar.shiftView);

  function renderDay(day) {
    const dayItems = listItemsOnDays(items, day);
    const tones = [...new Set(dayItems.map((item) => getItemTone(item, userId)))].sort();
    const isSelected = day === calendar.day;
    return (
      <DayButton
        key={day}
        day={day}
        itemCount={dayItems.length}
        isSelected={isSelected}
        className="h-11 flex-1 items-center gap-0.5 rounded-xl"
        onPress={() => calendar.setParams({ day })}
      >
        <DayNumber
          day={day}
          isSelected={isSelected}
          isToday={day === calendar.today}
          isMuted={!isSameMonth(day, calendar.day)}
        />
        <View className="flex-row gap-0.5">
          {tones.map((tone) => (
            <View key={tone} className={`h-[5px] w-[5px] rounded-full bg-${tone}`} />
          ))}
        </View>
      </DayButton>
    );
  }

  return (
    <View className="border-b border-border bg-surface px-2 pb-1" {...swipeHandlers}>
      <WeekdayLabels days={calendar.weeks[0]} />
      {calendar.weeks.map((days) => (
        <View key={days[0]} className="flex-row">
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
