import { setImmediate as yieldEventLoop } from "node:timers/promises";
import { MAX_NEW_GROUPS } from "../../../common/adminImport.js";
import { listAllGroups } from "../groupQueries.js";
import { listUsersByUsernames, listZeroPaddedUsernames } from "../userQueries.js";
import { normalizeCell } from "./cells.js";
import { createProblem } from "./errors.js";
import { createGroupIndex } from "./groupIndex.js";
import { parseRow } from "./parseRow.js";

const SCALAR_FIELDS = ["displayName", "role", "preferredLanguage", "email"];
const ROWS_PER_TICK = 500;

/** Returns the stored value of each field in which `user` differs from `storedUser`. */
function findPreviousValues(user, storedUser) {
  const hasSameGroups =
    user.groupNames.length === storedUser.groupNames.length &&
    user.groupNames.every((name) => storedUser.groupNames.includes(name));
  const fields = SCALAR_FIELDS.filter((field) => user[field] !== storedUser[field]);
  if (!hasSameGroups) fields.push("groupNames");
  return Object.fromEntries(fields.map((field) => [field, storedUser[field]]));
}

/** Returns a function that finds the problem of a row's username, given the rows before it. */
async function createUsernameCheck(database, usernames) {
  const listedUsernames = new Set(usernames);
  const paddedUsernames = new Map(
    (await listZeroPaddedUsernames(database))
      .filter((username) => !listedUsernames.has(username))
      .map((username) => [username.replace(/^0+/, ""), username]),
  );
  const rowNumbersByUsername = new Map();

  return function findUsernameProblem(value, rowNumber, storedUser) {
    if (value === "") return null;
    const details = { field: "username", value };
    const otherRow = rowNumbersByUsername.get(value.toLowerCase());
    if (otherRow) return createProblem("duplicate_username", { ...details, otherRow });
    rowNumbersByUsername.set(value.toLowerCase(), rowNumber);
    if (storedUser) return storedUser.isErased ? createProblem("invalid_value", details) : null;
    // Excel saves "00417" as "417", which would give that person a second account.
    const storedUsername = paddedUsernames.get(value);
    return storedUsername ? createProblem("leading_zeros", { ...details, storedUsername }) : null;
  };
}

async function classifyRows(database, { table, groupIndex, actorId }) {
  const lists = { created: [], updated: [], unchanged: [], problems: [...table.problems] };
  if (table.problems.length > 0) return lists;

  const mapping = table.columns.map(({ field }) => field);
  const usernameIndex = mapping.indexOf("username");
  const usernames = table.rows.map(({ cells }) => normalizeCell(cells[usernameIndex] ?? ""));
  const storedUsers = new Map(
    (await listUsersByUsernames(database, usernames)).map((user) => [user.requestedUsername, user]),
  );
  const findUsernameProblem = await createUsernameCheck(database, usernames);

  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_TICK === 0) await yieldEventLoop();
    const username = usernames[index];
    const storedUser = storedUsers.get(username);
    const { user, problems } = parseRow(row, { mapping, storedUser, groupIndex });
    const usernameProblem = findUsernameProblem(username, row.number, storedUser);
    if (usernameProblem) problems.push(usernameProblem);
    // Losing the console would also lose the new passwords, which are shown once.
    if (storedUser?.id === actorId && user.role && user.role !== "admin") {
      problems.push(createProblem("own_role", { field: "role" }));
    }
    if (groupIndex.newGroups.length > MAX_NEW_GROUPS) {
      const problem = createProblem("too_many_groups", { field: "groups", limit: MAX_NEW_GROUPS });
      return { created: [], updated: [], unchanged: [], problems: [problem] };
    }

    if (problems.length > 0) {
      const rowFields = { username: user.username, displayName: user.displayName };
      lists.problems.push(
        ...problems.map((problem) => ({ ...problem, ...rowFields, row: row.number })),
      );
    } else if (storedUser) {
      const previous = findPreviousValues(user, storedUser);
      const { id, isDeactivated } = storedUser;
      const entry = { row: row.number, id, isDeactivated, ...user };
      if (Object.keys(previous).length > 0) lists.updated.push({ ...entry, previous });
      else lists.unchanged.push(entry);
    } else {
      lists.created.push({ row: row.number, ...user });
    }
  }
  return lists;
}

/**
 * Compares `table`, as `readTable` returns it, with the stored users, and changes nothing. Returns
 * the route's `result` and the `groupIndex` that resolves its group names.
 */
export async function planImport(database, table, actorId) {
  const groupIndex = createGroupIndex(await listAllGroups(database));
  const lists = await classifyRows(database, { table, groupIndex, actorId });
  const { sheetNames, sheet, columns } = table;
  const newGroupNames = groupIndex.newGroups.map(({ name }) => name);
  return { result: { ...lists, newGroupNames, columns, sheetNames, sheet }, groupIndex };
}
