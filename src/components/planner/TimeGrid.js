import { useMemo, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { isFullDayItem } from "../../helpers/planner/items";
import { formatHourLabel } from "../../helpers/planner/text";
import useSwipeHandlers from "../../hooks/planner/useSwipeHandlers";
import { FLOATING_BUTTON_CLEARANCE } from "../FloatingButton";
import DayColumn from "./DayColumn";
import FullDayRow from "./FullDayRow";
import GridText from "./GridText";
import OverflowSheet from "./OverflowSheet";
import { HOUR_HEIGHT, HOUR_LABEL_WIDTH, HOURS } from "./timeScale";
import WeekStrip from "./WeekStrip";

const MORNING_HOUR = 7;
const VISIBLE_PAST_HOURS = 2;

function HourLabels() {
  return (
    <View aria-hidden style={{ width: HOUR_LABEL_WIDTH }}>
      {HOURS.map((hour) => (
        <View key={hour} className="pe-1" style={{ height: HOUR_HEIGHT }}>
          {hour > 0 && (
            <GridText tone="muted" align="end" allowFontScaling={false} className="-mt-2">
              {formatHourLabel(hour)}
            </GridText>
          )}
        </View>
      ))}
    </View>
  );
}

/** The week or the day of `calendar`, by the hour. */
export default function TimeGrid({ calendar, items, onPressSlot }) {
  const scrollRef = useRef(null);
  const hasScrolled = useRef(false);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [overflow, setOverflow] = useState(null);
  const swipeHandlers = useSwipeHandlers(calendar.shiftView);
  const days = calendar.view === "day" ? [calendar.day] : calendar.weeks[0];
  const timedItems = useMemo(() => items.filter((item) => !isFullDayItem(item)), [items]);

  function handleContentSize(contentWidth) {
    setWidth(contentWidth);
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const topHour = days.includes(calendar.today)
      ? new Date().getHours() - VISIBLE_PAST_HOURS
      : MORNING_HOUR;
    scrollRef.current.scrollTo({ y: Math.max(topHour - 0.5, 0) * HOUR_HEIGHT, animated: false });
  }

  return (
    <View className="flex-1 bg-surface" {...swipeHandlers}>
      <ScrollView
        ref={scrollRef}
        stickyHeaderIndices={[0]}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        onContentSizeChange={handleContentSize}
      >
        <View>
          <View
            className="border-b border-border bg-surface"
            style={{ paddingStart: HOUR_LABEL_WIDTH }}
          >
            <WeekStrip calendar={calendar} items={items} />
            <FullDayRow days={days} items={items.filter(isFullDayItem)} onListItems={setOverflow} />
          </View>
        </View>
        <View className="-mt-px flex-row border-b border-border">
          <HourLabels />
          {days.map((day) => (
            <DayColumn
              key={day}
              day={day}
              items={timedItems}
              width={(width - HOUR_LABEL_WIDTH) / days.length}
              isToday={day === calendar.today}
              onPressSlot={onPressSlot}
              onListItems={setOverflow}
            />
          ))}
        </View>
      </ScrollView>
      {overflow && <OverflowSheet {...overflow} onClose={() => setOverflow(null)} />}
    </View>
  );
}
