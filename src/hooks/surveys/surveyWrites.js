import { SURVEYS_KEY } from "./useSurveys";

export const SURVEY_CHANGE_KIND = "surveyChange";

/** An outbox write of `request` for `survey`, a `{ id, title }`. `overrides` replaces its fields. */
export function createSurveyWrite(survey, request, overrides) {
  return {
    kind: SURVEY_CHANGE_KIND,
    orderKey: `survey:${survey.id}`,
    request,
    invalidates: [SURVEYS_KEY],
    summary: survey.title,
    context: { surveyId: survey.id },
    ...overrides,
  };
}
