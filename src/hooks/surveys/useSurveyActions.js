import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { confirmAction } from "../../libs/confirmation";
import { submitAction } from "../../libs/outbox/submitAction";
import { createSurveyWrite } from "./surveyWrites";

export default function useSurveyActions(survey) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const url = `/surveys/${survey.id}`;

  async function closeSurvey() {
    const isConfirmed = await confirmAction({
      title: t("surveys.closeTitle"),
      message: t("surveys.closeMessage"),
      confirmLabel: t("surveys.closeNow"),
    });
    if (!isConfirmed) return;
    const request = { method: "PATCH", url, data: { state: "closed" } };
    await submitAction(createSurveyWrite(survey, request), t("common.saved"));
  }

  async function deleteSurvey() {
    const isConfirmed = await confirmAction({
      title: t("surveys.deleteTitle"),
      message: t("surveys.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const write = createSurveyWrite(survey, { method: "DELETE", url });
    if (await submitAction(write, t("common.deleted"))) navigation.goBack();
  }

  return { closeSurvey, deleteSurvey };
}
