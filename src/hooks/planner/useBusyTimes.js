import { useDebounce } from "use-debounce";
import { countDaysBetween, shiftDay } from "../../helpers/days";
import { getDayRange } from "../../helpers/planner/dayRanges";
import { listItemsOnDays } from "../../helpers/planner/items";
import { SEARCH_DEBOUNCE_MS } from "../useSearchText";
import useCalendarItems from "./useCalendarItems";

// The preview of a longer booking stops here; the server checks all of it.
const MAX_EXTRA_DAYS = 6;

/** The other bookings of `resourceId` from `firstDay` to `lastDay`, the leading days of `period`. */
export default function useBusyTimes({ resourceId, period, bookingId }) {
  const range = getDayRange(period);
  // Typing a date passes through other valid dates, which need not be fetched.
  const [firstDay] = useDebounce(range.firstDay, SEARCH_DEBOUNCE_MS);
  const extraDayCount = Math.max(countDaysBetween(range.firstDay, range.lastDay), 0);
  const lastDay = shiftDay(firstDay, Math.min(extraDayCount, MAX_EXTRA_DAYS));
  const { items, loadState, retryLoad } = useCalendarItems({
    firstDay,
    lastDay,
    filter: resourceId,
  });
  const bookings = listItemsOnDays(items, firstDay, lastDay).filter(
    (booking) => booking.id !== bookingId && booking.write?.request.method !== "POST",
  );
  return { firstDay, lastDay, bookings, loadState, retryLoad };
}
