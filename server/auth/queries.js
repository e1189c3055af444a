const SELECT_CREDENTIALS = `
  SELECT id, username, password_hash, password_expires_at <= now() AS is_password_expired,
         CASE WHEN email_confirmed_at IS NOT NULL THEN email END AS confirmed_email
  FROM users WHERE deactivated_at IS NULL`;

export function findCredentialsByUsername(database, username) {
  return database.queryRow(`${SELECT_CREDENTIALS} AND username_key = fold_username($1)`, [
    username,
  ]);
}

export function findCredentialsById(database, userId) {
  return database.queryRow(`${SELECT_CREDENTIALS} AND id = $1`, [userId]);
}

/**
 * Locks the user's row and notes the first sign-in. Returns undefined when the password was reset
 * or the user deactivated since `credentials` were read.
 */
export function recordSignIn(transaction, credentials) {
  return transaction.queryRow(
    `UPDATE users SET first_signed_in_at = coalesce(first_signed_in_at, now())
     WHERE id = $1 AND password_hash = $2 AND deactivated_at IS NULL RETURNING id`,
    [credentials.id, credentials.passwordHash],
  );
}

/** Returns undefined when the password was reset since `credentials` were read. */
export function replacePassword(transaction, credentials, passwordHash) {
  return transaction.queryRow(
    `UPDATE users SET password_hash = $3, password_expires_at = NULL
     WHERE id = $1 AND password_hash IS NOT DISTINCT FROM $2 RETURNING id`,
    [credentials.id, credentials.passwordHash, passwordHash],
  );
}

/** Stores `email` as confirmed; null removes the address. */
export async function setConfirmedEmail(transaction, userId, email) {
  await transaction.queryRows(
    `UPDATE users SET email = $2, email_confirmed_at = CASE WHEN $2::text IS NOT NULL THEN now() END
     WHERE id = $1`,
    [userId, email],
  );
}

export async function deleteExpiredAuthRows(database) {
  await database.queryRows(
    "DELETE FROM mail_codes WHERE greatest(expires_at, request_count_resets_at) < now()",
  );
  await database.queryRows(
    "DELETE FROM login_failures WHERE last_failed_at < now() - interval '30 days'",
  );
}
