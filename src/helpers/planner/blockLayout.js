import { getMinuteOfDay, MINUTES_PER_DAY } from "../days.js";
import { listItemsOnDays } from "./items.js";

// A shorter block would be too small to press.
const MIN_BLOCK_MINUTES = 30;

function toBlock(item, day) {
  const startMinute = Math.min(
    getMinuteOfDay(item.start, day),
    MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
  );
  const endMinute = Math.max(getMinuteOfDay(item.end, day), startMinute + MIN_BLOCK_MINUTES);
  return { items: [item], startMinute, endMinute };
}

/** Splits `blocks`, sorted by start, into groups that are connected by overlap. */
function groupOverlapping(blocks) {
  const groups = [];
  let groupEndMinute = 0;
  for (const block of blocks) {
    if (block.startMinute >= groupEndMinute) groups.push([]);
    groups.at(-1).push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  return groups;
}

function assignColumns(blocks) {
  const columnEndMinutes = [];
  return blocks.map((block) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = block.endMinute;
    return { ...block, columnIndex };
  });
}

function mergeBlocks(blocks) {
  return {
    items: blocks.flatMap((block) => block.items),
    startMinute: blocks[0].startMinute,
    endMinute: Math.max(...blocks.map((block) => block.endMinute)),
  };
}

function layoutGroup(group, maxColumnCount) {
  const blocks = assignColumns(group);
  const lastIndex = Math.min(
    Math.max(...blocks.map((block) => block.columnIndex)),
    maxColumnCount - 1,
  );
  const leadingBlocks = blocks.filter((block) => block.columnIndex < lastIndex);
  const trailingBlocks = blocks.filter((block) => block.columnIndex >= lastIndex);
  const lastColumn = groupOverlapping(trailingBlocks).map((overlappingBlocks) => ({
    ...mergeBlocks(overlappingBlocks),
    columnIndex: lastIndex,
  }));
  return [...leadingBlocks, ...lastColumn].map((block) => ({
    ...block,
    columnCount: lastIndex + 1,
  }));
}

/**
 * Lays out the parts of `items` that fall on `day`, overlapping ones side by side. Each block is an
 * `{ items, startMinute, endMinute, columnIndex, columnCount }`. Where `maxColumnCount` is too few,
 * a block of the last column holds several items.
 */
export function layoutBlocks(items, day, maxColumnCount) {
  const blocks = listItemsOnDays(items, day)
    .map((item) => toBlock(item, day))
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute || second.endMinute - first.endMinute,
    );
  return groupOverlapping(blocks).flatMap((group) => layoutGroup(group, maxColumnCount));
}
