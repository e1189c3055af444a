import { useNavigation } from "@react-navigation/native";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ListChecks from "lucide-react-native/icons/list-checks";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { View } from "react-native";
import { canAnswerSurvey } from "../../../common/surveys";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import IconTile from "../IconTile";
import LabelWithHint from "../LabelWithHint";
import WriteStatus from "../outbox/WriteStatus";
import Panel from "../Panel";
import Touchable from "../Touchable";
import SurveyPills from "./SurveyPills";

export default function SurveyCard({ survey, queuedResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSurvey = () => navigation.navigate("Survey", { id: survey.id });
  const hasAnswerAction = survey.state === "open" && survey.isInAudience;
  const details = [
    t("questions.count", { count: survey.questions.length }),
    survey.anonymous ? t("surveys.anonymous") : t("surveys.named"),
  ];
  return (
    <Panel className="mx-4 mt-3">
      <Touchable className="gap-3 rounded-xl" onPress={openSurvey}>
        <View className="flex-row items-center gap-3">
          <IconTile
            icon={survey.anonymous ? ShieldCheck : ListChecks}
            tone={survey.state === "open" ? "brand" : "muted"}
          />
          <LabelWithHint label={survey.title} hint={details.join(" · ")} />
        </View>
        <SurveyPills survey={survey} />
      </Touchable>
      <WriteStatus write={queuedResponse} />
      {(hasAnswerAction || survey.canSeeResults) && (
        <View className="flex-row flex-wrap gap-2">
          {survey.canSeeResults && (
            <Button
              isCompact
              className="grow md:min-w-32 md:grow-0"
              variant="secondary"
              icon={ChartColumn}
              label={t("surveys.results")}
              onPress={() => navigation.navigate("SurveyResults", { id: survey.id })}
            />
          )}
          {hasAnswerAction && (
            <Button
              isCompact
              className="grow md:min-w-32 md:grow-0"
              label={t("surveys.answer")}
              disabled={!canAnswerSurvey(survey) || Boolean(queuedResponse)}
              onPress={openSurvey}
            />
          )}
        </View>
      )}
    </Panel>
  );
}
