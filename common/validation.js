import * as z from "zod/mini";
import { ApiError, ERRORS } from "./errors.js";
import { countCharacters } from "./text.js";

export const MAX_PAGE_SIZE = 100;
export const MAX_AUDIENCE_GROUPS = 500;
export const MAX_SEARCH_LENGTH = 200;

// The longest emoji sequences have 15 UTF-16 code units. Longer text is refused without segmenting.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** English text for each field error code. The app uses `validation.<code>` instead. */
const FIELD_MESSAGES = {
  required: () => "This field is required",
  invalid: () => "This value is not valid",
  too_long: ({ limit }) => `Use at most ${limit} characters`,
  too_short: ({ limit }) => `Use at least ${limit} characters`,
  too_many_items: ({ limit }) => `Choose at most ${limit}`,
};

export const idSchema = z.guid().check(z.toLowerCase());
export const timestampSchema = z.iso.datetime({ offset: true });
export const languageSchema = z.string().check(z.regex(/^[a-z]{2,3}(-[a-z0-9]{2,8}){0,3}$/i));
export const searchSchema = z._default(
  z.string().check(z.trim(), z.maxLength(MAX_SEARCH_LENGTH)),
  "",
);

/** A zod check that reports `fieldError`, a `{ code, message?, ...params }`, when `isValid` fails. */
export function createCheck(isValid, fieldError, path) {
  return z.refine(isValid, { params: fieldError, path });
}

/** Trimmed text of at most `maxLength` characters, which must not be empty unless `allowEmpty`. */
export function createTextSchema(maxLength, { allowEmpty = false } = {}) {
  const isWithinLimit = (text) =>
    text.length <= maxLength ||
    (text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= maxLength);
  return z.string().check(
    z.trim(),
    z.minLength(allowEmpty ? 0 : 1),
    // PostgreSQL cannot store NUL in text.
    createCheck((text) => !text.includes("\0"), { code: "invalid" }),
    createCheck(isWithinLimit, { code: "too_long", limit: maxLength }),
  );
}

/** At most `maxCount` ids; duplicates are dropped and the order is kept. */
export function createIdListSchema(maxCount) {
  return z.array(idSchema).check(
    z.maxLength(maxCount),
    z.overwrite((ids) => [...new Set(ids)]),
  );
}

export const audienceSchema = createIdListSchema(MAX_AUDIENCE_GROUPS);

/** The `{ items, next }` response of a list route. */
export function createPageSchema(itemSchema) {
  return z.looseObject({ items: z.array(itemSchema), next: z.nullable(z.string()) });
}

function classifyIssue(issue) {
  if (issue.params?.code) return issue.params;
  if (issue.code === "too_small" && issue.origin !== "number" && issue.minimum === 1) {
    return { code: "required" };
  }
  if (issue.code === "too_small" && issue.origin === "string") {
    return { code: "too_short", limit: issue.minimum };
  }
  if (issue.code === "too_big" && issue.origin === "string") {
    return { code: "too_long", limit: issue.maximum };
  }
  if (issue.code === "too_big" && issue.origin === "array") {
    return { code: "too_many_items", limit: issue.maximum };
  }
  const isMissing = issue.input === undefined || issue.input === null || issue.input === "";
  return { code: isMissing ? "required" : "invalid" };
}

function addMessage(fieldError) {
  return { message: FIELD_MESSAGES[fieldError.code]?.(fieldError), ...fieldError };
}

const MAX_REPORTED_ISSUES = 200;

/** Returns `{ data }`, or `{ fields }` with a `{ code, message }` for each dotted path. */
export function validateInput(schema, input) {
  const result = z.safeParse(schema, input, { reportInput: true });
  if (result.success) return { data: result.data };
  const fields = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join(".") || "body"] ??= addMessage(classifyIssue(issue));
  }
  return { fields };
}

// Beyond these limits, zod overflows the call stack while it reports the issues.
export const MAX_INPUT_VALUES = 30_000;
const MAX_INPUT_DEPTH = 20;

function requireBoundedInput(input) {
  let levelValues = [input];
  let valueCount = 0;
  for (let depth = 0; levelValues.length > 0; depth += 1) {
    valueCount += levelValues.length;
    if (valueCount > MAX_INPUT_VALUES) throw new ApiError(ERRORS.too_large);
    if (depth > MAX_INPUT_DEPTH) throw createFieldError("body");
    levelValues = levelValues.flatMap((value) =>
      value && typeof value === "object" ? Object.values(value) : [],
    );
  }
}

/** Returns the parsed `input`, or throws the 400 error that names the invalid fields. */
export function parseInput(schema, input) {
  requireBoundedInput(input);
  const { data, fields } = validateInput(schema, input);
  if (fields) throw new ApiError(ERRORS.invalid_input, { fields });
  return data;
}

/** The 400 error for one field, for rules that need the database. */
export function createFieldError(path, fieldError = { code: "invalid" }) {
  return new ApiError(ERRORS.invalid_input, { fields: { [path]: addMessage(fieldError) } });
}
