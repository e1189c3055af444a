import { hash, randomBytes } from "node:crypto";

export const SESSION_IDLE_DAYS = 90;
const MAX_USER_AGENT_LENGTH = 300;

const hashToken = (token) => hash("sha256", token, "buffer");

/** Stores a new session and returns its token, which exists only as a hash afterwards. */
export async function createSession(database, { userId, keepSignedIn, userAgent = "" }) {
  const token = randomBytes(32).toString("base64url");
  await database.queryRows(
    `INSERT INTO sessions (token_hash, user_id, keep_signed_in, user_agent)
     VALUES ($1, $2, $3, $4)`,
    [hashToken(token), userId, keepSignedIn, userAgent.slice(0, MAX_USER_AGENT_LENGTH)],
  );
  return token;
}

/** Returns what routes get as `request.user`, or undefined when `token` has no live session. */
export async function findSessionUser(database, token) {
  const user = await database.queryRow(
    `SELECT users.id, users.role, sessions.id AS session_id, sessions.keep_signed_in,
            users.password_expires_at IS NOT NULL AS must_change_password,
            ARRAY(SELECT group_id FROM group_members WHERE user_id = users.id) AS group_ids,
            coalesce(users.preferred_language, (SELECT default_language FROM companies)) AS language,
            sessions.last_used_at < now() - interval '1 minute' AS is_last_use_stale
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.token_hash = $1 AND users.deactivated_at IS NULL
       AND sessions.last_used_at > now() - make_interval(days => $2)`,
    [hashToken(token), SESSION_IDLE_DAYS],
  );
  // Updating on every request would turn each read into a write.
  if (user?.isLastUseStale) {
    await database.queryRows("UPDATE sessions SET last_used_at = now() WHERE id = $1", [
      user.sessionId,
    ]);
  }
  return user;
}

/** Ends the sessions of `userIds`, except `keptSessionId`, and closes their sockets on commit. */
export async function endUserSessions(transaction, realtime, { userIds, keptSessionId = null }) {
  const sessions = await transaction.queryRows(
    "DELETE FROM sessions WHERE user_id = ANY($1) AND id IS DISTINCT FROM $2 RETURNING id",
    [userIds, keptSessionId],
  );
  transaction.afterCommit(() => realtime.disconnectSessions(sessions.map(({ id }) => id)));
}

/** Ends one session of `userId`, and returns whether it existed. */
export async function endSession(database, realtime, { userId, sessionId }) {
  const session = await database.queryRow(
    "DELETE FROM sessions WHERE id = $1 AND user_id = $2 RETURNING id",
    [sessionId, userId],
  );
  if (session) realtime.disconnectSessions([sessionId]);
  return Boolean(session);
}
