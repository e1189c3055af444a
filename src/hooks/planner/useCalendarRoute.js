import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { idSchema } from "../../../common/validation";
import { isDay, shiftDay } from "../../helpers/days";
import { listMonthWeeks, listWeekDays } from "../../helpers/planner/dayRanges";
import { getFirstWeekday } from "../../helpers/planner/firstWeekday";
import { BUILT_IN_FILTERS } from "../../helpers/planner/items";
import { useToday } from "../useCurrentTime";

const VIEWS = ["month", "week", "day"];

const isFilter = (value) => BUILT_IN_FILTERS.includes(value) || idSchema.safeParse(value).success;

/** The calendar's `view`, selected `day` and `filter`, kept in the address, and its `weeks`. */
export default function useCalendarRoute() {
  const { setParams } = useNavigation();
  const { params = {} } = useRoute();
  const today = useToday();
  const view = VIEWS.includes(params.view) ? params.view : "month";
  const day = isDay(params.day) ? params.day : today;
  const filter = isFilter(params.filter) ? params.filter : "all";
  const weeks = useMemo(
    () =>
      view === "month"
        ? listMonthWeeks(day, getFirstWeekday())
        : [listWeekDays(day, getFirstWeekday())],
    [view, day],
  );
  const shiftView = useCallback(
    (step) => setParams({ day: shiftDay(day, step, view) }),
    [setParams, day, view],
  );
  return { view, day, filter, today, weeks, setParams, shiftView };
}
