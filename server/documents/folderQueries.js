import { acquireAdvisoryLock, LOCK_IDS } from "../lib/advisoryLocks.js";

// `group_names` is NULL when the audience includes Everyone, and so restricts nothing.
const FOLDER_COLUMNS = `
  id, parent_id, name, audience_group_ids, deleted_at,
  CASE WHEN (SELECT id FROM groups WHERE is_everyone) <> ALL(audience_group_ids)
    THEN ARRAY(SELECT name FROM groups WHERE id = ANY(audience_group_ids) ORDER BY name)
  END AS group_names`;

/** Serialises changes of the tree, so that concurrent moves cannot form a cycle. */
export async function lockTreeExclusive(transaction) {
  await acquireAdvisoryLock(transaction, LOCK_IDS.folderTree);
}

/** Blocks changes of the tree, so that no document enters a folder that is being deleted. */
export async function lockTreeShared(transaction) {
  await acquireAdvisoryLock(transaction, LOCK_IDS.folderTree, { isShared: true });
}

/** With `isDeleted`, lists the bin without the subfolders that were deleted with their parent. */
export function listFolders(database, userId, { parentId, search, isDeleted, page }) {
  return database.queryRows(
    `SELECT ${FOLDER_COLUMNS}, sort_name AS sort_key FROM visible_folders($1) folder
     WHERE ($2::uuid IS NULL OR parent_id = $2)
       AND ($3 = '' OR contains_words(fold_text(name), $3))
       AND (deleted_at IS NOT NULL) = $4
       AND NOT EXISTS (SELECT FROM folders parent
                       WHERE parent.id = folder.parent_id AND parent.deleted_at = folder.deleted_at)
       AND ($5::text IS NULL OR (sort_name, id) > ($5, $6))
     ORDER BY sort_name, id LIMIT $7`,
    [userId, parentId, search, isDeleted, ...page.after, page.fetchCount],
  );
}

export async function listShallowestFolderIds(database, userId, limit) {
  const folders = await database.queryRows(
    `SELECT id FROM visible_folders($1) WHERE deleted_at IS NULL
     ORDER BY cardinality(path_ids), sort_name, id LIMIT $2`,
    [userId, limit],
  );
  return folders.map((folder) => folder.id);
}

export function findFolder(database, userId, folderId, { includesBin = false } = {}) {
  return database.queryRow(
    `SELECT ${FOLDER_COLUMNS}, path_ids FROM visible_folders($1)
     WHERE id = $2 AND ($3 OR deleted_at IS NULL)`,
    [userId, folderId, includesBin],
  );
}

/** Skips the visibility check, because an editor's change can remove them from the audience. */
export function findChangedFolder(transaction, folderId) {
  return transaction.queryRow(`SELECT ${FOLDER_COLUMNS}, path_ids FROM folders WHERE id = $1`, [
    folderId,
  ]);
}

export async function isFolderReadable(database, userId, folderId) {
  const row = await database.queryRow("SELECT id FROM readable_folders($1) WHERE id = $2", [
    userId,
    folderId,
  ]);
  return Boolean(row);
}

export async function countFolders(database) {
  return (await database.queryRow("SELECT count(*) FROM folders WHERE deleted_at IS NULL")).count;
}

export async function insertFolder(transaction, { id, parent, name, audienceGroupIds, userId }) {
  await transaction.queryRows(
    `INSERT INTO folders (id, parent_id, path_ids, name, audience_group_ids, created_by)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, parent.id, [...parent.pathIds, id], name, audienceGroupIds, userId],
  );
}

export async function updateFolder(transaction, folderId, { name, audienceGroupIds }) {
  await transaction.queryRows(
    "UPDATE folders SET name = $2, audience_group_ids = $3 WHERE id = $1",
    [folderId, name, audienceGroupIds],
  );
}

export async function updateFolderParent(transaction, folderId, parent) {
  await transaction.queryRows(
    `UPDATE folders SET
       parent_id = CASE WHEN id = $1 THEN $2::uuid ELSE parent_id END,
       path_ids = $3::uuid[] || path_ids[array_position(path_ids, $1):]
     WHERE $1 = ANY(path_ids)`,
    [folderId, parent.id, parent.pathIds],
  );
}

/** The number of levels from `folderId` down, including subfolders that could be restored. */
export async function measureSubtreeHeight(database, folderId) {
  const { height } = await database.queryRow(
    `SELECT max(cardinality(path_ids) - array_position(path_ids, $1) + 1) AS height
     FROM folders WHERE $1 = ANY(path_ids)`,
    [folderId],
  );
  return height;
}

export async function hasUnreadableSubfolder(database, userId, folderId) {
  const row = await database.queryRow(
    `SELECT id FROM folders WHERE $2 = ANY(path_ids) AND deleted_at IS NULL
     EXCEPT SELECT id FROM readable_folders($1) WHERE $2 = ANY(path_ids)`,
    [userId, folderId],
  );
  return Boolean(row);
}

/** Counts the active users who could read a folder at `newPathIds` but not at `oldPathIds`. */
export async function countNewReaders(database, { oldPathIds, newPathIds }) {
  const { count } = await database.queryRow(
    `WITH folder_grants AS (
       SELECT user_id, folders.id AS folder_id
       FROM folders JOIN group_members ON group_id = ANY(audience_group_ids)
       WHERE folders.id = ANY($1::uuid[] || $2::uuid[])
       UNION ALL
       SELECT created_by, id FROM folders WHERE id = ANY($1::uuid[] || $2::uuid[]))
     SELECT count(*) FROM users
     WHERE deactivated_at IS NULL
       AND id IN (SELECT user_id FROM folder_grants GROUP BY user_id
                  HAVING array_agg(folder_id) @> $2 AND NOT array_agg(folder_id) @> $1)`,
    [oldPathIds, newPathIds],
  );
  return count;
}

/** Socket recipients that include each reader of `folderId`: those of its top-level folder. */
export function findFolderRecipients(database, folderId) {
  return database.queryRow(
    `SELECT root.audience_group_ids AS group_ids, ARRAY[root.created_by] AS user_ids
     FROM folders folder JOIN folders root ON root.id = folder.path_ids[1] WHERE folder.id = $1`,
    [folderId],
  );
}
