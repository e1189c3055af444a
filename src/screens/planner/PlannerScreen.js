import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import FloatingButton from "../../components/FloatingButton";
import NotificationBell from "../../components/notifications/NotificationBell";
import CalendarToolbar from "../../components/planner/CalendarToolbar";
import LoadNotice from "../../components/planner/LoadNotice";
import MonthView from "../../components/planner/MonthView";
import TimeGrid from "../../components/planner/TimeGrid";
import Screen from "../../components/Screen";
import ToolbarButton from "../../components/ToolbarButton";
import { BUILT_IN_FILTERS } from "../../helpers/planner/items";
import { getDefaultSlot, narrowToFreePart } from "../../helpers/planner/slots";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useCalendarItems from "../../hooks/planner/useCalendarItems";
import useCalendarRoute from "../../hooks/planner/useCalendarRoute";
import useTranslation from "../../hooks/useTranslation";

export default function PlannerScreen({ navigation }) {
  const { t } = useTranslation();
  const isEditor = useHasRole("editor");
  const calendar = useCalendarRoute();
  const { day, filter, weeks } = calendar;
  const { items, loadState, retryLoad } = useCalendarItems({
    firstDay: weeks[0][0],
    lastDay: weeks.at(-1).at(-1),
    filter,
  });

  function startBooking(slot) {
    const isResourceFilter = !BUILT_IN_FILTERS.includes(filter);
    const params = isResourceFilter
      ? { ...narrowToFreePart(slot, items), resourceId: filter }
      : slot;
    navigation.navigate("NewBooking", params);
  }

  const headerEnd = (
    <>
      {isEditor && (
        <ToolbarButton
          isCompact
          variant="text"
          icon={CalendarPlus}
          label={t("planner.newEvent")}
          onPress={() => navigation.navigate("NewEvent", getDefaultSlot(day))}
        />
      )}
      <NotificationBell />
    </>
  );

  return (
    <Screen title={t("tabs.planner")} end={headerEnd}>
      <CalendarToolbar calendar={calendar} isLoading={loadState === "loading"} />
      <LoadNotice loadState={loadState} onRetry={retryLoad} className="m-2" />
      <FloatingButton
        icon={Plus}
        label={t("planner.newBooking")}
        onPress={() => startBooking(getDefaultSlot(day))}
      />
      {calendar.view === "month" ? (
        <MonthView calendar={calendar} items={items} isComplete={loadState === "complete"} />
      ) : (
        <TimeGrid calendar={calendar} items={items} onPressSlot={startBooking} />
      )}
    </Screen>
  );
}
