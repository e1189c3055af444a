import { EXPORT_BATCH_SIZE, readBatches } from "../lib/downloads.js";
import { formatAnswerCell, formatLocalTimeSql } from "../questions/answerExport.js";
import { readResults, selectTexts } from "./results.js";

async function* generateResponseRows(database, survey) {
  const fetchBatch = (lastResponse) =>
    database.queryRows(
      `SELECT response.id, answered_at, answers, display_name,
              ${formatLocalTimeSql("answered_at")} AS local_time
       FROM survey_responses response JOIN users ON users.id = user_id
       WHERE survey_id = $1
         AND (answered_at, response.id) > (coalesce($2::timestamptz, '-infinity'), $3)
       ORDER BY answered_at, response.id LIMIT $4`,
      [survey.id, lastResponse?.answeredAt, lastResponse?.id, EXPORT_BATCH_SIZE],
    );
  for await (const responses of readBatches(fetchBatch)) {
    yield responses.map(({ displayName, localTime, answers }) => [
      displayName,
      localTime,
      ...survey.questions.map((question) => formatAnswerCell(question, answers)),
    ]);
  }
}

async function* generateTextRows(database, surveyId, question) {
  const fetchBatch = (lastText) =>
    selectTexts(database, {
      surveyId,
      questionId: question.id,
      includesPeople: false,
      afterId: lastText?.id,
      limit: EXPORT_BATCH_SIZE,
    });
  for await (const texts of readBatches(fetchBatch)) {
    yield texts.map(({ text }) => [question.text, text, 1]);
  }
}

async function* generateTotalRows(database, survey) {
  const { questions } = await readResults(database, survey, { includesPeople: false });
  for (const question of questions) {
    if (question.kind === "text") yield* generateTextRows(database, survey.id, question);
    else yield question.totals.map(({ value, count }) => [question.text, value, count]);
  }
}

/** The CSV content of `survey`: totals and shuffled texts if it is anonymous, else a row a person. */
export function createResultExport(database, survey) {
  if (survey.anonymous) {
    return {
      title: survey.title,
      header: ["Question", "Answer", "Count"],
      rowBatches: generateTotalRows(database, survey),
    };
  }
  return {
    title: survey.title,
    header: ["Name", "Answered at", ...survey.questions.map(({ text }) => text)],
    rowBatches: generateResponseRows(database, survey),
  };
}
