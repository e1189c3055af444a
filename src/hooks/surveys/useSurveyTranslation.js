import { getSurveyTexts } from "../../../common/surveys";
import useTranslatedContent from "../translation/useTranslatedContent";

export default function useSurveyTranslation(survey) {
  return useTranslatedContent({ language: survey.language, texts: getSurveyTexts(survey) });
}
