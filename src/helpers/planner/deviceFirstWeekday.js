import { getCalendars, Weekday } from "expo-localization";

/** The first day of the week in the device's settings: 0 for Sunday, up to 6 for Saturday. */
export function getDeviceFirstWeekday() {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
