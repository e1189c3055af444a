import { hash } from "node:crypto";
import * as z from "zod/mini";
import { ApiError, ERRORS } from "../../common/errors.js";
import { createAnswersInputSchema } from "../../common/questions.js";
import { SURVEY_ERRORS } from "../../common/surveys.js";
import { idSchema, parseInput } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { bufferAnswers } from "./answerBuffer.js";
import { findSurvey, lockSurveyForShare } from "./queries.js";

const envelopeSchema = z.object({ id: z.optional(idSchema) });

/** Returns false if the user is a participant already, or if `requestDigest` is in use. */
async function insertParticipant(transaction, { surveyId, userId, requestDigest }) {
  const participant = await transaction.queryRow(
    `INSERT INTO survey_participants (survey_id, user_id, request_digest) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING user_id`,
    [surveyId, userId, requestDigest],
  );
  return Boolean(participant);
}

/** Throws 409 unless the user's stored response came from a request with the same id. */
async function requireRepeatedRequest(transaction, { surveyId, userId, requestDigest }) {
  const participant = await transaction.queryRow(
    `SELECT request_digest = $3 AS is_same_request
     FROM survey_participants WHERE survey_id = $1 AND user_id = $2`,
    [surveyId, userId, requestDigest],
  );
  if (!participant) throw new ApiError(ERRORS.id_taken);
  if (!participant.isSameRequest) throw new ApiError(SURVEY_ERRORS.survey_answered);
}

async function insertNamedResponse(transaction, { surveyId, userId }, answers) {
  await transaction.queryRows(
    `INSERT INTO survey_responses (survey_id, user_id, answers, answered_at)
     VALUES ($1, $2, $3, statement_timestamp())`,
    [surveyId, userId, JSON.stringify(answers)],
  );
}

function requireAnswerable(survey) {
  if (survey.state === "closed") throw new ApiError(SURVEY_ERRORS.survey_closed);
  if (survey.state === "draft") throw new ApiError(SURVEY_ERRORS.survey_not_open);
  if (!survey.isInAudience) throw new ApiError(ERRORS.forbidden);
}

/**
 * Stores the response in the request `body`. It must not claim an id, queue a job or notify anyone:
 * each would leave a row with the id or the time of an anonymous answer.
 */
export async function recordResponse(transaction, { surveyId, userId, body }) {
  const { id } = parseInput(envelopeSchema, body);
  const participant = { surveyId, userId, requestDigest: id && hash("sha256", id, "buffer") };
  await lockSurveyForShare(transaction, surveyId);
  const survey = requireFound(await findSurvey(transaction, userId, surveyId));
  // Checked before the state, so that a retry after closing learns that its answer was accepted.
  if (survey.answered) return requireRepeatedRequest(transaction, participant);
  requireAnswerable(survey);

  const { answers } = parseInput(createAnswersInputSchema(survey.questions), body);
  const isFirstResponse = await insertParticipant(transaction, participant);
  if (!isFirstResponse) return requireRepeatedRequest(transaction, participant);
  if (survey.anonymous) await bufferAnswers(transaction, surveyId, answers);
  else await insertNamedResponse(transaction, participant, answers);
}
