/** Removes `value` from `values` if present, and appends it otherwise. `getKey` defines identity. */
export function toggleValue(values, value, getKey = (item) => item) {
  const otherValues = values.filter((item) => getKey(item) !== getKey(value));
  return otherValues.length < values.length ? otherValues : [...values, value];
}
