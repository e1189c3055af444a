import CircleCheck from "lucide-react-native/icons/circle-check";
import { canAnswerSurvey } from "../../../common/surveys";
import useResponseForm from "../../hooks/surveys/useResponseForm";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Notice from "../Notice";
import WriteStatus from "../outbox/WriteStatus";
import QuestionList from "../questions/QuestionList";
import SubmitError from "../questions/SubmitError";

/** Says why `survey` takes no answer from the user. */
function ResponseStatus({ survey, queuedResponse }) {
  const { t } = useTranslation();
  if (survey.answered || queuedResponse?.state === "sent") {
    return <Notice icon={CircleCheck} message={t("surveys.answeredNotice")} />;
  }
  if (queuedResponse) return <WriteStatus write={queuedResponse} />;
  return <Notice message={t("errors.survey_closed")} />;
}

/** The questions of `survey` and the send button. `refusedWrite` is a response being corrected. */
export default function SurveyResponse({ survey, queuedResponse, refusedWrite, getText }) {
  const { t } = useTranslation();
  const { form, sendResponse } = useResponseForm(survey, refusedWrite);
  const { isSubmitting } = form.formState;
  // A response is in the outbox while it is being submitted, and a refusal then shows in the form.
  const isQueued = Boolean(queuedResponse) && !refusedWrite && !isSubmitting;
  const canAnswer = canAnswerSurvey(survey) && !isQueued;
  return (
    <>
      {canAnswer ? (
        <>
          <QuestionList form={form} questions={survey.questions} getText={getText} />
          <SubmitError form={form} />
        </>
      ) : (
        <ResponseStatus survey={survey} queuedResponse={queuedResponse} />
      )}
      {survey.state === "open" && (
        <ButtonRow>
          <Button
            label={t("surveys.sendAnswers")}
            disabled={!canAnswer}
            isBusy={isSubmitting}
            onPress={sendResponse}
          />
        </ButtonRow>
      )}
    </>
  );
}
