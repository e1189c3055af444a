import { hash, randomBytes } from "node:crypto";
import DataLoader from "dataloader";
import { IDLE_TIMEOUT_MINUTES } from "../../common/auth.js";

export const SESSION_IDLE_DAYS = 90;
// Longer than the app's own timeout, because `last_used_at` can trail user input by two minutes.
export const SHARED_SESSION_IDLE_MINUTES = IDLE_TIMEOUT_MINUTES + 5;
const MAX_USER_AGENT_LENGTH = 300;

const IS_LIVE = `sessions.last_used_at > now() - CASE WHEN sessions.keep_signed_in
  THEN interval '${SESSION_IDLE_DAYS} days' ELSE interval '${SHARED_SESSION_IDLE_MINUTES} minutes' END`;

const hashToken = (token) => hash("sha256", token, "buffer");

/** Stores a new session and returns its token, which exists only as a hash afterwards. */
export async function createSession(
  database,
  { userId, keepSignedIn, userAgent = "", deviceName },
) {
  const token = randomBytes(32).toString("base64url");
  await database.queryRows(
    `INSERT INTO sessions (token_hash, user_id, keep_signed_in, user_agent, device_name)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashToken(token), userId, keepSignedIn, userAgent.slice(0, MAX_USER_AGENT_LENGTH), deviceName],
  );
  return token;
}

/** Returns the user of each of `tokens`, or undefined for one that has no live session. */
async function findSessionUsers(database, tokens) {
  // The subquery hides the array's length. PostgreSQL would otherwise plan each call anew.
  const rows = await database.queryRows(
    `SELECT token.number, users.id, users.role, sessions.id AS session_id, sessions.keep_signed_in,
            users.password_expires_at IS NOT NULL AS must_change_password,
            ARRAY(SELECT group_id FROM group_members WHERE user_id = users.id) AS group_ids,
            coalesce(users.preferred_language, (SELECT default_language FROM companies)) AS language,
            sessions.last_used_at < now() - interval '1 minute' AS is_last_use_stale
     FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY token (hash, number)
     CROSS JOIN LATERAL (SELECT * FROM sessions WHERE token_hash = token.hash LIMIT 1) sessions
     JOIN users ON users.id = sessions.user_id
     WHERE users.deactivated_at IS NULL AND ${IS_LIVE}`,
    [tokens.map(hashToken)],
  );
  const usersByNumber = new Map(rows.map(({ number, ...user }) => [number, user]));
  return tokens.map((_, index) => usersByNumber.get(index + 1));
}

/**
 * Returns `findSessionUser(token)`, which resolves to what routes get as `request.user`, or to
 * undefined. The calls of one event loop iteration share a query; nothing is cached.
 */
export function createSessionFinder(database) {
  const loader = new DataLoader((tokens) => findSessionUsers(database, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return async function findSessionUser(token) {
    const user = await loader.load(token);
    // Updating on every request would turn each read into a write.
    if (user?.isLastUseStale) {
      await database.queryRows(
        `UPDATE sessions SET last_used_at = now() WHERE id = $1 AND ${IS_LIVE}`,
        [user.sessionId],
      );
    }
    return user;
  };
}

/** Lists the live sessions of the signed-in `user`: the current one, then newest first. */
export function listSessions(database, user, page) {
  return database.queryRows(
    `SELECT id, id = $2 AS is_current, device_name, user_agent, keep_signed_in, created_at,
            last_used_at
     FROM sessions
     WHERE user_id = $1 AND ${IS_LIVE}
       AND ($3::boolean IS NULL OR (id = $2, created_at, id) < ($3, $4, $5))
     ORDER BY is_current DESC, created_at DESC, id DESC LIMIT $6`,
    [user.id, user.sessionId, ...page.after, page.fetchCount],
  );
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

/** Deletes expired sessions and closes their sockets, which are authenticated only on connect. */
export async function endExpiredSessions(database, realtime) {
  const sessions = await database.queryRows(
    `DELETE FROM sessions WHERE NOT (${IS_LIVE}) RETURNING id`,
  );
  realtime.disconnectSessions(sessions.map(({ id }) => id));
}

/** For commands, which cannot reach the server's sockets; `endExpiredSessions` closes those. */
export async function expireUserSessions(transaction, userId) {
  await transaction.queryRows("UPDATE sessions SET last_used_at = '-infinity' WHERE user_id = $1", [
    userId,
  ]);
}
