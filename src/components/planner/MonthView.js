import { View } from "react-native";
import useLayout from "../../hooks/useLayout";
import CompactMonth from "./CompactMonth";
import DayList from "./DayList";
import TitledMonth from "./TitledMonth";

const TABLET_WEEK_HEIGHT = 124;

/** The month's grid with the selected day's list: beside it on wide screens, else below it. */
export default function MonthView({ calendar, items, isComplete }) {
  const { hasRail, isWide } = useLayout();
  const listProps = { day: calendar.day, items, isComplete };
  if (isWide) {
    return (
      <View className="flex-1 flex-row">
        <TitledMonth calendar={calendar} items={items} />
        <View className="w-1/4 min-w-72 max-w-[360px]">
          <DayList key={calendar.day} {...listProps} />
        </View>
      </View>
    );
  }
  const grid = hasRail ? (
    <View style={{ height: calendar.weeks.length * TABLET_WEEK_HEIGHT }}>
      <TitledMonth calendar={calendar} items={items} />
    </View>
  ) : (
    <CompactMonth calendar={calendar} items={items} />
  );
  return <DayList {...listProps} header={grid} />;
}
