import { useNavigation } from "@react-navigation/native";
import { submitAction } from "../../libs/outbox/submitAction";
import useTranslation from "../useTranslation";
import { createSurveyWrite } from "./surveyWrites";

export default function useSurveyActions(survey) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const url = `/surveys/${survey.id}`;

  async function closeSurvey() {
    const question = {
      title: t("surveys.closeTitle"),
      message: t("surveys.closeMessage"),
      confirmLabel: t("surveys.closeNow"),
    };
    const request = { method: "PATCH", url, data: { state: "closed" } };
    await submitAction(createSurveyWrite(survey, request), t("common.saved"), question);
  }

  async function deleteSurvey() {
    const question = {
      title: t("surveys.deleteTitle"),
      message: t("surveys.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    };
    const write = createSurveyWrite(survey, { method: "DELETE", url });
    if (await submitAction(write, t("common.deleted"), question)) navigation.goBack();
  }

  return { closeSurvey, deleteSurvey };
}
