import { ANONYMOUS_BATCH_SIZE } from "../../common/surveys.js";
import { lockSurveyForUpdate } from "./queries.js";

// Half of a full buffer stays, so the answer that fills it is as likely to stay as to leave.
const BUFFER_CAPACITY = 2 * ANONYMOUS_BATCH_SIZE;

async function insertAnonymousResponses(transaction, surveyId, answerSets) {
  await transaction.queryRows(
    "INSERT INTO survey_responses (survey_id, answers) SELECT $1, jsonb_array_elements($2)",
    [surveyId, JSON.stringify(answerSets)],
  );
}

/**
 * Shuffles `answers` into the buffer of an anonymous survey. When the buffer is full, a random half
 * becomes responses. The upsert locks the buffer's row, which serialises concurrent calls.
 */
export async function bufferAnswers(transaction, surveyId, answers) {
  // A subtransaction has its own id, so no row written below shares the participant row's xmin.
  await transaction.queryRaw("SAVEPOINT anonymous_answers");
  // gen_random_uuid() is cryptographically random; random() is not.
  const { answerSets } = await transaction.queryRow(
    `INSERT INTO survey_answer_buffers AS buffer (survey_id, answer_sets) VALUES ($1, $2)
     ON CONFLICT (survey_id) DO UPDATE SET answer_sets = (
       SELECT jsonb_agg(value ORDER BY gen_random_uuid())
       FROM jsonb_array_elements(buffer.answer_sets || excluded.answer_sets))
     RETURNING answer_sets`,
    [surveyId, JSON.stringify([answers])],
  );
  if (answerSets.length < BUFFER_CAPACITY) return;
  await insertAnonymousResponses(transaction, surveyId, answerSets.slice(0, ANONYMOUS_BATCH_SIZE));
  await transaction.queryRows(
    "UPDATE survey_answer_buffers SET answer_sets = $2 WHERE survey_id = $1",
    [surveyId, JSON.stringify(answerSets.slice(ANONYMOUS_BATCH_SIZE))],
  );
}

/**
 * Empties the buffer of `surveyId` if that survey is closed. Fewer than ANONYMOUS_BATCH_SIZE answers
 * are discarded, since they could never be shown.
 */
export async function flushAnswerBuffer(transaction, surveyId) {
  await lockSurveyForUpdate(transaction, surveyId);
  const buffer = await transaction.queryRow(
    `DELETE FROM survey_answer_buffers USING surveys survey
     WHERE survey_id = $1 AND survey.id = $1 AND survey_state(survey) = 'closed'
     RETURNING answer_sets`,
    [surveyId],
  );
  if (buffer && buffer.answerSets.length >= ANONYMOUS_BATCH_SIZE) {
    await insertAnonymousResponses(transaction, surveyId, buffer.answerSets);
  }
}

/** Empties the buffers of closed surveys whose results nobody has read since they closed. */
export async function flushClosedAnswerBuffers(database) {
  const surveys = await database.queryRows(
    `SELECT survey.id FROM survey_answer_buffers JOIN surveys survey ON survey.id = survey_id
     WHERE survey_state(survey) = 'closed'`,
  );
  for (const { id } of surveys) {
    await database.runTransaction((transaction) => flushAnswerBuffer(transaction, id));
  }
}
