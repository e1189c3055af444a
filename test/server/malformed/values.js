import fc from "fast-check";

export const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const NESTING_DEPTH = 20_000;
const COMBINING_MARKS = Array.from({ length: 0x10000 }, (_, code) =>
  String.fromCharCode(code),
).filter((character) => /\p{Mn}/u.test(character) && Buffer.byteLength(character) === 3);

/** 100 letters with 15 marks each: a valid name of 4,600 bytes that hardly compresses. */
export const OVERSIZED_NAME = fc
  .sample(fc.array(fc.constantFrom(...COMBINING_MARKS), { minLength: 15, maxLength: 15 }), {
    seed: 1,
    numRuns: 100,
    unbiased: true,
  })
  .map((marks) => `a${marks.join("")}`)
  .join("");

export const MALFORMED_STRINGS = [
  ...["", " ", "a\0b", "\ud800", "a\r\nb", "%_\\", `'";--`, "((:*&|!", "__proto__", "constructor"],
  ...["-1", "1.5", "1e400", "2147483648", "9007199254740991", "true", "zz-00", UNKNOWN_ID],
  ...["0000-01-01T00:00:00Z", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.9999-15:00"],
  ...["2027-02-30T10:00:00Z", "infinity", `<img src="/media/${UNKNOWN_ID}"><p`],
  ...["x".repeat(5000), "\ufdfa".repeat(100), OVERSIZED_NAME],
];

/** JSON texts instead of values, because JSON.stringify cannot produce several of them. */
export const MALFORMED_JSON_VALUES = [
  ...MALFORMED_STRINGS.map((text) => JSON.stringify(text)),
  ...["null", "true", "0", "-1", "1.5", "2147483648", "9007199254740991", "1e400"],
  ...["[]", "[null]", "[[]]", "[{}]", '["\\u0000"]', `["${UNKNOWN_ID}"]`, "{}", '{"length":1e9}'],
  ...['{"__proto__":{"role":"admin"}}', '{"toString":null,"valueOf":null,"constructor":null}'],
  "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}0${"}".repeat(NESTING_DEPTH)}`,
  JSON.stringify(Array(130_000).fill(0)),
];

const PLACEHOLDER = "value-to-replace";

/** The key paths of all values nested in `value`, such as `["questions", "0", "kind"]`. */
export function listValuePaths(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listValuePaths(child).map((childPath) => [key, ...childPath]),
  ]);
}

/** Serialises `object` with `valueJson` at `valuePath`. */
export function replaceValue(object, valuePath, valueJson) {
  const copy = structuredClone(object);
  const parent = valuePath.slice(0, -1).reduce((value, key) => value[key], copy);
  parent[valuePath.at(-1)] = PLACEHOLDER;
  return JSON.stringify(copy).replace(`"${PLACEHOLDER}"`, () => valueJson);
}
