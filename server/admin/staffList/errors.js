import { MAX_BULK_USERS } from "../../../common/admin.js";
import {
  IMPORT_ERRORS,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_MEGABYTES,
  MAX_UNPACKED_MEGABYTES,
} from "../../../common/adminImport.js";
import { ApiError } from "../../../common/errors.js";

/** English text for each problem code. The app uses `importProblems.<code>` instead. */
const PROBLEM_MESSAGES = {
  cell_count: () => "The row's cells do not line up with the header; check its separators",
  column_missing: ({ field }) => `No column is mapped to ${field}`,
  column_repeated: ({ field }) => `More than one column is mapped to ${field}`,
  converted_value: ({ value }) => `"${value}" was converted to a number or date; store it as text`,
  damaged_text: ({ value }) => `"${value}" has damaged characters; check the file's encoding`,
  duplicate_username: ({ value, otherRow }) => `The username "${value}" is also in row ${otherRow}`,
  error_value: ({ value }) => `"${value}" is a spreadsheet error or a placeholder`,
  invalid_value: ({ field, value }) => `"${value}" is not a valid value for ${field}`,
  leading_zeros: ({ value, storedUsername }) =>
    `"${value}" looks like "${storedUsername}" without its zeros`,
  own_role: () => "An import cannot remove the admin role of the admin who runs it",
  required: ({ field }) => `${field} is required`,
  sheet_ambiguous: () => "Several sheets hold a staff list; name one with ?sheet=",
  too_long: ({ field, limit }) => `${field} has more than ${limit} characters`,
  too_many_groups: ({ limit }) => `More than ${limit} groups; check the groups column`,
  unknown_language: ({ value }) => `"${value}" is not a language; use a code such as de or en`,
  unknown_role: ({ value }) => `"${value}" is not a role; use employee, editor or admin`,
};

const MAX_QUOTED_LENGTH = 120;

/** Builds an entry of `problems`. `row` stays null for a problem of the whole file. */
export function createProblem(code, { value, ...details } = {}) {
  const problem = { row: null, code, ...details, value: value?.slice(0, MAX_QUOTED_LENGTH) };
  return { ...problem, message: PROBLEM_MESSAGES[code](problem) };
}

export function createTooLargeError() {
  return new ApiError(IMPORT_ERRORS.import_too_large, {
    maxMegabytes: MAX_IMPORT_MEGABYTES,
    maxUnpackedMegabytes: MAX_UNPACKED_MEGABYTES,
    maxRows: MAX_BULK_USERS,
    maxColumns: MAX_IMPORT_COLUMNS,
  });
}
