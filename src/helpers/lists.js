/** Removes `value` from `values` if present, and appends it otherwise. `getKey` defines identity. */
export function toggleValue(values, value, getKey = (item) => item) {
  const otherValues = values.filter((item) => getKey(item) !== getKey(value));
  return otherValues.length < values.length ? otherValues : [...values, value];
}

/** One item for each `id`: the last one, at the index of the first. */
export function deduplicateById(items) {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** `items` without those whose `id` occurs in `excludedItems`. */
export function excludeById(items, excludedItems) {
  return items.filter((item) => !excludedItems.some(({ id }) => id === item.id));
}
