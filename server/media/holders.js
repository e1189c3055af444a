import { isImage } from "../../common/media.js";
import { createFieldError } from "../../common/validation.js";

/**
 * Makes `mediaIds` the complete set of files held by `holder`, a `{ type, id }` that `can_see`
 * knows, and returns their rows. Throws a 400 for the field at `path` when `userId` adds a file
 * that they cannot read.
 */
export async function setHeldMedia(
  transaction,
  { holder, mediaIds, userId, path = "attachmentIds" },
) {
  const uniqueIds = [...new Set(mediaIds)];
  const values = [holder.type, holder.id, uniqueIds];
  const files = await transaction.queryRows(
    `UPDATE media_files SET was_attached = true
     WHERE id = ANY($3)
       AND (id IN (SELECT media_id FROM media_holders WHERE holder_type = $1 AND holder_id = $2)
            OR id IN (SELECT id FROM visible_media_files($4) WHERE id = ANY($3)))
     RETURNING id, name, mime_type, size_bytes, duration_seconds`,
    [...values, userId],
  );
  if (files.length !== uniqueIds.length) {
    throw createFieldError(path, { code: "file_unavailable", message: "A file is not available" });
  }
  await transaction.queryRows(
    `INSERT INTO media_holders (holder_type, holder_id, media_id)
     SELECT $1, $2, unnest($3::uuid[]) ON CONFLICT DO NOTHING`,
    values,
  );
  await releaseHeldMedia(transaction, { type: holder.type, ids: [holder.id], keptIds: uniqueIds });
  return files;
}

/** Releases the files held by the entities of `type` with `ids`, except the files in `keptIds`. */
export async function releaseHeldMedia(transaction, { type, ids, keptIds = [] }) {
  await transaction.queryRows(
    `WITH released AS (
       DELETE FROM media_holders
       WHERE holder_type = $1 AND holder_id = ANY($2) AND media_id <> ALL($3) RETURNING media_id)
     UPDATE media_files SET released_at = now() WHERE id IN (SELECT media_id FROM released)`,
    [type, ids, keptIds],
  );
}

/** Like `setHeldMedia`, for a holder of one optional image, such as a profile photo. */
export async function setHeldImage(transaction, { holder, mediaId, userId, path }) {
  const mediaIds = mediaId ? [mediaId] : [];
  requireImages(await setHeldMedia(transaction, { holder, mediaIds, userId, path }), path);
}

/** Throws a 400 for the field at `path` unless each of `files` is an image. */
export function requireImages(files, path) {
  if (files.every(isImage)) return;
  throw createFieldError(path, { code: "image_required", message: "Choose a picture" });
}
