import { ApiError, ERRORS } from "../../common/errors.js";
import { SCALE_VALUES } from "../../common/questions.js";
import { requireFound } from "../lib/errors.js";
import { detectLanguage } from "../translation/detectLanguage.js";
import { flushAnswerBuffer } from "./answerBuffer.js";
import { findSurvey } from "./queries.js";

const EMBEDDED_TEXT_COUNT = 20;

/** Returns the survey if `userId` may read its results, with its last anonymous batch included. */
export async function prepareResults(database, userId, surveyId) {
  const survey = requireFound(await findSurvey(database, userId, surveyId));
  if (!survey.canSeeResults) throw new ApiError(ERRORS.forbidden);
  if (survey.anonymous && survey.state === "closed") {
    await database.runTransaction((transaction) => flushAnswerBuffer(transaction, surveyId));
  }
  return survey;
}

/** Lists the answers to a text question in the stable, random order of survey_text_order. */
export function selectTexts(database, { surveyId, questionId, includesPeople, afterId, limit }) {
  return database.queryRows(
    `SELECT text_id AS id, answers ->> $2 AS text, person_json(person) AS person
     FROM (SELECT text_id, response_id FROM survey_text_order
           WHERE survey_id = $1 AND question_id = $2 AND text_id > coalesce($3, '')
           ORDER BY text_id LIMIT $4) page
     JOIN survey_responses response ON response.id = response_id
     LEFT JOIN users person ON $5 AND person.id = response.user_id
     ORDER BY text_id`,
    [surveyId, questionId, afterId, limit, includesPeople],
  );
}

/** The rows of `selectTexts`, each with its `language`. */
export async function listTexts(database, { survey, ...options }) {
  const items = await selectTexts(database, { surveyId: survey.id, ...options });
  // Detected from the text alone, because a stored language of the writer could identify them.
  return items.map((item) => ({ ...item, language: detectLanguage(item.text, survey.language) }));
}

/** The audience includes participants who have left it since, so the rate never exceeds 100%. */
function countPeople(database, survey) {
  return database.queryRow(
    `SELECT (SELECT count(*) FROM survey_participants WHERE survey_id = $1) AS response_count,
            (SELECT count(*) FROM survey_responses WHERE survey_id = $1) AS included_count,
            (SELECT count(*)
             FROM (SELECT user_id FROM survey_participants WHERE survey_id = $1
                   UNION
                   SELECT user_id FROM group_members JOIN users ON users.id = user_id
                   WHERE group_id = ANY($2) AND deactivated_at IS NULL) audience) AS audience_count`,
    [survey.id, survey.audienceGroupIds],
  );
}

/** Counts each chosen value of each question. A row with a null `value` counts its answers. */
function countAnswers(database, survey) {
  const textQuestionIds = survey.questions
    .filter(({ kind }) => kind === "text")
    .map(({ id }) => id);
  return database.queryRows(
    `WITH distinct_answers AS (
       SELECT key AS question_id, CASE WHEN key <> ALL($2) THEN value END AS answer, count(*)
       FROM (SELECT (jsonb_each(answers)).* FROM survey_responses WHERE survey_id = $1) pair
       GROUP BY question_id, answer)
     SELECT question_id, NULL::jsonb AS value, sum(count)::integer AS count
     FROM distinct_answers GROUP BY question_id
     UNION ALL
     -- The path yields each element of an array, and any other value itself.
     SELECT question_id, value, sum(count)::integer
     FROM distinct_answers, jsonb_path_query(answer, 'lax $[*]') value
     GROUP BY question_id, value`,
    [survey.id, textQuestionIds],
  );
}

function addTotals(question, countRows) {
  const ownRows = countRows.filter((row) => row.questionId === question.id);
  const countByValue = new Map(ownRows.map((row) => [row.value, row.count]));
  const values = question.kind === "scale" ? SCALE_VALUES : question.options;
  const totals = values.map((value) => ({ value, count: countByValue.get(value) ?? 0 }));
  const answerCount = countByValue.get(null) ?? 0;
  const average =
    question.kind === "scale" && answerCount > 0
      ? totals.reduce((sum, { value, count }) => sum + value * count, 0) / answerCount
      : null;
  return { ...question, answerCount, totals, average, texts: [] };
}

/** Reads the totals and the first texts of `survey` from one snapshot, so that they agree. */
export function readResults(database, survey, { includesPeople }) {
  return database.runTransaction(async (transaction) => {
    await transaction.queryRaw("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY");
    const peopleCounts = await countPeople(transaction, survey);
    const countRows = await countAnswers(transaction, survey);
    const questions = survey.questions.map((question) => addTotals(question, countRows));
    for (const question of questions.filter(({ kind }) => kind === "text")) {
      question.texts = await listTexts(transaction, {
        survey,
        questionId: question.id,
        includesPeople,
        limit: EMBEDDED_TEXT_COUNT,
      });
    }
    return { ...peopleCounts, questions };
  });
}
