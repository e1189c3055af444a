import { ADMIN_ERRORS } from "../../common/admin.js";
import { ApiError } from "../../common/errors.js";
import { createFieldError } from "../../common/validation.js";
import { endUserSessions } from "../auth/sessions.js";
import { requireGroups } from "../lib/access.js";
import { setUserGroups } from "./memberships.js";
import { createConflictError } from "./staffChange.js";
import {
  deleteLoginFailures,
  hasActiveAdmin,
  insertUsers,
  listUsersByIds,
  listUsersByUsernames,
  updateUserRows,
} from "./userQueries.js";

const PROFILE_FIELDS = ["username", "displayName", "preferredLanguage", "email"];
const EDITABLE_FIELDS = [...PROFILE_FIELDS, "role", "status"];

const getIds = (users) => users.map(({ id }) => id);

/** Throws a 400 for the field at `path` unless each of `userIds` exists and is not erased. */
export async function requireUsers(transaction, userIds, path) {
  const users = await listUsersByIds(transaction, userIds);
  if (users.length !== userIds.length) throw createFieldError(path);
}

/** Throws unless `username` is unused by other users and `groupIds` exist; both are optional. */
export async function requireValidUser(transaction, { id, username, groupIds }) {
  if (groupIds) await requireGroups(transaction, groupIds, "groupIds");
  if (username === undefined) return;
  const [owner] = await listUsersByUsernames(transaction, [username]);
  if (owner && owner.id !== id) throw createConflictError(ADMIN_ERRORS.username_taken, "username");
}

/** Records one entry for all of `userActions` that share an `action` and `details`. */
async function recordUserActions(context, userActions) {
  const entriesByKey = new Map();
  for (const { userId, ...entry } of userActions) {
    const key = JSON.stringify(entry);
    if (!entriesByKey.has(key)) entriesByKey.set(key, { ...entry, userIds: [] });
    entriesByKey.get(key).userIds.push(userId);
  }
  for (const entry of entriesByKey.values()) await context.recordAction(entry);
}

function getStatusAction(previousStatus, status) {
  if (status === "deactivated") return "usersDeactivated";
  return previousStatus === "locked" ? "usersUnlocked" : "usersReactivated";
}

function listUserActions(storedUser, difference) {
  const { id: userId, role, status } = difference;
  const fields = PROFILE_FIELDS.filter((field) => field in difference);
  return [
    fields.length > 0 && { userId, action: "usersUpdated", details: { fields } },
    role && { userId, action: "roleChanged", details: { role } },
    status && { userId, action: getStatusAction(storedUser.status, status) },
  ].filter(Boolean);
}

/** Returns the `id` and the fields of `changes` that differ from `storedUser`, or null if none do. */
function findDifference(storedUser, changes) {
  const entries = EDITABLE_FIELDS.filter(
    (field) => changes[field] !== undefined && changes[field] !== storedUser[field],
  ).map((field) => [field, changes[field]]);
  return entries.length > 0 ? { id: storedUser.id, ...Object.fromEntries(entries) } : null;
}

/** Creates validated `users`, each with an `id`, a `passwordHash` and a `passwordExpiresAt`. */
export async function createUsers(context, users) {
  const newUsers = users.map((user) => ({ role: "employee", groupIds: [], ...user }));
  await insertUsers(context.transaction, newUsers);
  // Unknown usernames lock too, so someone who tried too early may already be locked out.
  await deleteLoginFailures(context.transaction, getIds(newUsers));
  await recordUserActions(
    context,
    newUsers.map(({ id, role }) => ({ userId: id, action: "usersCreated", details: { role } })),
  );
  await setUserGroups(context, newUsers);
}

/**
 * Applies validated `changes`, each the `id` of an existing user and any fields of
 * `userChangesSchema`. Throws 409 when no active admin would remain.
 */
export async function updateUsers(context, changes) {
  const { transaction, realtime } = context;
  const getIdsWithStatus = (status) => getIds(changes.filter((user) => user.status === status));
  const storedUsers = await listUsersByIds(transaction, getIds(changes));
  const storedUsersById = new Map(storedUsers.map((user) => [user.id, user]));
  const differences = changes
    .map((user) => findDifference(storedUsersById.get(user.id), user))
    .filter(Boolean);

  await updateUserRows(transaction, differences);
  if (!(await hasActiveAdmin(transaction))) throw new ApiError(ADMIN_ERRORS.last_admin);
  await deleteLoginFailures(transaction, getIdsWithStatus("active"));
  await endUserSessions(transaction, realtime, { userIds: getIdsWithStatus("deactivated") });
  await recordUserActions(
    context,
    differences.flatMap((user) => listUserActions(storedUsersById.get(user.id), user)),
  );
  await setUserGroups(
    context,
    changes.filter((user) => user.groupIds),
  );
  transaction.afterCommit(() => realtime.emitChange({ userIds: getIds(differences) }, []));
}
