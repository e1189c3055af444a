import { BIN_RETENTION_DAYS } from "../../common/documents.js";
import { releaseHeldMedia } from "../media/holders.js";

export async function moveDocumentToBin(transaction, documentId) {
  await transaction.queryRows("UPDATE documents SET deleted_at = now() WHERE id = $1", [
    documentId,
  ]);
}

export async function moveFolderToBin(transaction, folderId) {
  await transaction.queryRows(
    `WITH deleted_folders AS (
       UPDATE folders SET deleted_at = now()
       WHERE $1 = ANY(path_ids) AND deleted_at IS NULL RETURNING id)
     UPDATE documents SET deleted_at = now()
     WHERE folder_id IN (SELECT id FROM deleted_folders) AND deleted_at IS NULL`,
    [folderId],
  );
}

/** Restores `folderId` and its ancestors without their content. */
async function restorePath(transaction, folderId) {
  await transaction.queryRows(
    `UPDATE folders SET deleted_at = NULL
     WHERE deleted_at IS NOT NULL AND id IN (SELECT unnest(path_ids) FROM folders WHERE id = $1)`,
    [folderId],
  );
}

export async function restoreDocument(transaction, document) {
  await transaction.queryRows("UPDATE documents SET deleted_at = NULL WHERE id = $1", [
    document.id,
  ]);
  await restorePath(transaction, document.folderId);
}

/** Restores `folder` and what was deleted with it. Items deleted earlier stay in the bin. */
export async function restoreFolder(transaction, folder) {
  await transaction.queryRows(
    `WITH restored_folders AS (
       UPDATE folders SET deleted_at = NULL
       WHERE $1 = ANY(path_ids) AND deleted_at = $2 RETURNING id)
     UPDATE documents SET deleted_at = NULL
     WHERE folder_id IN (SELECT id FROM restored_folders) AND deleted_at = $2`,
    [folder.id, folder.deletedAt],
  );
  await restorePath(transaction, folder.id);
}

/** Deletes the documents with all versions, and releases their files. */
export async function purgeDocuments(transaction, documentIds) {
  await transaction.queryRows("DELETE FROM documents WHERE id = ANY($1)", [documentIds]);
  await releaseHeldMedia(transaction, { type: "document", ids: documentIds });
}

export async function purgeExpiredItems(transaction) {
  const expiredDocuments = await transaction.queryRows(
    "SELECT id FROM documents WHERE deleted_at < now() - make_interval(days => $1)",
    [BIN_RETENTION_DAYS],
  );
  await purgeDocuments(
    transaction,
    expiredDocuments.map((document) => document.id),
  );
  // Nothing is deleted later than its folder, so an expired folder has no content left.
  await transaction.queryRows(
    "DELETE FROM folders WHERE deleted_at < now() - make_interval(days => $1)",
    [BIN_RETENTION_DAYS],
  );
}
