export function listResources(database, search, page) {
  return database.queryRows(
    `SELECT id, name, capacity, search_name FROM resources
     WHERE removed_at IS NULL AND ($1 = '' OR name_matches(search_name, $1))
       AND ($2::text IS NULL OR (search_name, id) > ($2, $3))
     ORDER BY search_name, id LIMIT $4`,
    [search, ...page.after, page.fetchCount],
  );
}

export function findResource(database, resourceId) {
  return database.queryRow(
    "SELECT id, name, capacity FROM resources WHERE id = $1 AND removed_at IS NULL",
    [resourceId],
  );
}

/**
 * Serialises the writes to one resource's bookings. The exclusion constraint alone can deadlock
 * simultaneous requests so that none succeeds.
 */
export function lockResource(transaction, resourceId) {
  return transaction.queryRow(
    "SELECT id, name FROM resources WHERE id = $1 AND removed_at IS NULL FOR NO KEY UPDATE",
    [resourceId],
  );
}

export async function insertResource(transaction, { id, name, capacity }) {
  await transaction.queryRows("INSERT INTO resources (id, name, capacity) VALUES ($1, $2, $3)", [
    id,
    name,
    capacity,
  ]);
}

/** Updates the fields that `changes` has; `capacity` may be set to null. */
export function updateResource(transaction, resourceId, { name, capacity }) {
  return transaction.queryRow(
    `UPDATE resources
     SET name = coalesce($2, name), capacity = CASE WHEN $3 THEN $4::integer ELSE capacity END
     WHERE id = $1 AND removed_at IS NULL RETURNING id, name, capacity`,
    [resourceId, name, capacity !== undefined, capacity],
  );
}

export function markResourceRemoved(transaction, resourceId) {
  return transaction.queryRow(
    "UPDATE resources SET removed_at = now() WHERE id = $1 AND removed_at IS NULL RETURNING id, name",
    [resourceId],
  );
}
