import dayjs from "dayjs";

/** The Date of a date input's `value`, which is "HH:mm" if `mode` is "time" and else "YYYY-MM-DD". */
export function parseInputValue(mode, value) {
  return dayjs(mode === "time" ? `2000-01-01T${value}` : value).toDate();
}
