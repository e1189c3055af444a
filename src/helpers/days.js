// A day is a "YYYY-MM-DD" date in the device's time zone, so days compare as strings.
import dayjs from "dayjs";
import { DAY_MS } from "../../common/time.js";

export const MINUTES_PER_DAY = 24 * 60;

const padNumber = (value, length) => String(value).padStart(length, "0");

/** dayjs's own `format` is too slow for the hundreds of items of a month. */
export function toDay(time) {
  const date = dayjs(time);
  return `${padNumber(date.year(), 4)}-${padNumber(date.month() + 1, 2)}-${padNumber(date.date(), 2)}`;
}

export const shiftDay = (day, count, unit = "day") => toDay(dayjs(day).add(count, unit));
export const isDay = (value) => /^(19|2\d)\d\d-\d\d-\d\d$/.test(value) && toDay(value) === value;
export const isSameMonth = (firstDay, secondDay) => dayjs(firstDay).isSame(secondDay, "month");

export function countDaysBetween(firstDay, secondDay) {
  return (Date.parse(secondDay) - Date.parse(firstDay)) / DAY_MS;
}

/** The wall-clock minute of `time`, clamped to `day`, so hour lines hold on a 23-hour day too. */
export function getMinuteOfDay(time, day) {
  const timeDay = toDay(time);
  if (timeDay !== day) return timeDay < day ? 0 : MINUTES_PER_DAY;
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}
