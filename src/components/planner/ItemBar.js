import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import { isFullDayItem } from "../../helpers/planner/items";
import GridText from "./GridText";
import ItemTile from "./ItemTile";

export const LANE_HEIGHT = 26;

/** A bar of `layoutBars`, positioned in a parent that is `dayCount` days wide. */
export default function ItemBar({ bar, dayCount, top = 0 }) {
  const { item, firstIndex, lastIndex, laneIndex } = bar;
  const position = {
    top: top + laneIndex * LANE_HEIGHT,
    height: LANE_HEIGHT,
    start: `${(firstIndex / dayCount) * 100}%`,
    width: `${((lastIndex - firstIndex + 1) / dayCount) * 100}%`,
  };
  return (
    <View className="absolute pb-0.5 pe-1 ps-0.5" style={position}>
      <ItemTile item={item}>
        {(tone) => (
          // The time wraps out of sight when the title needs the whole width.
          <View className="flex-1 flex-row flex-wrap justify-between gap-x-1 px-1">
            <GridText variant="tag" tone={tone} className="max-w-full py-1">
              {item.title}
            </GridText>
            {!isFullDayItem(item) && (
              <GridText tone={tone} className="py-1">
                {formatDate(item.start, "time")}
              </GridText>
            )}
          </View>
        )}
      </ItemTile>
    </View>
  );
}
