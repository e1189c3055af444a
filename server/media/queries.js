export function insertMediaFile(transaction, file) {
  return transaction.queryRows(
    `INSERT INTO media_files (id, name, mime_type, size_bytes, storage_key, uploaded_by,
                              width, height, duration_seconds, has_thumbnail)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      file.id,
      file.name,
      file.mimeType,
      file.sizeBytes,
      file.storageKey,
      file.uploadedBy,
      file.width,
      file.height,
      file.durationSeconds,
      file.hasThumbnail ?? false,
    ],
  );
}

export function findUploadedFile(database, userId, mediaId) {
  return database.queryRow(
    `SELECT id, name, mime_type, size_bytes, storage_key, uploaded_by,
            width, height, duration_seconds, has_thumbnail
     FROM media_files WHERE uploaded_by = $1 AND id = $2`,
    [userId, mediaId],
  );
}

export async function sumBytesOfLastDay(database, userId) {
  const { totalBytes } = await database.queryRow(
    `SELECT coalesce(sum(size_bytes), 0) AS total_bytes FROM media_files
     WHERE uploaded_by = $1 AND created_at > now() - interval '24 hours'`,
    [userId],
  );
  return totalBytes;
}

export function findVisibleFile(database, viewerId, mediaId) {
  return database.queryRow(
    `SELECT id, name, mime_type, storage_key, has_thumbnail
     FROM visible_media_files($1) WHERE id = $2`,
    [viewerId, mediaId],
  );
}

/**
 * Deletes up to `limit` rows without a holder for `retentionDays`, and returns their keys. The id of
 * a file that was never attached becomes free, because an outbox may still have to upload it again.
 */
export function deleteUnheldFiles(transaction, { retentionDays, limit }) {
  return transaction.queryRows(
    `WITH deleted AS (
       DELETE FROM media_files WHERE id = ANY(ARRAY(
         SELECT id FROM media_files file
         WHERE released_at < now() - make_interval(days => $1)
           AND NOT EXISTS (SELECT FROM media_holders WHERE media_id = file.id)
         LIMIT $2 FOR UPDATE SKIP LOCKED))
       RETURNING id, storage_key, was_attached),
     unclaimed AS (
       DELETE FROM claimed_ids WHERE id IN (SELECT id FROM deleted WHERE NOT was_attached))
     SELECT storage_key FROM deleted`,
    [retentionDays, limit],
  );
}
