import { MAX_AUDIENCE_GROUPS } from "../../../common/validation.js";
import { joinGroupNames, normalizeCell, splitGroupNames } from "./cells.js";
import { parseCellValue } from "./cellValues.js";
import { createProblem } from "./errors.js";

const NEW_USER = { role: "employee", preferredLanguage: null, email: null, groupNames: [] };
const CASE_INSENSITIVE_FIELDS = ["preferredLanguage", "email"];
// The most that a cell holds in Excel.
const MAX_GROUPS_CELL_LENGTH = 32_767;

function isStoredValue(field, text, storedValue) {
  const storedText = normalizeCell(storedValue ?? "");
  return CASE_INSENSITIVE_FIELDS.includes(field)
    ? text.toLowerCase() === storedText.toLowerCase()
    : text === storedText;
}

/**
 * Returns `{ user, problems }`, where `user` is `storedUser`, or a new user, after `row` is applied.
 * The groups cells list all of the user's groups; any other empty cell keeps the stored value.
 * `groupIndex` is the result of `createGroupIndex`.
 */
export function parseRow(row, { mapping, storedUser, groupIndex }) {
  const baseUser = storedUser ?? NEW_USER;
  const problems = [];
  const getText = (field) => normalizeCell(row.cells[mapping.indexOf(field)] ?? "");
  const addProblem = (code, details) => problems.push(createProblem(code, details));

  function parseText(field, text) {
    const { value, code, limit } = parseCellValue(field, text);
    if (code) addProblem(code, { field, value: text, limit });
    return value;
  }

  function readField(field, text = getText(field)) {
    const isKept = text === "" || isStoredValue(field, text, baseUser[field]);
    return isKept && field in baseUser ? baseUser[field] : parseText(field, text);
  }

  function readDisplayName() {
    if (getText("displayName")) return readField("displayName");
    const parts = [getText("firstName"), getText("lastName")].filter(Boolean);
    const areValid = parts.every((part) => parseText("displayName", part));
    return areValid ? readField("displayName", parts.join(" ")) : undefined;
  }

  function splitGroupsCell(cell) {
    if (groupIndex.findGroup(cell)) return [normalizeCell(cell)];
    const names = cell.length <= MAX_GROUPS_CELL_LENGTH ? splitGroupNames(cell) : null;
    if (names && names.length <= MAX_AUDIENCE_GROUPS) return names;
    addProblem("too_many_groups", { field: "groups", limit: MAX_AUDIENCE_GROUPS });
    return [];
  }

  function readGroupNames() {
    const cells = row.cells.filter((cell, index) => mapping[index] === "groups");
    const storedText = normalizeCell(joinGroupNames(baseUser.groupNames));
    if (cells.length === 0 || normalizeCell(cells.join("; ")) === storedText) {
      return baseUser.groupNames;
    }
    const groups = cells
      .flatMap(splitGroupsCell)
      .filter((name) => groupIndex.findGroup(name) || parseText("groups", name))
      .map(groupIndex.findOrAddGroup);
    return [...new Set(groups)].filter((group) => !group.isEveryone).map(({ name }) => name);
  }

  if (row.isMisaligned) return { user: {}, problems: [createProblem("cell_count")] };
  for (const index of row.convertedIndexes ?? []) {
    const field = mapping[index];
    if (field) addProblem("converted_value", { field, value: row.cells[index] });
  }
  const user = {
    username: storedUser?.username ?? readField("username"),
    displayName: readDisplayName(),
    role: readField("role"),
    preferredLanguage: readField("preferredLanguage"),
    email: readField("email"),
    groupNames: readGroupNames(),
  };
  return { user, problems };
}
