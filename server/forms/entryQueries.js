import { ENTRY_STATES } from "../../common/forms.js";

// Selects from a CTE named `entry`. $1 is the viewer's id.
const ENTRY_SELECT = `
  SELECT entry.id, entry.form_id, form_version, snapshot.title AS form_title, snapshot.fields,
         form.language AS form_language, user_id, person_json(sender) AS "user", answers,
         media_list_json(photo_ids) AS photos, entry.language, entry.state, reply,
         reply_language, person_json(handler) AS handled_by, handled_at, entry.created_at,
         form.owner_id = $1 AS can_handle
  FROM entry
  JOIN forms form ON form.id = entry.form_id
  JOIN form_versions snapshot ON (snapshot.form_id, snapshot.version) = (entry.form_id, form_version)
  JOIN users sender ON sender.id = user_id
  LEFT JOIN users handler ON handler.id = handler_id
  ORDER BY entry.created_at DESC, entry.id DESC`;

// The page after the cursor ($2, $3), of $4 rows.
const PAGE_CLAUSE = `
  (created_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
  ORDER BY created_at DESC, id DESC LIMIT $4`;

export function findEntry(database, viewerId, entryId) {
  return database.queryRow(
    `WITH entry AS (SELECT * FROM visible_form_entries($1) WHERE id = $2) ${ENTRY_SELECT}`,
    [viewerId, entryId],
  );
}

/** Lists the entries that `senderId` sent, newest first. `formId` and `state` are optional. */
export function listSentEntries(database, senderId, { formId, state, page }) {
  return database.queryRows(
    `WITH entry AS (
       SELECT * FROM visible_form_entries($1)
       WHERE user_id = $1 AND ($5::uuid IS NULL OR form_id = $5)
         AND ($6::text IS NULL OR state = $6) AND ${PAGE_CLAUSE})
     ${ENTRY_SELECT}`,
    [senderId, ...page.after, page.fetchCount, formId, state],
  );
}

/**
 * Lists the entries to the forms of `ownerId`, newest first. It merges one page of each form and
 * state, so its cost does not grow with the number of entries.
 */
export function listReceivedEntries(database, ownerId, { formId, state, page }) {
  return database.queryRows(
    `WITH entry AS (
       SELECT candidate.*
       FROM forms owned, unnest($6::text[]) listed_state,
            LATERAL (SELECT * FROM visible_form_entries($1)
                     WHERE form_id = owned.id AND state = listed_state AND ${PAGE_CLAUSE}) candidate
       WHERE owned.owner_id = $1 AND ($5::uuid IS NULL OR owned.id = $5)
       ORDER BY candidate.created_at DESC, candidate.id DESC LIMIT $4)
     ${ENTRY_SELECT}`,
    [ownerId, ...page.after, page.fetchCount, formId, state ? [state] : ENTRY_STATES],
  );
}

/** Lists the forms of `ownerId`, each with its number of unhandled entries. */
export function listOwnedForms(database, ownerId) {
  return database.queryRows(
    `SELECT id, title,
            (SELECT count(*) FROM form_entries
             WHERE form_id = forms.id AND state = 'submitted') AS unhandled_count
     FROM forms WHERE owner_id = $1 ORDER BY fold_text(title), id`,
    [ownerId],
  );
}

export async function insertEntry(transaction, entry) {
  const { id, formId, formVersion, userId, answers, language, photoIds } = entry;
  await transaction.queryRows(
    `INSERT INTO form_entries (id, form_id, form_version, user_id, answers, language, photo_ids)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, formId, formVersion, userId, JSON.stringify(answers), language, photoIds],
  );
}

/** Sets `state`, and `reply` if given. Reopening clears the reply; a repeat keeps `handledAt`. */
export async function updateEntryState(transaction, entryId, changes) {
  const { state, reply, replyLanguage, handlerId } = changes;
  await transaction.queryRows(
    `UPDATE form_entries SET
       state = $2,
       reply = CASE WHEN $2 = 'handled' THEN coalesce($3, reply) ELSE '' END,
       reply_language = coalesce($5, reply_language),
       handler_id = CASE WHEN $2 = 'handled' THEN $4::uuid END,
       handled_at = CASE WHEN $2 = 'handled' THEN coalesce(handled_at, now()) END
     WHERE id = $1`,
    [entryId, state, reply, handlerId, replyLanguage],
  );
}
