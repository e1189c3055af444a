import { View } from "react-native";
import { formatNumber } from "../../helpers/format";
import { layoutBars } from "../../helpers/planner/barLayout";
import { listItemsOnDays } from "../../helpers/planner/items";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import Touchable from "../Touchable";
import GridText from "./GridText";
import ItemBar, { LANE_HEIGHT } from "./ItemBar";

const MAX_LANE_COUNT = 3;

/** The all-day and multi-day `items` of `days`, as bars above the time grid. */
export default function FullDayRow({ days, items, onListItems }) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { bars, hiddenCounts } = layoutBars(items, days, { maxLaneCount: MAX_LANE_COUNT, userId });
  const laneCount = Math.max(0, ...bars.map((bar) => bar.laneIndex + 1));
  return (
    <>
      <View style={{ height: laneCount * LANE_HEIGHT }}>
        {bars.map((bar) => (
          <ItemBar key={bar.item.id} bar={bar} dayCount={days.length} />
        ))}
      </View>
      <View className="flex-row">
        {days.map((day, dayIndex) => (
          <View key={day} className="flex-1">
            {hiddenCounts[dayIndex] > 0 && (
              <Touchable
                aria-label={t("planner.more", { number: hiddenCounts[dayIndex] })}
                className="h-11 justify-center rounded-md bg-surface"
                onPress={() => onListItems({ day, items: listItemsOnDays(items, day) })}
              >
                <GridText variant="tag" tone="muted" align="center">
                  {`+ ${formatNumber(hiddenCounts[dayIndex])}`}
                </GridText>
              </Touchable>
            )}
          </View>
        ))}
      </View>
    </>
  );
}
