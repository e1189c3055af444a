import { useNavigation } from "@react-navigation/native";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { formatNumber } from "../../helpers/format";
import useSurveyTranslation from "../../hooks/surveys/useSurveyTranslation";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import Notice from "../Notice";
import Panel from "../Panel";
import IntroPanel from "../questions/IntroPanel";
import RateDonut from "../RateDonut";
import ScrollBody from "../ScrollBody";
import QuestionResult from "./QuestionResult";
import SurveyPills from "./SurveyPills";

export default function SurveyResults({ survey, results }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const translation = useSurveyTranslation(survey);
  const { audienceCount, responseCount, includedCount } = results;
  const counts = {
    audience: formatNumber(audienceCount),
    responses: formatNumber(responseCount),
    included: formatNumber(includedCount),
  };
  return (
    <ScrollBody>
      <IntroPanel title={survey.title} translation={translation}>
        <SurveyPills survey={survey} />
      </IntroPanel>
      <Panel>
        <RateDonut
          label={t("surveys.responseRate")}
          hint={t("surveys.responseRateHint", counts)}
          count={responseCount}
          total={audienceCount}
        />
      </Panel>
      {includedCount < responseCount && (
        <Notice
          icon={ShieldCheck}
          message={
            survey.state === "closed" ? t("surveys.tooFewAnswers") : t("surveys.heldBack", counts)
          }
        />
      )}
      {responseCount === 0 && (
        <EmptyState
          icon={ChartColumn}
          title={t("surveys.noAnswersTitle")}
          hint={survey.state === "open" && t("surveys.noAnswersHint")}
        />
      )}
      {includedCount > 0 &&
        results.questions.map((question) => (
          <QuestionResult
            key={question.id}
            question={question}
            getText={translation.getText}
            onShowAllTexts={() =>
              navigation.navigate("SurveyTexts", { id: survey.id, questionId: question.id })
            }
          />
        ))}
    </ScrollBody>
  );
}
