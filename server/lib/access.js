import { ApiError, ERRORS } from "../../common/errors.js";
import { hasRole, PEOPLE_ERRORS } from "../../common/people.js";
import { createFieldError } from "../../common/validation.js";
import { requireFound } from "./errors.js";

/** Middleware that answers 403 unless the user has at least `minimumRole`. */
export function requireRole(minimumRole) {
  return (request, response, next) => {
    if (!hasRole(request.user, minimumRole)) throw new ApiError(ERRORS.forbidden);
    next();
  };
}

/** Throws 404 unless `userId` can see `entity`, a `{ type, id }`. */
export async function requireVisible(database, userId, entity) {
  requireFound(
    await database.queryRow("SELECT WHERE can_see($1, $2, $3)", [userId, entity.type, entity.id]),
  );
}

/** Throws 400 unless each of `userIds` is an active user who can see `entity`. */
export async function requireMentionable(database, userIds, entity) {
  if (userIds.length === 0) return;
  const { count } = await database.queryRow(
    `SELECT count(*) FROM users
     WHERE id = ANY($1) AND deactivated_at IS NULL AND can_see(id, $2, $3)`,
    [userIds, entity.type, entity.id],
  );
  if (count !== userIds.length) throw new ApiError(PEOPLE_ERRORS.mention_not_allowed);
}

/** Throws a 400 for the field at `path` unless each of `groupIds` exists. */
export async function requireGroups(database, groupIds, path = "audienceGroupIds") {
  const { count } = await database.queryRow("SELECT count(*) FROM groups WHERE id = ANY($1)", [
    groupIds,
  ]);
  if (count !== groupIds.length) throw createFieldError(path);
}

export async function findEveryoneGroupId(database) {
  return (await database.queryRow("SELECT id FROM groups WHERE is_everyone")).id;
}
