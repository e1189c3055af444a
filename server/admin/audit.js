const MAX_LISTED_USERS = 3;

/**
 * Adds an admin's action to the audit log, as part of `transaction`.
 *
 * `action`, such as "channelCreated", needs an `auditActions.<action>` locale entry. `target` is a
 * `{ type, id, name? }`, and `userIds` lists the users whom the action concerns. Neither
 * `target.name` nor `details` may hold a person's name or content: the log outlives erasure.
 */
export async function recordAuditEntry(
  transaction,
  { actorId, action, target, userIds = [], details = {} },
) {
  await transaction.queryRows(
    `INSERT INTO audit_entries (actor_id, action, target_type, target_id, target_name, user_ids, details)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [actorId, action, target?.type, target?.id, target?.name, userIds, details],
  );
}

/** Lists entries newest first; with `userId`, only those that concern that user. */
export function listAuditEntries(database, { userId, page }) {
  return database.queryRows(
    `SELECT entry.id, seq, action, details, entry.created_at, person_json(actor) AS actor,
            CASE WHEN target_type IS NOT NULL THEN
              json_build_object('type', target_type, 'id', target_id, 'name', target_name)
            END AS target,
            cardinality(user_ids) AS user_count,
            ARRAY(SELECT person_json(users) FROM users WHERE id = ANY(user_ids[:$4])
                  ORDER BY search_name) AS users
     FROM audit_entries entry JOIN users actor ON actor.id = entry.actor_id
     WHERE ($1::uuid IS NULL OR user_ids @> ARRAY[$1::uuid]) AND ($2::bigint IS NULL OR seq < $2)
     ORDER BY seq DESC LIMIT $3`,
    [userId, ...page.after, page.fetchCount, MAX_LISTED_USERS],
  );
}
