import { MAX_SIGN_IN_FAILURES } from "../auth/lockout.js";

// An expired lock's row stays until the next attempt, but no longer counts.
const FROM_USERS = `
  FROM users LEFT JOIN login_failures failures
    ON failures.username_key = users.username_key
   AND (failures.locked_until IS NULL OR failures.locked_until > now())
  WHERE erased_at IS NULL`;

const STATUS = `
  CASE WHEN deactivated_at IS NOT NULL THEN 'deactivated'
       WHEN users.username_key IN (SELECT username_key FROM login_failures WHERE locked_until > now())
         THEN 'locked'
       ELSE 'active' END`;

const FROM_ASSIGNED_GROUPS = `
  FROM groups JOIN group_members ON group_id = groups.id
  WHERE user_id = users.id AND NOT is_everyone ORDER BY name`;
const GROUP_NAMES = `ARRAY(SELECT name ${FROM_ASSIGNED_GROUPS})`;

const EDITABLE_COLUMNS = `
  id, username, display_name, role, preferred_language, email, ${STATUS} AS status`;

// failure_count also counts the first attempt that the lock refused.
const USER_COLUMNS = `
  ${EDITABLE_COLUMNS}, company_id, photo_id, '/media/' || photo_id AS photo_url,
  user_group_ids(id) AS group_ids, ${GROUP_NAMES} AS group_names,
  ARRAY(SELECT groups.id ${FROM_ASSIGNED_GROUPS}) AS assigned_group_ids,
  least(coalesce(failure_count, 0), ${MAX_SIGN_IN_FAILURES}) AS failed_logins, locked_until,
  password_expires_at IS NOT NULL AS must_change_password, password_expires_at,
  email_confirmed_at IS NOT NULL AS is_email_confirmed, first_signed_in_at, created_at`;

const HAS_NEVER_SIGNED_IN = "first_signed_in_at IS NULL AND deactivated_at IS NULL";

const MATCHES_FILTER = `
  ($1 = '' OR name_matches(search_name, $1) OR search_username LIKE contains_pattern($1))
    AND ($2::text[] IS NULL OR role = ANY($2))
    AND ($3::text IS NULL OR $3 = ${STATUS} OR ($3 = 'neverSignedIn' AND ${HAS_NEVER_SIGNED_IN}))
    AND ($4::uuid IS NULL OR id IN (SELECT user_id FROM group_members WHERE group_id = $4))`;

const toFilterValues = ({ q, role, status, groupId }) => [q, role, status, groupId];

/** Lists by name. `page.after` is `[displayName, id]`. */
export function listUsers(database, filter, page) {
  // A search sorts its matches. Those of "zoe" would come last in a scan of the name index.
  const sortKey = filter.q ? "search_name || ''" : "search_name";
  return database.queryRows(
    `SELECT ${USER_COLUMNS} ${FROM_USERS} AND ${MATCHES_FILTER}
       AND ($5::text IS NULL OR (search_name, id) > (fold_text($5), $6))
     ORDER BY ${sortKey}, id LIMIT $7`,
    [...toFilterValues(filter), ...page.after, page.fetchCount],
  );
}

export async function countUsers(database, filter) {
  const text = `SELECT count(*) FROM users WHERE erased_at IS NULL AND ${MATCHES_FILTER}`;
  // Unprepared, so that the planner drops the unused filters and can count from an index.
  return (await database.queryRaw(text, toFilterValues(filter))).rows[0].count;
}

export async function listUserIds(database, filter, limit) {
  const text = `SELECT id ${FROM_USERS} AND ${MATCHES_FILTER} LIMIT $5`;
  return (await database.queryRows(text, [...toFilterValues(filter), limit])).map(({ id }) => id);
}

export function findUser(database, userId) {
  return database.queryRow(`SELECT ${USER_COLUMNS} ${FROM_USERS} AND id = $1`, [userId]);
}

export function listUsersByIds(database, userIds) {
  return database.queryRows(`SELECT ${EDITABLE_COLUMNS} ${FROM_USERS} AND id = ANY($1)`, [userIds]);
}

