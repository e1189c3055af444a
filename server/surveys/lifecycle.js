import { isDeepStrictEqual } from "node:util";
import { ApiError, ERRORS } from "../../common/errors.js";
import { getSurveyTexts, SURVEY_ERRORS } from "../../common/surveys.js";
import { createFieldError } from "../../common/validation.js";
import { requireGroups } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { assignQuestionIds } from "../questions/questionIds.js";
import { detectLanguage } from "../translation/detectLanguage.js";
import { deleteTranslations } from "../translation/queries.js";
import { flushAnswerBuffer } from "./answerBuffer.js";
import {
  closeSurvey,
  deleteSurvey,
  findSurvey,
  isFutureTime,
  lockSurveyForUpdate,
  upsertSurvey,
} from "./queries.js";

/** Validates the audience and the closing time of `survey`, and stores it for `author`. */
export async function saveSurvey(transaction, author, survey) {
  await requireGroups(transaction, survey.audienceGroupIds);
  if (survey.state === "open" && !(await isFutureTime(transaction, survey.closesAt))) {
    throw createFieldError("closesAt", {
      code: "closing_time_passed",
      message: "Choose a closing time in the future",
    });
  }
  await upsertSurvey(transaction, {
    ...survey,
    authorId: author.id,
    questions: assignQuestionIds(survey.questions),
    language: detectLanguage(getSurveyTexts(survey).join("\n"), author.language),
  });
}

async function lockManagedSurvey(transaction, userId, surveyId) {
  await lockSurveyForUpdate(transaction, surveyId);
  const survey = requireFound(await findSurvey(transaction, userId, surveyId));
  if (!survey.canManage) throw new ApiError(ERRORS.forbidden);
  return survey;
}

/** Compares values instead of refusing fields, so that a repeated request succeeds. */
function requireValidTransition(survey, nextSurvey) {
  if (survey.state === "draft") {
    if (nextSurvey.state === "closed") throw new ApiError(SURVEY_ERRORS.survey_not_open);
    return;
  }
  const changesFrozenField =
    nextSurvey.state === "draft" ||
    nextSurvey.anonymous !== survey.anonymous ||
    !isDeepStrictEqual(nextSurvey.questions, survey.questions);
  if (changesFrozenField) throw new ApiError(SURVEY_ERRORS.survey_frozen);

  const changesClosingTime = new Date(nextSurvey.closesAt).getTime() !== survey.closesAt.getTime();
  if (survey.state === "closed" && (nextSurvey.state === "open" || changesClosingTime)) {
    throw new ApiError(SURVEY_ERRORS.survey_closed);
  }
}

/** Applies `changes` to a survey of `author`, and returns the survey as it was before. */
export async function changeSurvey(transaction, author, surveyId, changes) {
  const survey = await lockManagedSurvey(transaction, author.id, surveyId);
  const nextSurvey = { ...survey, ...changes };
  requireValidTransition(survey, nextSurvey);
  await saveSurvey(transaction, author, nextSurvey);
  await deleteTranslations(transaction, getSurveyTexts(survey));
  if (nextSurvey.state === "closed") {
    await closeSurvey(transaction, surveyId);
    await flushAnswerBuffer(transaction, surveyId);
  }
  return survey;
}

/** Deletes a survey of `authorId` with all its answers, and returns it. */
export async function removeSurvey(transaction, authorId, surveyId) {
  const survey = await lockManagedSurvey(transaction, authorId, surveyId);
  await deleteSurvey(transaction, surveyId);
  await deleteTranslations(transaction, getSurveyTexts(survey));
  return survey;
}
