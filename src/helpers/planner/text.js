import { getDurationMs } from "../../../common/plannerPeriods";
import { DAY_MS } from "../../../common/time";
import { i18n } from "../../libs/i18n";
import { toDay } from "../days";
import { formatDate, formatNumber, formatPersonName, joinDetails } from "../format";
import { getDayRange } from "./dayRanges";

const MINUTE_MS = 60_000;

const formatDayAndTime = (time) => `${formatDate(time, "dayMonth")}, ${formatDate(time, "time")}`;

/** "10:00–11:00", "All day", or both dates and times for a period of a day or more. */
export function formatTimeRange(period) {
  if (period.allDay) return i18n.t("planner.allDay");
  if (getDurationMs(period) >= DAY_MS) {
    return `${formatDayAndTime(period.start)} – ${formatDayAndTime(period.end)}`;
  }
  return `${formatDate(period.start, "time")}–${formatDate(period.end, "time")}`;
}

/** The time range of `period`, with its date unless it starts on `day`. */
export function formatSlot(period, day) {
  const needsDate = toDay(period.start) !== day && getDurationMs(period) < DAY_MS;
  return joinDetails(needsDate && formatDate(period.start, "dayMonth"), formatTimeRange(period));
}

/** "14:00", or "2 PM" on a 12-hour clock, where the minutes would not fit beside the time grid. */
export function formatHourLabel(hour) {
  return formatDate(new Date(2000, 0, 1, hour), "time").replace(/:[0٠]{2}(?=\s)/, "");
}

export function formatDayRange(period) {
  const { firstDay, lastDay } = getDayRange(period);
  if (firstDay === lastDay) return formatDate(firstDay, "fullDate");
  return `${formatDate(firstDay, "weekdayDate")} – ${formatDate(lastDay, "fullDate")}`;
}

/** The elapsed time, which differs from the clock's on the night that the clocks change. */
export function formatDuration(period) {
  const totalMinutes = Math.round(getDurationMs(period) / MINUTE_MS);
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (values.hours === 0) return i18n.t("planner.durationMinutes", values);
  if (values.minutes === 0) return i18n.t("planner.durationHours", values);
  return i18n.t("planner.durationHoursMinutes", values);
}

export const getItemLocation = (item) =>
  item.type === "event" ? item.location : item.resource.name;

/** The second line of an item: an event's location, or a booking's resource and owner. */
export function formatItemDetails(item) {
  return joinDetails(getItemLocation(item), item.user && formatPersonName(item.user));
}

export function formatWriteState(write) {
  return write.state === "failed" ? i18n.t("outbox.failed") : i18n.t("planner.unconfirmed");
}

/** The accessible name of an item in a grid. */
export function describeItem(item) {
  return joinDetails(
    item.title,
    formatTimeRange(item),
    formatItemDetails(item),
    item.write && formatWriteState(item.write),
  );
}

export function formatEventAnswer(answer) {
  return {
    going: i18n.t("planner.going"),
    maybe: i18n.t("planner.maybe"),
    notGoing: i18n.t("planner.notGoing"),
  }[answer];
}

export function formatAnswerCount(event, answer) {
  return `${formatEventAnswer(answer)}: ${formatNumber(event.answerCounts[answer])}`;
}
