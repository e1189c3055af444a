import dayjs from "dayjs";
import { hasOverlap } from "../../../common/plannerPeriods.js";
import { toDay } from "../days.js";

const DEFAULT_START_HOUR = 9;

export function getHourSlot(day, hour) {
  const start = dayjs(day).hour(hour);
  return { start: start.toISOString(), end: start.add(1, "hour").toISOString() };
}

/** The period that a new item on `day` starts with: the next full hour today, else the morning. */
export function getDefaultSlot(day) {
  const now = dayjs();
  return getHourSlot(day, day === toDay(now) ? now.hour() + 1 : DEFAULT_START_HOUR);
}

/** Narrows `slot` to its first part that none of `bookings`, sorted by start, takes. */
export function narrowToFreePart(slot, bookings) {
  let { start } = slot;
  for (const booking of bookings.filter((candidate) => hasOverlap(candidate, slot))) {
    if (booking.start > start) return { start, end: booking.start };
    start = booking.end;
  }
  return start < slot.end ? { start, end: slot.end } : slot;
}
