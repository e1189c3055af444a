import { SURVEY_ERRORS } from "../../../common/surveys";
import { sendRequest } from "../../api/client";
import { queryClient } from "../../libs/queryClient";
import { createSurveysQuery, RESPONSE_KIND } from "./useSurveys";

const syncOpenSurveys = () => queryClient.prefetchInfiniteQuery(createSurveysQuery("open"));

/** A response carries no id, so its retry after a lost acknowledgement gets `survey_answered`. */
async function sendResponse(write, signal) {
  try {
    return await sendRequest({ ...write.request, signal });
  } catch (error) {
    if (error.code !== SURVEY_ERRORS.survey_answered.code) throw error;
    return { answered: true, wasAlreadyAnswered: true };
  }
}

export default {
  onChange(queryKey) {
    if (queryKey[0] === "surveys") syncOpenSurveys();
  },
  writeHandlers: { [RESPONSE_KIND]: { send: sendResponse } },
  sync: syncOpenSurveys,
};
