import { buildSurveyInput, createSurvey } from "../../surveys/fixtures.js";

/** A `prepare` for the path `suffix` below a new survey of the editor. */
function prepareSurveyRequest(suffix, { body, overrides } = {}) {
  return async ({ editor, group }) => {
    const survey = await createSurvey(editor, group.id, overrides);
    return { path: `/surveys/${survey.id}${suffix}`, body };
  };
}

export default [
  { route: "GET /surveys", expected: [401, 200, 200, 200, 200] },
  {
    route: "POST /surveys",
    expected: [401, 403, 403, 201, 201],
    prepare: ({ group }) => ({ body: buildSurveyInput(group.id) }),
  },
  {
    route: "GET /surveys/:id",
    expected: [401, 404, 200, 200, 404],
    prepare: prepareSurveyRequest(""),
  },
  {
    route: "PATCH /surveys/:id",
    expected: [401, 404, 403, 200, 404],
    prepare: prepareSurveyRequest("", { body: { state: "closed" } }),
  },
  {
    route: "DELETE /surveys/:id",
    expected: [401, 404, 403, 204, 404],
    prepare: prepareSurveyRequest(""),
  },
  {
    route: "POST /surveys/:id/responses",
    expected: [401, 404, 201, 201, 404],
    prepare: prepareSurveyRequest("/responses", { body: { answers: { shift: "Early" } } }),
  },
  {
    route: "GET /surveys/:id/results",
    expected: [401, 404, 403, 200, 404],
    prepare: prepareSurveyRequest("/results"),
  },
  {
    route: "GET /surveys/:id/results",
    expected: [401, 404, 200, 200, 404],
    prepare: prepareSurveyRequest("/results", { overrides: { showResults: true } }),
  },
  {
    route: "GET /surveys/:id/texts",
    expected: [401, 404, 403, 200, 404],
    prepare: prepareSurveyRequest("/texts?questionId=comment"),
  },
  {
    route: "GET /surveys/:id/results.csv",
    expected: [401, 403, 403, 200, 404],
    prepare: prepareSurveyRequest("/results.csv", { overrides: { showResults: true } }),
  },
];
