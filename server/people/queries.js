import { findViewerCandidateIds } from "./viewerCandidates.js";

export function findCurrentUser(database, userId) {
  return database.queryRow(
    `SELECT users.id, company_id, username, display_name, photo_id,
            '/media/' || photo_id AS photo_url, role, user_group_ids(users.id) AS group_ids,
            preferred_language, always_translate, 'active' AS status, email,
            email_confirmed_at IS NOT NULL AS is_email_confirmed,
            password_expires_at IS NOT NULL AS must_change_password,
            json_build_object('id', companies.id, 'name', companies.name,
              'defaultLanguage', default_language, 'timeZone', time_zone) AS company
     FROM users JOIN companies ON companies.id = users.company_id WHERE users.id = $1`,
    [userId],
  );
}

/** Updates the fields that `changes` has; `photoId` and `preferredLanguage` may be set to null. */
export async function updateProfile(transaction, userId, changes) {
  await transaction.queryRows(
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       always_translate = coalesce($3, always_translate),
       photo_id = CASE WHEN $4 THEN $5::uuid ELSE photo_id END,
       preferred_language = CASE WHEN $6 THEN $7 ELSE preferred_language END
     WHERE id = $1`,
    [
      userId,
      changes.displayName,
      changes.alwaysTranslate,
      changes.photoId !== undefined,
      changes.photoId,
      changes.preferredLanguage !== undefined,
      changes.preferredLanguage,
    ],
  );
}

// Group names tell apart two colleagues of the same name.
const PERSON_COLUMNS = `
  id, display_name, photo_id,
  ARRAY(SELECT name FROM groups JOIN group_members ON group_id = groups.id
        WHERE user_id = users.id AND NOT is_everyone ORDER BY name) AS group_names`;

// Names with a word that starts with the search sort first, so "ma" offers Maria before Fatima.
const RANKED_NAME = `
  CASE WHEN ' ' || replace(search_name, '-', ' ')
            LIKE ALL ((SELECT word_prefix_patterns($1))::text[])
       THEN '0' ELSE '1' END || search_name`;

/** Lists active users whose name matches `search`, and who can see `entity`. */
export async function listPeople(database, { search, entity, page }) {
  const candidateIds = entity && (await findViewerCandidateIds(database, entity));
  const sortKey = search ? RANKED_NAME : "search_name";
  // OFFSET 0 keeps can_see after the sort, where it stops at a full page.
  return database.queryRows(
    `SELECT ${PERSON_COLUMNS}, sort_key
     FROM (SELECT id, display_name, photo_id, ${sortKey} AS sort_key FROM users
           WHERE deactivated_at IS NULL AND ($1 = '' OR name_matches(search_name, $1))
             AND ($7::uuid[] IS NULL OR id = ANY($7))
             AND ($4::text IS NULL OR (${sortKey}, id) > ($4, $5))
           ORDER BY sort_key, id ${entity ? "OFFSET 0" : "LIMIT $6"}) users
     WHERE $2::text IS NULL OR can_see(id, $2, $3)
     ORDER BY sort_key, id LIMIT $6`,
    [search, entity?.type, entity?.id, ...page.after, page.fetchCount, candidateIds],
  );
}

export function findPerson(database, personId) {
  return database.queryRow(
    `SELECT ${PERSON_COLUMNS}, deactivated_at IS NULL AS is_active,
            erased_at IS NOT NULL AS is_erased
     FROM users WHERE id = $1`,
    [personId],
  );
}
