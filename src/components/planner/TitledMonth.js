import { useState } from "react";
import { View } from "react-native";
import { END_BORDER } from "../../constants/borders";
import { isSameMonth } from "../../helpers/days";
import { layoutBars } from "../../helpers/planner/barLayout";
import { listItemsOnDays } from "../../helpers/planner/items";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import DayButton from "./DayButton";
import DayNumber from "./DayNumber";
import GridText from "./GridText";
import ItemBar, { LANE_HEIGHT } from "./ItemBar";
import WeekdayLabels from "./WeekdayLabels";

const DAY_NUMBER_HEIGHT = 36;

function WeekRow({ calendar, days, items, maxLaneCount }) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { bars, hiddenCounts } = layoutBars(items, days, { maxLaneCount, userId });

  function renderDay(day, dayIndex) {
    const isSelected = day === calendar.day;
    const isMuted = !isSameMonth(day, calendar.day);
    return (
      <DayButton
        key={day}
        day={day}
        itemCount={listItemsOnDays(items, day).length}
        isSelected={isSelected}
        className="flex-1 border-border bg-surface p-1"
        style={END_BORDER}
        onPress={() => calendar.setParams({ day })}
      >
        <View className="flex-row items-center justify-between pe-1">
          <DayNumber
            isSmall
            day={day}
            isSelected={isSelected}
            isToday={day === calendar.today}
            isMuted={isMuted}
          />
          {hiddenCounts[dayIndex] > 0 && (
            <GridText variant="tag" tone="muted" className="shrink">
              {t("planner.more", { number: hiddenCounts[dayIndex] })}
            </GridText>
          )}
        </View>
      </DayButton>
    );
  }

  return (
    <View className="flex-1 flex-row border-t border-border">
      {days.map(renderDay)}
      {bars.map((bar) => (
        <ItemBar key={bar.item.id} bar={bar} dayCount={days.length} top={DAY_NUMBER_HEIGHT} />
      ))}
    </View>
  );
}

/** The month on a wide screen. It fills its parent and shows as many titles as fit in a cell. */
export default function TitledMonth({ calendar, items }) {
  const [height, setHeight] = useState(0);
  const lanesHeight = height / calendar.weeks.length - DAY_NUMBER_HEIGHT;
  const maxLaneCount = Math.max(Math.floor(lanesHeight / LANE_HEIGHT), 0);
  return (
    <View className="flex-1 bg-surface">
      <WeekdayLabels days={calendar.weeks[0]} />
      <View className="flex-1" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {calendar.weeks.map((days) => (
          <WeekRow
            key={days[0]}
            calendar={calendar}
            days={days}
            items={items}
            maxLaneCount={maxLaneCount}
          />
        ))}
      </View>
    </View>
  );
}
