import { surveyResultsSchema, surveySchema, surveyTextSchema } from "../../common/surveys";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";

const surveyPageSchema = createPageSchema(surveySchema);
const textPageSchema = createPageSchema(surveyTextSchema);

export function fetchSurveys(params) {
  return sendRequest({ url: "/surveys", params }, surveyPageSchema);
}

export function fetchSurvey(id) {
  return sendRequest({ url: `/surveys/${id}` }, surveySchema);
}

export function fetchSurveyResults(id) {
  return sendRequest({ url: `/surveys/${id}/results` }, surveyResultsSchema);
}

export function fetchSurveyTexts(id, params) {
  return sendRequest({ url: `/surveys/${id}/texts`, params }, textPageSchema);
}
