import { useQuery } from "@tanstack/react-query";
import { MAX_PAGE_SIZE } from "../../../common/validation";
import { fetchSurvey, fetchSurveyResults, fetchSurveys, fetchSurveyTexts } from "../../api/surveys";
import { cachePageItems, createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import usePagedQuery from "../usePagedQuery";

export const SURVEYS_KEY = ["surveys"];
export const RESPONSE_KIND = "surveyResponse";

const getSurveyKey = (id) => ["surveys", "detail", id];

export function createSurveysQuery(state) {
  const limit = state === "open" ? MAX_PAGE_SIZE : undefined;
  return createPagedQuery(["surveys", "list", state], async (page) =>
    cachePageItems(await fetchSurveys({ state, limit, ...page }), getSurveyKey),
  );
}

export function useSurveys(state) {
  return usePagedQuery(createSurveysQuery(state));
}

export function useSurvey(id) {
  return useQuery({ queryKey: getSurveyKey(id), queryFn: () => fetchSurvey(id) });
}

export function useSurveyResults(id) {
  // No socket event announces an answer, so the results refetch whenever they are opened.
  return useQuery({
    queryKey: ["surveys", "results", id],
    queryFn: () => fetchSurveyResults(id),
    staleTime: 0,
  });
}

export function useSurveyTexts(id, questionId) {
  const fetchPage = (page) => fetchSurveyTexts(id, { questionId, limit: MAX_PAGE_SIZE, ...page });
  return usePagedQuery(
    createPagedQuery(["surveys", "texts", id, questionId], fetchPage, EPHEMERAL_QUERY),
  );
}

/** The responses in the outbox, as a Map from survey id to write. */
export function useQueuedResponses() {
  const writes = useQueuedWrites((write) => write.kind === RESPONSE_KIND);
  return new Map(writes.map((write) => [write.context.surveyId, write]));
}
