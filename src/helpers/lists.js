/** Removes `value` from `values` if present, and appends it otherwise. `getKey` defines identity. */
export function toggleValue(values, value, getKey = (item) => item) {
  const otherValues = values.filter((item) => getKey(item) !== getKey(value));
  return otherValues.length < values.length ? otherValues : [...values, value];
}

/** One item for each `id`: the last one, at the index of the first. */
export function deduplicateById(items) {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
