import { ApiError, ERRORS } from "../../common/errors.js";
import { acquireAdvisoryLock, LOCK_IDS } from "../lib/advisoryLocks.js";
import { createOnce } from "../lib/idempotency.js";
import { recordAuditEntry } from "./audit.js";

/**
 * Serialises changes to users and groups, so that checks such as "one admin remains" hold under
 * concurrent requests. Returns the context that the functions of this area take:
 * `{ transaction, realtime, actorId, recordAction(entry) }`.
 */
async function beginStaffChange(transaction, realtime, actorId) {
  await acquireAdvisoryLock(transaction, LOCK_IDS.staff);
  // The actor may have lost the role while the request hashed passwords or waited for the lock.
  const actor = await transaction.queryRow(
    "SELECT FROM users WHERE id = $1 AND role = 'admin' AND deactivated_at IS NULL",
    [actorId],
  );
  if (!actor) throw new ApiError(ERRORS.forbidden);
  const recordAction = (entry) => recordAuditEntry(transaction, { actorId, ...entry });
  return { transaction, realtime, actorId, recordAction };
}

/** Runs `work(context)` in a new transaction; see `beginStaffChange`. */
export function runStaffChange({ database, realtime }, actorId, work) {
  return database.runTransaction(async (transaction) =>
    work(await beginStaffChange(transaction, realtime, actorId)),
  );
}

/** Like `createOnce`, for a user or group: runs `create(context, id)` and returns the id. */
export function createStaffEntityOnce({ database, realtime }, claim, create) {
  return createOnce(database, claim, async (transaction, id) => {
    const context = await beginStaffChange(transaction, realtime, claim.userId);
    // Ids that the server generated, as for an import, are not in claimed_ids.
    const existingEntity = await transaction.queryRow(
      "SELECT id FROM users WHERE id = $1 UNION ALL SELECT id FROM groups WHERE id = $1",
      [id],
    );
    if (existingEntity) throw new ApiError(ERRORS.id_taken);
    await create(context, id);
  });
}

/** The 409 error for a `definition` that concerns the field at `path`. */
export function createConflictError(definition, path) {
  const { code, message } = definition;
  return new ApiError(definition, { fields: { [path]: { code, message } } });
}
