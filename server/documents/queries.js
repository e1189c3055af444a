const DOCUMENT_COLUMNS = `
  id, folder_id, media_id, title, kind, version, updated_at, deleted_at,
  (SELECT media_json(file) FROM media_files file WHERE file.id = media_id) AS file`;

const VERSION_COLUMNS = `
  id, document_id, version, media_id, created_at,
  (SELECT media_json(file) FROM media_files file WHERE file.id = media_id) AS file,
  (SELECT person_json(users) FROM users WHERE users.id = created_by) AS author`;

function buildListStatement({ sortColumn, sortType, isDescending, isDeleted }) {
  const [direction, comparison] = isDescending ? ["DESC", "<"] : ["ASC", ">"];
  return `
    SELECT ${DOCUMENT_COLUMNS}, ${sortColumn} AS sort_key FROM visible_documents($1)
    WHERE deleted_at IS ${isDeleted ? "NOT NULL" : "NULL"}
      AND ($2::uuid IS NULL OR folder_id = $2)
      AND ($3::text IS NULL OR kind = $3)
      AND ($4 = '' OR contains_words(search_title, $4))
      AND ($5::${sortType} IS NULL OR (${sortColumn}, id) ${comparison} ($5, $6))
    ORDER BY ${sortColumn} ${direction}, id ${direction} LIMIT $7`;
}

const LIST_STATEMENTS = {
  title: buildListStatement({ sortColumn: "sort_title", sortType: "text" }),
  updated: buildListStatement({
    sortColumn: "updated_at",
    sortType: "timestamptz",
    isDescending: true,
  }),
  deleted: buildListStatement({
    sortColumn: "deleted_at",
    sortType: "timestamptz",
    isDescending: true,
    isDeleted: true,
  }),
};

/** `order` is "title", "updated", or "deleted" for the bin. */
export function listDocuments(database, userId, { order, folderId, kind, search, page }) {
  const values = [userId, folderId, kind, search, ...page.after, page.fetchCount];
  return database.queryRows(LIST_STATEMENTS[order], values);
}

/** The first `folderLimit` documents of each folder by title, in the order of `folderIds`. */
export function listFirstDocuments(database, userId, { folderIds, folderLimit, totalLimit }) {
  return database.queryRows(
    `SELECT document.* FROM unnest($2::uuid[]) WITH ORDINALITY folder (id, position), LATERAL (
       SELECT ${DOCUMENT_COLUMNS}, sort_title AS sort_key FROM visible_documents($1)
       WHERE folder_id = folder.id AND deleted_at IS NULL
       ORDER BY sort_title, id LIMIT $3) document
     ORDER BY position, sort_key, document.id LIMIT $4`,
    [userId, folderIds, folderLimit, totalLimit],
  );
}

export function findDocument(database, userId, documentId, { includesBin = false } = {}) {
  return database.queryRow(
    `SELECT ${DOCUMENT_COLUMNS} FROM visible_documents($1)
     WHERE id = $2 AND ($3 OR deleted_at IS NULL)`,
    [userId, documentId, includesBin],
  );
}

export async function lockDocument(transaction, documentId) {
  await transaction.queryRow("SELECT FROM documents WHERE id = $1 FOR UPDATE", [documentId]);
}

export async function insertDocument(transaction, { id, folderId, mediaId, kind, title, userId }) {
  await transaction.queryRows(
    `WITH document AS (
       INSERT INTO documents (id, folder_id, media_id, kind, title, created_by)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING *)
     INSERT INTO document_versions (id, document_id, version, media_id, created_by)
     SELECT gen_random_uuid(), id, version, media_id, created_by FROM document`,
    [id, folderId, mediaId, kind, title, userId],
  );
}

export async function updateDocument(transaction, documentId, { title, folderId }) {
  await transaction.queryRows(
    `UPDATE documents SET title = coalesce($2, title), folder_id = coalesce($3, folder_id),
       updated_at = CASE WHEN title <> $2 THEN now() ELSE updated_at END
     WHERE id = $1`,
    [documentId, title, folderId],
  );
}

/** Adds a version and makes it the current one. */
export async function insertVersion(transaction, { id, documentId, mediaId, kind, title, userId }) {
  await transaction.queryRows(
    `WITH document AS (
       UPDATE documents
       SET media_id = $3, kind = $4, title = $5, version = version + 1, updated_at = now()
       WHERE id = $2 RETURNING version)
     INSERT INTO document_versions (id, document_id, version, media_id, created_by)
     SELECT $1, $2, version, $3, $6 FROM document`,
    [id, documentId, mediaId, kind, title, userId],
  );
}

export function listVersions(database, documentId, page) {
  return database.queryRows(
    `SELECT ${VERSION_COLUMNS} FROM document_versions
     WHERE document_id = $1 AND ($2::integer IS NULL OR version < $2)
     ORDER BY version DESC LIMIT $3`,
    [documentId, ...page.after, page.fetchCount],
  );
}

export function findVersion(database, documentId, versionId) {
  return database.queryRow(
    `SELECT ${VERSION_COLUMNS} FROM document_versions WHERE document_id = $1 AND id = $2`,
    [documentId, versionId],
  );
}

export async function listVersionMediaIds(database, documentId) {
  const versions = await database.queryRows(
    "SELECT media_id FROM document_versions WHERE document_id = $1",
    [documentId],
  );
  return versions.map((version) => version.mediaId);
}

export async function deleteVersionRow(transaction, versionId) {
  await transaction.queryRows("DELETE FROM document_versions WHERE id = $1", [versionId]);
}
