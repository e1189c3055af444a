import dayjs from "dayjs";
import { getLocale, getTranslation, i18n } from "../libs/i18n";
import { shiftDay, toDay } from "./days";

const DATE_FORMATS = {
  time: { timeStyle: "short" },
  date: { dateStyle: "medium" },
  dateTime: { dateStyle: "medium", timeStyle: "short" },
  dayMonth: { day: "numeric", month: "short" },
  weekday: { weekday: "short" },
  weekdayDate: { weekday: "long", day: "numeric", month: "long" },
  fullDate: { dateStyle: "full" },
  monthYear: { month: "long", year: "numeric" },
};

const RIGHT_TO_LEFT_MARK = "\u200F";
const ISOLATE_START = "\u2068";
const ISOLATE_END = "\u2069";

// Creating an Intl formatter costs far more than using one.
const formattersByKey = new Map();

function getFormatter(name, createFormatter) {
  const key = `${i18n.language}:${name}`;
  if (!formattersByKey.has(key)) formattersByKey.set(key, createFormatter(getLocale()));
  return formattersByKey.get(key);
}

/** Formats a timestamp or a "YYYY-MM-DD" date. `formatName` is a key of DATE_FORMATS. */
export function formatDate(value, formatName = "date") {
  const createFormatter = (locale) => new Intl.DateTimeFormat(locale, DATE_FORMATS[formatName]);
  return getFormatter(formatName, createFormatter).format(dayjs(value).toDate());
}

/** "Today", "Yesterday" or the date. `today` is from `useToday`, so the text changes at midnight. */
export function formatDay(value, today) {
  const day = toDay(value);
  if (day === today) return i18n.t("common.today");
  if (day === shiftDay(today, -1)) return i18n.t("common.yesterday");
  return formatDate(value, dayjs(day).year() === dayjs(today).year() ? "dayMonth" : "date");
}

/** The time for a timestamp of `today`, and the day for any other. */
export function formatTimestamp(value, today) {
  return toDay(value) === today ? formatDate(value, "time") : formatDay(value, today);
}

export function formatNumber(value) {
  return getFormatter("number", (locale) => new Intl.NumberFormat(locale)).format(value);
}

export function formatPercent(fraction) {
  const createFormatter = (locale) => new Intl.NumberFormat(locale, { style: "percent" });
  return getFormatter("percent", createFormatter).format(fraction);
}

/**
 * Joins the non-empty `details` into one line. In a right-to-left interface each is isolated,
 * because a Latin name would otherwise take over the leading digits of the date after it.
 */
export function joinDetails(...details) {
  const texts = details.filter(Boolean);
  if (getTranslation().direction === "ltr") return texts.join(" · ");
  return RIGHT_TO_LEFT_MARK + texts.map((text) => ISOLATE_START + text + ISOLATE_END).join(" · ");
}

export function formatPersonName(person) {
  return person.isErased ? i18n.t("people.formerColleague") : person.displayName;
}

export function formatGroupName(group) {
  return group.isEveryone ? i18n.t("people.everyone") : group.name;
}
