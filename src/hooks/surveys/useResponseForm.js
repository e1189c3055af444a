import { submitWrite } from "../../libs/outbox";
import { showWriteToast } from "../../libs/toast";
import useAnswerForm from "../questions/useAnswerForm";
import useTranslation from "../useTranslation";
import { createSurveyWrite } from "./surveyWrites";
import { RESPONSE_KIND } from "./useSurveys";

export default function useResponseForm(survey, refusedWrite) {
  const { t } = useTranslation();
  const { form, clearDraft } = useAnswerForm({
    draftKey: `survey:${survey.id}`,
    questions: survey.questions,
    refusedWrite,
  });

  const sendResponse = form.createSubmitHandler(async ({ answers }) => {
    // The request has no id, so that nothing from this device reaches an anonymous survey.
    const request = { method: "POST", url: `/surveys/${survey.id}/responses`, data: { answers } };
    const write = createSurveyWrite(survey, request, {
      kind: RESPONSE_KIND,
      editRoute: { name: "Survey", params: { id: survey.id } },
    });
    const outcome = await submitWrite(write, { replacesId: refusedWrite?.id });
    clearDraft();
    showWriteToast(
      outcome,
      outcome.result?.wasAlreadyAnswered ? t("errors.survey_answered") : t("surveys.answersSent"),
    );
  });

  return { form, sendResponse };
}
