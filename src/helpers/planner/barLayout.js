import { countDaysBetween } from "../days.js";
import { compareItems, listItemsOnDays } from "./items.js";

/** Gives each of `bars`, in order, the first lane that is free on all of its days. */
function assignLanes(bars, maxLaneCount) {
  const lanes = Array.from({ length: maxLaneCount }, () => []);
  return bars.flatMap((bar) => {
    const laneIndex = lanes.findIndex((laneBars) =>
      laneBars.every(
        (other) => other.lastIndex < bar.firstIndex || other.firstIndex > bar.lastIndex,
      ),
    );
    if (laneIndex === -1) return [];
    lanes[laneIndex].push(bar);
    return { ...bar, laneIndex };
  });
}

/**
 * Lays out `items` as horizontal bars over consecutive `days`. Returns `bars`, each an
 * `{ item, firstIndex, lastIndex, laneIndex }`, and by day the `hiddenCounts` of items that exceed
 * `maxLaneCount`. Events and the bookings of `userId` are hidden last.
 */
export function layoutBars(items, days, { maxLaneCount, userId }) {
  const allBars = listItemsOnDays(items, days[0], days.at(-1)).map((item) => ({
    item,
    firstIndex: Math.max(countDaysBetween(days[0], item.firstDay), 0),
    lastIndex: Math.min(countDaysBetween(days[0], item.lastDay), days.length - 1),
  }));
  const hasPriority = (item) => item.type === "event" || item.userId === userId;
  const getSpan = (bar) => bar.lastIndex - bar.firstIndex;
  const compareByTime = (first, second) =>
    getSpan(second) - getSpan(first) || compareItems(first.item, second.item);
  const compareByPriority = (first, second) =>
    Number(hasPriority(second.item)) - Number(hasPriority(first.item)) ||
    compareByTime(first, second);

  const barsByPriority = assignLanes([...allBars].sort(compareByPriority), maxLaneCount);
  // Time order reads better, and is used whenever the same bars fit in it.
  const barsByTime = assignLanes([...barsByPriority].sort(compareByTime), maxLaneCount);
  const bars = barsByTime.length === barsByPriority.length ? barsByTime : barsByPriority;

  const countOnDay = (list, dayIndex) =>
    list.filter((bar) => bar.firstIndex <= dayIndex && dayIndex <= bar.lastIndex).length;
  return {
    bars,
    hiddenCounts: days.map(
      (_, dayIndex) => countOnDay(allBars, dayIndex) - countOnDay(bars, dayIndex),
    ),
  };
}
