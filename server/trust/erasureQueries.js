/** Tables whose rows describe the account of their `user_id` and hold no content. */
const ACCOUNT_TABLES = [
  "former_identities",
  "group_members",
  "mail_codes",
  "notice_settings",
  "notifications",
  "post_opens",
  "sessions",
];

/** The current and all former pairs of display name and username. */
export function listIdentities(database, userId) {
  return database.queryRows(
    `SELECT display_name, username FROM users WHERE id = $1
     UNION SELECT display_name, username FROM former_identities WHERE user_id = $1`,
    [userId],
  );
}

export async function deleteAccountRows(transaction, { userId, loginNames }) {
  for (const table of ACCOUNT_TABLES) {
    await transaction.queryRows(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
  }
  await transaction.queryRows(
    "DELETE FROM login_failures WHERE username_key IN (SELECT fold_username(unnest($1::text[])))",
    [loginNames],
  );
  await transaction.queryRows(
    "UPDATE channels SET editor_ids = array_remove(editor_ids, $1) WHERE $1 = ANY(editor_ids)",
    [userId],
  );
}

/** The cache is keyed by hash and accepts any text, so only a scan finds `substrings` in it. */
export async function deleteTranslationsContaining(transaction, substrings) {
  await transaction.queryRows(
    `DELETE FROM translations
     WHERE EXISTS (SELECT FROM unnest($1::text[]) part WHERE strpos(text, part) > 0)`,
    [substrings],
  );
}

export async function anonymizeUser(transaction, userId, displayName) {
  await transaction.queryRows(
    `UPDATE users SET erased_at = now(), username = 'erased-' || gen_random_uuid(),
       display_name = $2, role = 'employee', photo_id = NULL, preferred_language = NULL,
       always_translate = false, email = NULL, email_confirmed_at = NULL, password_hash = NULL,
       password_expires_at = NULL, first_signed_in_at = NULL
     WHERE id = $1`,
    [userId, displayName],
  );
}

/** Deletes the user's files that nothing holds, such as profile photos, and returns their keys. */
export function deleteUnheldUploads(transaction, userId) {
  return transaction.queryRows(
    `DELETE FROM media_files file
     WHERE uploaded_by = $1 AND NOT EXISTS (SELECT FROM media_holders WHERE media_id = file.id)
     RETURNING storage_key`,
    [userId],
  );
}
