import dayjs from "dayjs";
import { shiftDay, toDay } from "../days.js";

const DAYS_PER_WEEK = 7;

/** `firstWeekday` is 0 for Sunday, up to 6 for Saturday. */
export function listWeekDays(day, firstWeekday) {
  const offset = (dayjs(day).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDay(day, index - offset));
}

/** The whole weeks that cover the month of `day`, each a list of days. */
export function listMonthWeeks(day, firstWeekday) {
  const lastDay = toDay(dayjs(day).endOf("month"));
  const weeks = [listWeekDays(toDay(dayjs(day).startOf("month")), firstWeekday)];
  while (weeks.at(-1).at(-1) < lastDay) {
    weeks.push(listWeekDays(shiftDay(weeks.at(-1)[0], 1, "week"), firstWeekday));
  }
  return weeks;
}

/** The period from the local midnight before `firstDay` to the one after `lastDay`. */
export function getDaysPeriod(firstDay, lastDay = firstDay) {
  return { start: dayjs(firstDay).toISOString(), end: dayjs(shiftDay(lastDay, 1)).toISOString() };
}

/** The period of an all-day event, which the API counts from midnight UTC. */
export function getAllDayPeriod(firstDay, lastDay = firstDay) {
  return { start: `${firstDay}T00:00:00.000Z`, end: `${shiftDay(lastDay, 1)}T00:00:00.000Z` };
}

/** The first and last day that `item` touches. An end at midnight belongs to the day before. */
export function getDayRange({ start, end, allDay }) {
  const lastInstant = new Date(Date.parse(end) - 1);
  if (!allDay) return { firstDay: toDay(start), lastDay: toDay(lastInstant) };
  return { firstDay: start.slice(0, 10), lastDay: lastInstant.toISOString().slice(0, 10) };
}
