import { canAnswerSurvey } from "../../../common/surveys";
import { useQueuedResponses, useSurveys } from "./useSurveys";

/** The number of open surveys that the user has yet to answer. */
export default function useOpenSurveyCount() {
  const { data: surveys = [] } = useSurveys("open");
  const queuedResponses = useQueuedResponses();
  return surveys.filter((survey) => canAnswerSurvey(survey) && !queuedResponses.has(survey.id))
    .length;
}
