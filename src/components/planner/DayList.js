import CalendarDays from "lucide-react-native/icons/calendar-days";
import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import { listItemsOnDays } from "../../helpers/planner/items";
import useOpenEntity from "../../hooks/useOpenEntity";
import useTranslation from "../../hooks/useTranslation";
import { FLOATING_BUTTON_CLEARANCE } from "../FloatingButton";
import IconTile from "../IconTile";
import LabelWithHint from "../LabelWithHint";
import Panel from "../Panel";
import SectionLabel from "../SectionLabel";
import ItemList from "./ItemList";

function EmptyDay() {
  const { t } = useTranslation();
  return (
    <Panel className="mx-4 flex-row items-center">
      <IconTile icon={CalendarDays} tone="muted" />
      <LabelWithHint label={t("planner.emptyTitle")} hint={t("planner.emptyHint")} />
    </Panel>
  );
}

/** The items on `day`, below a `header` that scrolls with them. */
export default function DayList({ day, items, isComplete, header }) {
  const openEntity = useOpenEntity();
  return (
    <ItemList
      items={listItemsOnDays(items, day)}
      onOpenItem={openEntity}
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      ListEmptyComponent={isComplete ? EmptyDay : null}
      ListHeaderComponent={
        <View>
          {header}
          <SectionLabel className="px-5 pb-2 pt-4">{formatDate(day, "weekdayDate")}</SectionLabel>
        </View>
      }
    />
  );
}