/** Includes erased users, because their usernames stay reserved. */
export function listUsersByUsernames(database, usernames) {
  return database.queryRows(
    `SELECT requested_username, id, username, display_name, role, preferred_language, email,
            erased_at IS NOT NULL AS is_erased, deactivated_at IS NOT NULL AS is_deactivated,
            ${GROUP_NAMES} AS group_names
     FROM unnest($1::text[]) requested_username
     JOIN users ON username_key = fold_username(requested_username)`,
    [usernames],
  );
}

export async function listZeroPaddedUsernames(database) {
  const rows = await database.queryRows("SELECT username FROM users WHERE username ~ '^0[0-9]+$'");
  return rows.map(({ username }) => username);
}

/** Lists active users who have never signed in; `groupIds` and `userIds` each narrow the list. */
export function listLetterRecipients(database, { groupIds, userIds }, limit) {
  return database.queryRows(
    `SELECT id, username, display_name, preferred_language, ${GROUP_NAMES} AS group_names
     FROM users
     WHERE ${HAS_NEVER_SIGNED_IN}
       AND ($1::uuid[] IS NULL OR id IN (SELECT user_id FROM group_members WHERE group_id = ANY($1)))
       AND ($2::uuid[] IS NULL OR id IN (SELECT unnest($2)))
     ORDER BY search_name, id LIMIT $3`,
    [groupIds, userIds, limit],
  );
}

export async function hasActiveAdmin(transaction) {
  const text = "SELECT FROM users WHERE role = 'admin' AND deactivated_at IS NULL LIMIT 1";
  return Boolean(await transaction.queryRow(text));
}

export async function insertUsers(transaction, users) {
  const getColumn = (key) => users.map((user) => user[key]);
  await transaction.queryRows(
    `INSERT INTO users (company_id, id, username, display_name, role, preferred_language, email,
                        password_hash, password_expires_at)
     SELECT companies.id, new_user.*
     FROM companies, unnest($1::uuid[], $2::text[], $3::text[], $4::text[], $5::text[], $6::text[],
                            $7::text[], $8::timestamptz[]) new_user`,
    [
      "id",
      "username",
      "displayName",
      "role",
      "preferredLanguage",
      "email",
      "passwordHash",
      "passwordExpiresAt",
    ].map(getColumn),
  );
}

/** Each of `changes` has an `id` and only the fields that differ from the stored ones. */
export async function updateUserRows(transaction, changes) {
  await transaction.queryRows(
    `UPDATE users SET
       username = coalesce(change->>'username', username),
       display_name = coalesce(change->>'displayName', display_name),
       role = coalesce(change->>'role', role),
       preferred_language = CASE WHEN change ? 'preferredLanguage'
                                 THEN change->>'preferredLanguage' ELSE preferred_language END,
       email = CASE WHEN change ? 'email' THEN change->>'email' ELSE email END,
       email_confirmed_at = CASE WHEN change ? 'email' THEN NULL ELSE email_confirmed_at END,
       deactivated_at = CASE change->>'status' WHEN 'deactivated' THEN now()
                                               WHEN 'active' THEN NULL ELSE deactivated_at END
     FROM jsonb_array_elements($1) change WHERE id = (change->>'id')::uuid`,
    [JSON.stringify(changes)],
  );
}

/**
 * Stores the `passwordHash` and `passwordExpiresAt` of each of `users`, and returns the updated
 * ids. `isFirstPassword` skips users who have signed in or were deactivated in the meantime.
 */
export async function updateTemporaryPasswords(transaction, users, { isFirstPassword }) {
  const getColumn = (key) => users.map((user) => user[key]);
  const rows = await transaction.queryRows(
    `UPDATE users SET password_hash = issued.hash, password_expires_at = issued.expires_at,
       -- Whoever knew the old password may have confirmed an address that resets the new one.
       email_confirmed_at = NULL
     FROM unnest($1::uuid[], $2::text[], $3::timestamptz[]) issued (user_id, hash, expires_at)
     WHERE id = issued.user_id AND (NOT $4 OR (${HAS_NEVER_SIGNED_IN})) RETURNING id`,
    [...["id", "passwordHash", "passwordExpiresAt"].map(getColumn), isFirstPassword],
  );
  return rows.map(({ id }) => id);
}

export async function deleteLoginFailures(transaction, userIds) {
  await transaction.queryRows(
    `DELETE FROM login_failures
     WHERE username_key IN (SELECT username_key FROM users WHERE id = ANY($1))`,
    [userIds],
  );
}
