import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { formatDate } from "../../helpers/format";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Chip from "../Chip";
import IconButton from "../IconButton";
import SegmentedControl from "../SegmentedControl";
import Spinner from "../Spinner";
import CalendarFilter from "./CalendarFilter";

/** The date navigation, view switch and filter of `calendar`, a result of `useCalendarRoute`. */
export default function CalendarToolbar({ calendar, isLoading }) {
  const { t } = useTranslation();
  const { hasRail, isWide } = useLayout();
  const { view, day, filter, setParams, shiftView } = calendar;
  const views = [
    { value: "month", label: t("planner.month") },
    { value: "week", label: t("planner.week") },
    { value: "day", label: t("planner.day") },
  ];
  const renderStepButton = (step, icon, label) => (
    <IconButton isDirectional icon={icon} label={label} onPress={() => shiftView(step)} />
  );

  return (
    <View className={joinClasses("border-b border-border bg-surface py-1", isWide && "flex-row")}>
      <View className={joinClasses("flex-row items-center pe-2 ps-4", isWide && "flex-1")}>
        <View className="flex-1 flex-row items-center gap-2">
          <AppText
            role="heading"
            aria-level={2}
            aria-live="polite"
            variant={isWide ? "title" : "heading"}
            className="shrink"
          >
            {formatDate(day, view === "day" && hasRail ? "fullDate" : "monthYear")}
          </AppText>
          {isLoading && <Spinner />}
        </View>
        <Chip label={t("common.today")} onPress={() => setParams({ day: undefined })} />
        {renderStepButton(-1, ChevronLeft, t("planner.previous"))}
        {renderStepButton(1, ChevronRight, t("planner.next"))}
      </View>
      <View
        className={joinClasses(
          "flex-row items-center justify-between gap-2 px-4",
          isWide && "w-[360px]",
        )}
      >
        <SegmentedControl
          label={t("planner.view")}
          options={views}
          value={view}
          onChange={(nextView) => setParams({ view: nextView })}
        />
        <View className="shrink">
          <CalendarFilter
            value={filter}
            onChange={(nextFilter) => setParams({ filter: nextFilter })}
          />
        </View>
      </View>
    </View>
  );
}
