import * as z from "zod/mini";
import { hasRole } from "../../common/people.js";
import { SURVEY_STATES, surveyChangesSchema, surveyInputSchema } from "../../common/surveys.js";
import {
  createFieldError,
  idSchema,
  parseInput,
  timestampSchema,
} from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { sendAnswerExport } from "../questions/answerExport.js";
import { flushClosedAnswerBuffers } from "./answerBuffer.js";
import { changeSurvey, removeSurvey, saveSurvey } from "./lifecycle.js";
import { findSurvey, listSurveys } from "./queries.js";
import { recordResponse } from "./responses.js";
import { createResultExport } from "./resultExport.js";
import { listTexts, prepareResults, readResults } from "./results.js";

const listQuerySchema = z.object({ state: z.optional(z.enum(SURVEY_STATES)) });

export function registerSurveys(app, { database, jobs, realtime }) {
  jobs.register("surveys.flushAnswerBuffers", () => flushClosedAnswerBuffers(database), {
    cron: "*/15 * * * *",
  });

  /** Tells everyone who can see one of `versions`, the survey before or after a change. */
  function emitSurveyChange(...versions) {
    const groupIds = versions.flatMap((survey) =>
      survey.state === "draft" ? [] : survey.audienceGroupIds,
    );
    realtime.emitChange({ userIds: [versions[0].authorId], groupIds }, ["surveys"]);
  }

  app.get("/surveys", async (request, response) => {
    const { state } = parseInput(listQuerySchema, request.query);
    const page = parsePage(request.query, [timestampSchema, idSchema]);
    const surveys = await listSurveys(database, request.user.id, { state, page });
    response.json(buildPage(surveys, page, (survey) => [survey.closesAt, survey.id]));
  });

  app.post("/surveys", requireRole("editor"), async ({ body, user }, response) => {
    const input = parseInput(surveyInputSchema, body);
    const claim = { id: input.id, type: "survey", userId: user.id };
    const surveyId = await createOnce(database, claim, (transaction, id) =>
      saveSurvey(transaction, user, { ...input, id }),
    );
    const survey = requireFound(await findSurvey(database, user.id, surveyId));
    emitSurveyChange(survey);
    response.status(201).json(survey);
  });

  app.get("/surveys/:id", async ({ params, user }, response) => {
    response.json(requireFound(await findSurvey(database, user.id, params.id)));
  });

  app.patch("/surveys/:id", async ({ body, params, user }, response) => {
    const changes = parseInput(surveyChangesSchema, body);
    const previousSurvey = await database.runTransaction((transaction) =>
      changeSurvey(transaction, user, params.id, changes),
    );
    const survey = requireFound(await findSurvey(database, user.id, params.id));
    emitSurveyChange(previousSurvey, survey);
    response.json(survey);
  });

  app.delete("/surveys/:id", async ({ params, user }, response) => {
    const survey = await database.runTransaction((transaction) =>
      removeSurvey(transaction, user.id, params.id),
    );
    emitSurveyChange(survey);
    response.sendStatus(204);
  });

  app.post("/surveys/:id/responses", async ({ body, params, user }, response) => {
    await database.runTransaction((transaction) =>
      recordResponse(transaction, { surveyId: params.id, userId: user.id, body }),
    );
    // Only the user's own devices: an event to anyone else would reveal the time of the answer.
    realtime.emitChange({ userIds: [user.id] }, ["surveys"]);
    response.status(201).json({ answered: true });
  });

  app.get("/surveys/:id/results", async ({ params, user }, response) => {
    const survey = await prepareResults(database, user.id, params.id);
    response.json(await readResults(database, survey, { includesPeople: hasRole(user, "editor") }));
  });

  app.get("/surveys/:id/texts", async ({ params, query, user }, response) => {
    const survey = await prepareResults(database, user.id, params.id);
    const question = survey.questions.find(({ id }) => id === query.questionId);
    if (question?.kind !== "text") throw createFieldError("questionId");
    const page = parsePage(query, [z.string()]);
    const texts = await listTexts(database, {
      survey,
      questionId: question.id,
      includesPeople: hasRole(user, "editor"),
      afterId: page.after[0],
      limit: page.fetchCount,
    });
    response.json(buildPage(texts, page, (text) => [text.id]));
  });

  app.get("/surveys/:id/results.csv", requireRole("editor"), async (request, response) => {
    const survey = await prepareResults(database, request.user.id, request.params.id);
    await sendAnswerExport(request, response, createResultExport(database, survey));
  });
}
