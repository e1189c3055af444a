// $1 is the viewer's id.
const FORM_COLUMNS = `
  form.id, title, description, form.language, fields, version, audience_group_ids, state,
  form.created_at, author_id, owner_id, person_json(owner) AS owner,
  owner.deactivated_at IS NULL AS is_owner_active,
  state = 'open' AND (owner_id = $1 OR audience_group_ids && (SELECT user_group_ids($1)))
    AS can_submit`;

export function findForm(database, viewerId, formId) {
  return database.queryRow(
    `SELECT ${FORM_COLUMNS}
     FROM visible_forms($1) form JOIN users owner ON owner.id = owner_id WHERE form.id = $2`,
    [viewerId, formId],
  );
}

/** Reads a form that `userId` has just changed, since handing it over can end their access. */
export function findChangedForm(transaction, userId, formId) {
  return transaction.queryRow(
    `SELECT ${FORM_COLUMNS}
     FROM forms form JOIN users owner ON owner.id = owner_id WHERE form.id = $2`,
    [userId, formId],
  );
}

/** Lists forms by title. A closed one is listed only for those who can reopen it or hand it over. */
export function listForms(database, viewerId, page) {
  return database.queryRows(
    `SELECT ${FORM_COLUMNS}
     FROM visible_forms($1) form JOIN users owner ON owner.id = owner_id
     WHERE (state = 'open' OR owner_id = $1
            OR (owner.deactivated_at IS NOT NULL
                AND (SELECT role = 'admin' FROM users WHERE id = $1)))
       AND ($2::text IS NULL OR (fold_text(title), form.id) > (fold_text($2), $3))
     ORDER BY fold_text(title), form.id LIMIT $4`,
    [viewerId, ...page.after, page.fetchCount],
  );
}

export async function lockFormForUpdate(transaction, formId) {
  await transaction.queryRows("SELECT FROM forms WHERE id = $1 FOR UPDATE", [formId]);
}

/** Keeps the form's owner, state and version unchanged until `transaction` ends. */
export async function lockFormForShare(transaction, formId) {
  await transaction.queryRows("SELECT FROM forms WHERE id = $1 FOR SHARE", [formId]);
}

/** Inserts `form` or updates the one with its id, and records its `version` if that is new. */
export async function upsertForm(transaction, form) {
  await transaction.queryRows(
    `WITH saved AS (
       INSERT INTO forms (id, author_id, owner_id, title, description, language, fields, version,
                          audience_group_ids, state)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (id) DO UPDATE SET
         owner_id = $3, title = $4, description = $5, language = $6, fields = $7, version = $8,
         audience_group_ids = $9, state = $10
       RETURNING id, version, title, description, fields)
     INSERT INTO form_versions (form_id, version, title, description, fields)
     SELECT * FROM saved ON CONFLICT DO NOTHING`,
    [
      form.id,
      form.authorId,
      form.ownerId,
      form.title,
      form.description,
      form.language,
      JSON.stringify(form.fields),
      form.version,
      form.audienceGroupIds,
      form.state,
    ],
  );
}

/** Deletes the form unless it has entries, and returns whether it did. */
export async function deleteUnusedForm(transaction, formId) {
  const form = await transaction.queryRow(
    `DELETE FROM forms
     WHERE id = $1 AND NOT EXISTS (SELECT FROM form_entries WHERE form_id = $1) RETURNING id`,
    [formId],
  );
  return Boolean(form);
}

export function findFormVersion(database, formId, version) {
  return database.queryRow("SELECT fields FROM form_versions WHERE form_id = $1 AND version = $2", [
    formId,
    version,
  ]);
}

/** Lists the current version of `form` and the earlier ones that have entries, newest first. */
export function listUsedVersions(database, form) {
  return database.queryRows(
    `SELECT version, fields FROM form_versions
     WHERE form_id = $1
       AND (version = $2
            OR version IN (SELECT DISTINCT form_version FROM form_entries WHERE form_id = $1))
     ORDER BY version DESC`,
    [form.id, form.version],
  );
}
