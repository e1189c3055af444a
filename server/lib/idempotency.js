import { randomUUID } from "node:crypto";
import { ApiError, ERRORS } from "../../common/errors.js";
import { UNIQUE_VIOLATION } from "./errors.js";

/** Ids that the database generated, such as that of a document's first version, have no claim. */
function translateKeyConflict(error) {
  const isIdTaken = error.code === UNIQUE_VIOLATION && error.constraint === `${error.table}_pkey`;
  return isIdTaken ? new ApiError(ERRORS.id_taken) : error;
}

/**
 * Runs `create(transaction, id)` in a transaction, unless `userId` has already created the entity
 * of `type` with this `id`, and returns the id. Throws 409 when the id belongs to another user or
 * type. The caller then reads the entity, which gives 404 if it was deleted in between.
 */
export function createOnce(database, { id = randomUUID(), type, userId }, create) {
  return database.runTransaction(async (transaction) => {
    const values = [id, userId, type];
    const newClaim = await transaction.queryRow(
      `INSERT INTO claimed_ids (id, user_id, entity_type) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING id`,
      values,
    );
    if (newClaim) {
      try {
        await create(transaction, id);
      } catch (error) {
        throw translateKeyConflict(error);
      }
      return id;
    }
    const ownClaim = await transaction.queryRow(
      "SELECT id FROM claimed_ids WHERE id = $1 AND user_id = $2 AND entity_type = $3",
      values,
    );
    if (!ownClaim) throw new ApiError(ERRORS.id_taken);
    return id;
  });
}
