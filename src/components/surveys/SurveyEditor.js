import { SURVEY_QUESTION_KINDS } from "../../../common/questions";
import useSurveyEditor from "../../hooks/surveys/useSurveyEditor";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import DateTimeField from "../DateTimeField";
import FormField from "../FormField";
import Notice from "../Notice";
import EditorBody from "../questions/EditorBody";
import QuestionBuilder from "../questions/QuestionBuilder";
import QuestionPreview from "../questions/QuestionPreview";
import SubmitError from "../questions/SubmitError";
import SwitchRow from "../SwitchRow";
import AnonymityNotice from "./AnonymityNotice";

function SurveySettings({ form, state }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="closesAt"
        component={DateTimeField}
        label={t("surveys.closingTime")}
        disabled={state === "closed"}
      />
      <FormField
        form={form}
        name="anonymous"
        component={SwitchRow}
        label={t("surveys.anonymous")}
        hint={t("surveys.anonymousHint")}
        disabled={state !== "draft"}
      />
      <FormField
        form={form}
        name="showResults"
        component={SwitchRow}
        label={t("surveys.showResults")}
        hint={t("surveys.sharedResultsNotice")}
      />
    </>
  );
}

function renderPreview(values) {
  return (
    <>
      <AnonymityNotice survey={values} />
      <QuestionPreview questions={values.questions} />
    </>
  );
}

/** Takes the parameters of `useSurveyEditor`. */
export default function SurveyEditor(props) {
  const { t } = useTranslation();
  const { form, saveSurvey, openSurvey } = useSurveyEditor(props);
  const { isSubmitting } = form.formState;
  const state = props.survey?.state ?? "draft";
  const settings = <SurveySettings form={form} state={state} />;

  if (state !== "draft") {
    return (
      <EditorBody form={form} settings={settings} renderPreview={renderPreview}>
        <Notice message={t("errors.survey_frozen")} />
        <SubmitError form={form} />
        <ButtonRow>
          <Button label={t("common.save")} isBusy={isSubmitting} onPress={saveSurvey} />
        </ButtonRow>
      </EditorBody>
    );
  }
  return (
    <EditorBody form={form} settings={settings} renderPreview={renderPreview}>
      <QuestionBuilder form={form} name="questions" kinds={SURVEY_QUESTION_KINDS} />
      <SubmitError form={form} />
      <ButtonRow>
        <Button label={t("surveys.openSurvey")} isBusy={isSubmitting} onPress={openSurvey} />
        <Button
          variant="neutral"
          label={t("surveys.saveDraft")}
          disabled={isSubmitting}
          onPress={saveSurvey}
        />
      </ButtonRow>
    </EditorBody>
  );
}
