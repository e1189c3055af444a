// An item is an event or a booking, with its `type`, `firstDay`, `lastDay` and any queued `write`.
import { getDurationMs } from "../../../common/plannerPeriods.js";
import { DAY_MS } from "../../../common/time.js";
import { getDayRange } from "./dayRanges.js";

/** The filters that are not a resource's id. */
export const BUILT_IN_FILTERS = ["all", "events", "mine"];

export const toItem = (type, entity) => ({ ...entity, type, ...getDayRange(entity) });

/** Whether the time grid shows `item` as a bar above the hours instead of a block within them. */
export const isFullDayItem = (item) => item.allDay || getDurationMs(item) >= DAY_MS;

/** Orders all-day events first, then by start, then the longer item first. */
export function compareItems(first, second) {
  return (
    Number(Boolean(second.allDay)) - Number(Boolean(first.allDay)) ||
    Date.parse(first.start) - Date.parse(second.start) ||
    getDurationMs(second) - getDurationMs(first)
  );
}

/**
 * Overlays `items` with queued `writes`, whose context is `{ type, id, entity? }`. A refused change
 * leaves the stored values in place; a refused create stays listed so that it can be corrected.
 */
export function applyQueuedWrites(items, writes) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const write of writes) {
    const { type, id, entity } = write.context;
    const isApplied = entity && (write.state !== "failed" || write.request.method === "POST");
    const item = isApplied ? toItem(type, entity) : itemsById.get(id);
    if (item) itemsById.set(id, { ...item, write: write.state === "sent" ? undefined : write });
  }
  return [...itemsById.values()];
}

export function matchesFilter(item, filter, userId) {
  if (filter === "all") return true;
  if (filter === "events") return item.type === "event";
  if (filter === "mine") return item.userId === userId;
  return item.resourceId === filter;
}

export function listItemsOnDays(items, firstDay, lastDay = firstDay) {
  return items.filter((item) => item.firstDay <= lastDay && item.lastDay >= firstDay);
}

/** The colour token of `item` for the viewer `userId`. */
export function getItemTone(item, userId) {
  if (item.write) return item.write.state === "failed" ? "danger" : "warning";
  if (item.type === "event") return "info";
  return item.userId === userId ? "brand" : "muted";
}

/** The fields of `values` that differ from `original`, so a PATCH undoes nobody else's change. */
export function pickChanges(original, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(original[field]),
    ),
  );
}
