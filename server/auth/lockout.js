import { AUTH_ERRORS } from "../../common/auth.js";
import { ApiError } from "../../common/errors.js";

export const MAX_SIGN_IN_FAILURES = 5;
const LOCK_MINUTES = 15;

const lastAttemptByUsername = new Map();

/** Counts the attempt as a failure up front, so that concurrent attempts on any process all count. */
function recordAttempt(database, username) {
  return database.queryRow(
    `INSERT INTO login_failures AS failures (username_key, failure_count)
     VALUES (fold_username($1), 1)
     ON CONFLICT (username_key) DO UPDATE SET
       failure_count = CASE WHEN failures.locked_until <= now() THEN 1
                            ELSE least(failures.failure_count + 1, $2::int + 1) END,
       locked_until = CASE WHEN failures.locked_until > now() THEN failures.locked_until
                           WHEN failures.failure_count + 1 = $2::int
                             THEN now() + make_interval(mins => $3) END,
       last_failed_at = now()
     RETURNING failure_count, locked_until`,
    [username, MAX_SIGN_IN_FAILURES, LOCK_MINUTES],
  );
}

export async function clearLoginFailures(database, username) {
  await database.queryRows("DELETE FROM login_failures WHERE username_key = fold_username($1)", [
    username,
  ]);
}

async function runAttempt(database, username, verify) {
  const { failureCount, lockedUntil } = await recordAttempt(database, username);
  if (failureCount > MAX_SIGN_IN_FAILURES)
    throw new ApiError(AUTH_ERRORS.account_locked, { lockedUntil });
  const result = await verify();
  if (result) await clearLoginFailures(database, username);
  return result;
}

/**
 * Returns the result of `verify()`, and counts a falsy one as a failed attempt for `username`.
 * Throws 423 while the username is locked. Attempts for one username run in turn, so that several
 * correct ones in flight do not add up to a lock.
 */
export async function verifyWithLockout(database, username, verify) {
  const key = username.toLowerCase();
  const startAttempt = () => runAttempt(database, username, verify);
  const attempt = (lastAttemptByUsername.get(key) ?? Promise.resolve()).then(
    startAttempt,
    startAttempt,
  );
  lastAttemptByUsername.set(key, attempt);
  try {
    return await attempt;
  } finally {
    if (lastAttemptByUsername.get(key) === attempt) lastAttemptByUsername.delete(key);
  }
}
