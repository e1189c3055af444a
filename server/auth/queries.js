import { SESSION_IDLE_DAYS } from "./sessions.js";

const SELECT_CREDENTIALS = `
  SELECT id, username, password_hash, password_expires_at <= now() AS is_password_expired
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

export async function deleteExpiredAuthRows(database) {
  await database.queryRows(
    "DELETE FROM sessions WHERE last_used_at < now() - make_interval(days => $1)",
    [SESSION_IDLE_DAYS],
  );
  await database.queryRows(
    "DELETE FROM login_failures WHERE last_failed_at < now() - interval '30 days'",
  );
}
