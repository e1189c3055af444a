import ChartColumn from "lucide-react-native/icons/chart-column";
import Pencil from "lucide-react-native/icons/pencil";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import QueuedWriteList from "../../components/outbox/QueuedWriteList";
import QueryState from "../../components/QueryState";
import IntroPanel from "../../components/questions/IntroPanel";
import QuestionPreview from "../../components/questions/QuestionPreview";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import AnonymityNotice from "../../components/surveys/AnonymityNotice";
import SurveyMenu from "../../components/surveys/SurveyMenu";
import SurveyPills from "../../components/surveys/SurveyPills";
import SurveyResponse from "../../components/surveys/SurveyResponse";
import { formatPersonName } from "../../helpers/format";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import { SURVEY_CHANGE_KIND } from "../../hooks/surveys/surveyWrites";
import { useQueuedResponses, useSurvey } from "../../hooks/surveys/useSurveys";
import useSurveyTranslation from "../../hooks/surveys/useSurveyTranslation";
import useTranslation from "../../hooks/useTranslation";

function SurveyBody({ survey, writeId, navigation }) {
  const { t } = useTranslation();
  const translation = useSurveyTranslation(survey);
  const queuedResponse = useQueuedResponses().get(survey.id);
  const refusedWrite = useQueuedWrite(writeId);
  const { id, state } = survey;
  const isOwnChange = (write) => write.kind === SURVEY_CHANGE_KIND && write.context.surveyId === id;

  return (
    <ScrollBody>
      <QueuedWriteList isMatch={isOwnChange} />
      <IntroPanel title={survey.title} description={survey.description} translation={translation}>
        <AppText variant="small" tone="muted">
          {t("surveys.askedBy", { name: formatPersonName(survey.author) })}
        </AppText>
        <SurveyPills survey={survey} />
      </IntroPanel>
      <AnonymityNotice survey={survey} />
      {state !== "draft" && survey.isInAudience ? (
        <SurveyResponse
          key={writeId}
          survey={survey}
          queuedResponse={queuedResponse}
          refusedWrite={refusedWrite}
          getText={translation.getText}
        />
      ) : (
        <>
          {state === "open" && <Notice message={t("questions.notInAudience")} />}
          {/* The key resets the tried answers when a draft's questions change. */}
          <QuestionPreview key={JSON.stringify(survey.questions)} questions={survey.questions} />
        </>
      )}
      {state === "draft" && survey.canManage && (
        <Button
          icon={Pencil}
          label={t("common.edit")}
          onPress={() => navigation.navigate("SurveyEditor", { id })}
        />
      )}
      {survey.canSeeResults && (
        <Button
          variant="secondary"
          icon={ChartColumn}
          label={t("surveys.results")}
          onPress={() => navigation.navigate("SurveyResults", { id })}
        />
      )}
    </ScrollBody>
  );
}

export default function SurveyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, writeId } = route.params;
  const query = useSurvey(id);
  return (
    <Screen title={t("surveys.survey")} end={query.data && <SurveyMenu survey={query.data} />}>
      <QueryState query={query}>
        {(survey) => (
          <SurveyBody key={id} survey={survey} writeId={writeId} navigation={navigation} />
        )}
      </QueryState>
    </Screen>
  );
}
