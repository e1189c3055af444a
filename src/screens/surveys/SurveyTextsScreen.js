import MessageSquare from "lucide-react-native/icons/message-square";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import Panel from "../../components/Panel";
import Screen from "../../components/Screen";
import TextAnswer from "../../components/surveys/TextAnswer";
import UserText from "../../components/UserText";
import { useSurvey, useSurveyTexts } from "../../hooks/surveys/useSurveys";
import useTranslation from "../../hooks/useTranslation";

export default function SurveyTextsScreen({ route }) {
  const { t } = useTranslation();
  const { id, questionId } = route.params;
  const question = useSurvey(id).data?.questions.find((candidate) => candidate.id === questionId);
  const query = useSurveyTexts(id, questionId);
  return (
    <Screen title={t("surveys.results")}>
      <PagedList
        query={query}
        header={
          question && <UserText variant="heading" className="mx-5 mt-4" text={question.text} />
        }
        empty={<EmptyState icon={MessageSquare} title={t("surveys.noAnswersTitle")} />}
        renderItem={(answer) => (
          <Panel className="mx-4 mt-3">
            <TextAnswer key={answer.id} answer={answer} />
          </Panel>
        )}
      />
    </Screen>
  );
}
