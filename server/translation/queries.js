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

/** Stores `entries`, each `{ sourceHash, sourceText, text }` with a distinct `sourceHash`. */
export async function saveTranslations(database, entries, targetLanguage) {
  await database.queryRows(
    `INSERT INTO translations (source_hash, text_hash, text, target_language, expires_at)
     SELECT entry.*, $4, now() + make_interval(days => $5)
     FROM unnest($1::text[], $2::text[], $3::text[]) entry (source_hash, text_hash, text)
     ORDER BY source_hash
     ON CONFLICT (source_hash, target_language)
       DO UPDATE SET text = excluded.text, expires_at = excluded.expires_at`,
    [
      entries.map((entry) => entry.sourceHash),
      entries.map((entry) => hashText(entry.sourceText)),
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
