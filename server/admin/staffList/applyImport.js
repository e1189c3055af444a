import { randomUUID } from "node:crypto";
import { IMPORT_ERRORS } from "../../../common/adminImport.js";
import { ApiError } from "../../../common/errors.js";
import { createGroups } from "../groups.js";
import { omitPasswordHash } from "../temporaryPasswords.js";
import { createUsers, updateUsers } from "../users.js";
import { planImport } from "./planImport.js";

export function requireNoProblems({ problems }) {
  if (problems.length > 0) throw new ApiError(IMPORT_ERRORS.import_has_problems, { problems });
}

/**
 * Applies `table` and returns the route's result. `newUsers` holds the preview's `created` rows
 * with their credentials. The plan is made again, since users may have changed during hashing.
 */
export async function applyImport(context, table, newUsers) {
  const { result, groupIndex } = await planImport(context.transaction, table, context.actorId);
  requireNoProblems(result);
  if (result.created.length === 0 && result.updated.length === 0) return result;

  const newUsersByUsername = new Map(newUsers.map((user) => [user.username, user]));
  const addGroupIds = (user) => ({
    ...user,
    groupIds: user.groupNames.map((name) => groupIndex.findGroup(name).id),
  });
  const updated = result.updated.map(addGroupIds);
  const created = result.created.map((user) => {
    const userWithCredentials = newUsersByUsername.get(user.username);
    if (!userWithCredentials) throw new ApiError(IMPORT_ERRORS.import_outdated);
    return { ...userWithCredentials, ...addGroupIds(user), id: randomUUID() };
  });

  await createGroups(context, groupIndex.newGroups);
  await createUsers(context, created);
  await updateUsers(context, updated);
  await context.recordAction({
    action: "staffImported",
    details: { createdCount: created.length, updatedCount: updated.length },
  });
  return { ...result, created: created.map(omitPasswordHash), updated };
}
