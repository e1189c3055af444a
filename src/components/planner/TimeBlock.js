import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { formatNumber } from "../../helpers/format";
import { formatTimeRange, formatWriteState, getItemLocation } from "../../helpers/planner/text";
import useTranslation from "../../hooks/useTranslation";
import Icon from "../Icon";
import Touchable from "../Touchable";
import GridText from "./GridText";
import ItemTile from "./ItemTile";
import { getMinuteOffset } from "./timeScale";

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 6;
const MIN_DETAILS_WIDTH = 84;

/** A word a line, because wrapping would break the words in a column this narrow. */
function NarrowTitle({ title, tone, lineCount }) {
  return (
    <View className="flex-1 py-0.5 ps-0.5">
      {title.split(/\s+/, lineCount).map((word, index) => (
        <GridText key={index} tone={tone} ellipsizeMode="clip" className="web:text-clip">
          {word}
        </GridText>
      ))}
    </View>
  );
}

/** As much of the title, time and place as fits in `width` by `height`. */
function BlockText({ item, tone, width, height }) {
  const lineCount = Math.floor((height - VERTICAL_PADDING) / LINE_HEIGHT);
  if (width < MIN_DETAILS_WIDTH) {
    return <NarrowTitle title={item.title} tone={tone} lineCount={lineCount} />;
  }
  const details = [
    item.write && formatWriteState(item.write),
    formatTimeRange(item),
    getItemLocation(item),
  ]
    .filter(Boolean)
    .slice(0, lineCount - 1);
  return (
    <View className="flex-1 px-1.5 py-0.5">
      <GridText variant="tag" tone={tone} numberOfLines={lineCount - details.length}>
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

/** `isRemainder` is true if other blocks of the same overlap are shown beside this one. */
function CountTile({ count, isRemainder, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={
        isRemainder ? t("planner.more", { number: count }) : t("planner.itemCount", { count })
      }
      className="flex-1 overflow-hidden rounded-md bg-border py-1"
      onPress={onPress}
    >
      <View className="flex-row items-center justify-center gap-0.5">
        <Icon icon={isRemainder ? Plus : Layers} tone="content" size={13} />
        <GridText variant="tag">{formatNumber(count)}</GridText>
      </View>
    </Touchable>
  );
}

/** A block of `layoutBlocks`. One with several items shows their number and lists them on press. */
export default function TimeBlock({ block, dayWidth, onListItems }) {
  const { items, startMinute, endMinute, columnIndex, columnCount } = block;
  const position = {
    top: getMinuteOffset(startMinute),
    height: getMinuteOffset(endMinute - startMinute),
    start: `${(columnIndex / columnCount) * 100}%`,
    width: `${100 / columnCount}%`,
  };
  const width = dayWidth / columnCount;
  // A narrow block needs its whole column to remain a 44-point target.
  const hasEndGap = width >= MIN_DETAILS_WIDTH;
  return (
    <View className={joinClasses("absolute py-px", hasEndGap && "pe-1")} style={position}>
      {items.length === 1 ? (
        <ItemTile item={items[0]}>
          {(tone) => (
            <BlockText item={items[0]} tone={tone} width={width} height={position.height} />
          )}
        </ItemTile>
      ) : (
        <CountTile
          count={items.length}
          isRemainder={columnCount > 1}
          onPress={() => onListItems(items)}
        />
      )}
    </View>
  );
}
