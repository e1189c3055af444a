import { createHash } from "node:crypto";

const RETENTION_DAYS = 30;

export const hashText = (text) => createHash("sha256").update(text).digest("base64url");

/** Returns a Map from source hash to translated text, for the entries that have not expired. */
export async function findTranslations(database, sourceHashes, targetLanguage) {
  const rows = await database.queryRows(
    `SELECT source_hash, text FROM translations
     WHERE source_hash = ANY($1) AND target_language = $2 AND expires_at > now()`,
    [sourceHashes, targetLanguage],
  );
  return new Map(rows.map((row) => [row.sourceHash, row.text]));
}

/**
 * Inserts an empty, expired row for each of `entries`, a `{ sourceHash, sourceText }`. A text that is
 * deleted while it is being translated takes this row with it, so its translation is never saved.
 */
export async function reserveTranslations(database, entries, targetLanguage) {
  await database.queryRows(
    `INSERT INTO translations (source_hash, text_hash, target_language, text, expires_at)
     SELECT entry.*, $3, '', '-infinity' FROM unnest($1::text[], $2::text[]) entry (source_hash, text_hash)
     ORDER BY source_hash ON CONFLICT DO NOTHING`,
    [
      entries.map((entry) => entry.sourceHash),
      entries.map((entry) => hashText(entry.sourceText)),
      targetLanguage,
    ],
  );
}

/** Fills the reserved rows of `entries`, each `{ sourceHash, text }`. */
export async function saveTranslations(database, entries, targetLanguage) {
  // A locked row is being deleted, or filled by another request.
  await database.queryRows(
    `UPDATE translations SET text = entry.text, expires_at = now() + make_interval(days => $4)
     FROM unnest($1::text[], $2::text[]) entry (source_hash, text)
     JOIN (SELECT source_hash FROM translations WHERE source_hash = ANY($1) AND target_language = $3
           FOR UPDATE SKIP LOCKED) reserved USING (source_hash)
     WHERE translations.source_hash = entry.source_hash AND target_language = $3`,
    [
      entries.map((entry) => entry.sourceHash),
      entries.map((entry) => entry.text),
      targetLanguage,
      RETENTION_DAYS,
    ],
  );
}

/**
 * Deletes every cached translation of `texts`: the stored plain or HTML strings of something that
 * is being edited, withdrawn or deleted. Empty and null elements are skipped.
 */
export async function deleteTranslations(transaction, texts) {
  await transaction.queryRows("DELETE FROM translations WHERE text_hash = ANY($1)", [
    texts.filter(Boolean).map(hashText),
  ]);
}

export async function deleteExpiredTranslations(database) {
  await database.queryRows("DELETE FROM translations WHERE expires_at <= now()");
}

export function findPublishedPost(database, postId) {
  return database.queryRow(
    `SELECT title, teaser, body_html, language, channels.audience_group_ids
     FROM posts JOIN channels ON channels.id = posts.channel_id
     WHERE posts.id = $1 AND is_post_published(state, publish_at)`,
    [postId],
  );
}

/** The base languages of the active users in `groupIds`, the most common first. */
export async function listAudienceLanguages(database, groupIds) {
  const rows = await database.queryRows(
    `SELECT lower(split_part(coalesce(preferred_language, default_language), '-', 1)) AS language
     FROM users JOIN companies ON companies.id = users.company_id
     WHERE deactivated_at IS NULL
       AND users.id IN (SELECT user_id FROM group_members WHERE group_id = ANY($1))
     GROUP BY 1 ORDER BY count(*) DESC, 1`,
    [groupIds],
  );
  return rows.map((row) => row.language);
}
