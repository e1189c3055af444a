// $1 is the viewer's id.
const SURVEY_SELECT = `
  SELECT survey.id, title, description, survey.language, questions, audience_group_ids, closes_at,
         anonymous, show_results, survey_state(survey) AS state, survey.created_at,
         author_id, person_json(author) AS author,
         EXISTS (SELECT FROM survey_participants
                 WHERE survey_id = survey.id AND user_id = $1) AS answered,
         audience_group_ids && (SELECT user_group_ids($1)) AS is_in_audience,
         author_id = $1 AND viewer.role <> 'employee' AS can_manage,
         NOT is_draft AND (show_results OR viewer.role <> 'employee') AS can_see_results
  FROM visible_surveys($1) survey
  JOIN users author ON author.id = survey.author_id
  JOIN users viewer ON viewer.id = $1`;

export function findSurvey(database, viewerId, surveyId) {
  return database.queryRow(`${SURVEY_SELECT} WHERE survey.id = $2`, [viewerId, surveyId]);
}

/** Keeps the survey from changing or being flushed, while other responses proceed in parallel. */
export async function lockSurveyForShare(transaction, surveyId) {
  await transaction.queryRows("SELECT FROM surveys WHERE id = $1 FOR SHARE", [surveyId]);
}

/** Waits for the responses in progress, and blocks new ones until `transaction` ends. */
export async function lockSurveyForUpdate(transaction, surveyId) {
  await transaction.queryRows("SELECT FROM surveys WHERE id = $1 FOR NO KEY UPDATE", [surveyId]);
}

/** Lists open surveys by the earliest `closesAt`, and any other `state` by the latest. */
export function listSurveys(database, viewerId, { state, page }) {
  const values = [viewerId, ...page.after, page.fetchCount];
  if (state === "open") {
    return database.queryRows(
      `${SURVEY_SELECT}
       WHERE NOT is_draft AND closes_at > statement_timestamp()
         AND ($2::timestamptz IS NULL OR (closes_at, survey.id) > ($2, $3))
       ORDER BY closes_at, survey.id LIMIT $4`,
      values,
    );
  }
  return database.queryRows(
    `${SURVEY_SELECT}
     WHERE ($5::text IS NULL OR survey_state(survey) = $5)
       AND ($2::timestamptz IS NULL OR (closes_at, survey.id) < ($2, $3))
     ORDER BY closes_at DESC, survey.id DESC LIMIT $4`,
    [...values, state],
  );
}

/** Inserts `survey`, or updates the one with its id. */
export async function upsertSurvey(transaction, survey) {
  await transaction.queryRows(
    `INSERT INTO surveys (id, author_id, title, description, language, questions,
                          audience_group_ids, anonymous, show_results, is_draft, closes_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO UPDATE SET
       title = $3, description = $4, language = $5, questions = $6, audience_group_ids = $7,
       anonymous = $8, show_results = $9, is_draft = $10, closes_at = $11`,
    [
      survey.id,
      survey.authorId,
      survey.title,
      survey.description,
      survey.language,
      JSON.stringify(survey.questions),
      survey.audienceGroupIds,
      survey.anonymous,
      survey.showResults,
      survey.state === "draft",
      survey.closesAt,
    ],
  );
}

export async function closeSurvey(transaction, surveyId) {
  // Truncated, because rounding to the column's precision could give a time in the future.
  await transaction.queryRows(
    `UPDATE surveys
     SET closes_at = least(closes_at, date_trunc('milliseconds', statement_timestamp()))
     WHERE id = $1`,
    [surveyId],
  );
}

export async function deleteSurvey(transaction, surveyId) {
  await transaction.queryRows("DELETE FROM surveys WHERE id = $1", [surveyId]);
}

export async function isFutureTime(database, timestamp) {
  const { isFuture } = await database.queryRow(
    "SELECT $1::timestamptz > statement_timestamp() AS is_future",
    [timestamp],
  );
  return isFuture;
}
