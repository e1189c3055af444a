import { useMemo } from "react";
import { View } from "react-native";
import { START_BORDER } from "../../constants/borders";
import { formatDate } from "../../helpers/format";
import { layoutBlocks } from "../../helpers/planner/blockLayout";
import { getHourSlot } from "../../helpers/planner/slots";
import { useCurrentMinute } from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import Touchable from "../Touchable";
import TimeBlock from "./TimeBlock";
import { getMinuteOffset, HOUR_HEIGHT, HOURS } from "./timeScale";

const READABLE_BLOCK_WIDTH = 56;
const MIN_TARGET_WIDTH = 44;

/** One column where `dayWidth` has no room for two targets, so overlapping items share a block. */
function getMaxColumnCount(dayWidth) {
  if (dayWidth < 2 * MIN_TARGET_WIDTH) return 1;
  return Math.max(Math.floor(dayWidth / READABLE_BLOCK_WIDTH), 2);
}

function CurrentTimeLine() {
  const top = getMinuteOffset(useCurrentMinute());
  return (
    <View
      className="pointer-events-none absolute inset-x-0 -mt-1 h-2 flex-row items-center"
      style={{ top }}
    >
      <View className="-ms-1 h-2 w-2 rounded-full bg-badge" />
      <View className="h-0.5 flex-1 bg-badge" />
    </View>
  );
}

/** One day of the time grid: a slot for each hour, under the blocks of `items`. */
export default function DayColumn({ day, items, width, isToday, onPressSlot, onListItems }) {
  const { t } = useTranslation();
  const maxColumnCount = getMaxColumnCount(width);
  const blocks = useMemo(
    () => layoutBlocks(items, day, maxColumnCount),
    [items, day, maxColumnCount],
  );
  const date = formatDate(day, "weekdayDate");

  function renderSlot(hour) {
    const slot = getHourSlot(day, hour);
    return (
      <Touchable
        key={hour}
        aria-label={t("planner.bookSlot", { date, time: formatDate(slot.start, "time") })}
        // 168 tab stops a week would bury the items; the New booking button does the same job.
        tabIndex={-1}
        className="border-t border-border bg-surface"
        style={{ height: HOUR_HEIGHT }}
        onPress={() => onPressSlot(slot)}
      />
    );
  }

  return (
    <View className="flex-1 border-border" style={START_BORDER}>
      {HOURS.map(renderSlot)}
      {blocks.map((block) => (
        <TimeBlock
          key={block.items[0].id}
          block={block}
          dayWidth={width}
          onListItems={(blockItems) => onListItems({ day, items: blockItems })}
        />
      ))}
      {isToday && <CurrentTimeLine />}
    </View>
  );
}
