import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatNumber } from "../../helpers/format";
import { formatTimeRange, formatWriteState, getItemLocation } from "../../helpers/planner/text";
import Touchable from "../Touchable";
import GridText from "./GridText";
import ItemTile from "./ItemTile";
import { getMinuteOffset } from "./timeScale";

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 6;
const MIN_WRAPPING_WIDTH = 36;
const MIN_DETAILS_WIDTH = 84;

/** As much of the title, time and place as fits in `width` by `height`. */
function BlockText({ item, tone, width, height }) {
  const lineCount =
    width < MIN_WRAPPING_WIDTH ? 1 : Math.floor((height - VERTICAL_PADDING) / LINE_HEIGHT);
  const isNarrow = width < MIN_DETAILS_WIDTH;
  const details = [
    item.write && formatWriteState(item.write),
    formatTimeRange(item),
    getItemLocation(item),
  ]
    .filter(Boolean)
    .slice(0, isNarrow ? 0 : lineCount - 1);
  return (
    <View className={isNarrow ? "flex-1 py-0.5 ps-0.5" : "flex-1 px-1.5 py-0.5"}>
      <GridText
        variant={isNarrow ? "caption" : "tag"}
        tone={tone}
        numberOfLines={lineCount - details.length}
      >
        {item.title}
      </GridText>
      {details.map((detail, index) => (
        <GridText key={index} tone={tone}>
          {detail}
        </GridText>
      ))}
    </View>
  );
}

/** A block of `layoutBlocks`. One with several items shows their number and lists them on press. */
export default function TimeBlock({ block, dayWidth, onListItems }) {
  const { t } = useTranslation();
  const { items, startMinute, endMinute, columnIndex, columnCount } = block;
  const position = {
    top: getMinuteOffset(startMinute),
    height: getMinuteOffset(endMinute - startMinute),
    start: `${(columnIndex / columnCount) * 100}%`,
    width: `${100 / columnCount}%`,
  };
  return (
    <View className="absolute p-px" style={position}>
      {items.length === 1 ? (
        <ItemTile item={items[0]}>
          {(tone) => (
            <BlockText
              item={items[0]}
              tone={tone}
              width={dayWidth / columnCount}
              height={position.height}
            />
          )}
        </ItemTile>
      ) : (
        <Touchable
          aria-label={t("planner.more", { number: items.length })}
          className="flex-1 overflow-hidden rounded-md bg-border py-0.5"
          onPress={() => onListItems(items)}
        >
          <GridText variant="tag" align="center" numberOfLines={2}>
            {`+ ${formatNumber(items.length)}`}
          </GridText>
        </Touchable>
      )}
    </View>
  );
}
