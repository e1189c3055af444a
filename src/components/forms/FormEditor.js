import { FORM_QUESTION_KINDS } from "../../../common/questions";
import useFormEditor from "../../hooks/forms/useFormEditor";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Notice from "../Notice";
import EditorBody from "../questions/EditorBody";
import QuestionBuilder from "../questions/QuestionBuilder";
import QuestionPreview from "../questions/QuestionPreview";
import SubmitError from "../questions/SubmitError";

/** Takes the parameters of `useFormEditor`. */
export default function FormEditor(props) {
  const { t } = useTranslation();
  const { form, saveForm } = useFormEditor(props);
  return (
    <EditorBody form={form} renderPreview={({ fields }) => <QuestionPreview questions={fields} />}>
      {props.definition && <Notice message={t("forms.versionNotice")} />}
      <QuestionBuilder form={form} name="fields" kinds={FORM_QUESTION_KINDS} />
      <SubmitError form={form} />
      <ButtonRow>
        <Button label={t("common.save")} isBusy={form.formState.isSubmitting} onPress={saveForm} />
      </ButtonRow>
    </EditorBody>
  );
}
