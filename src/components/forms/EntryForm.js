import Lock from "lucide-react-native/icons/lock";
import { getFormTexts } from "../../../common/forms";
import { formatPersonName } from "../../helpers/format";
import useEntryForm from "../../hooks/forms/useEntryForm";
import useTranslatedContent from "../../hooks/translation/useTranslatedContent";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Notice from "../Notice";
import IntroPanel from "../questions/IntroPanel";
import QuestionList from "../questions/QuestionList";
import SubmitError from "../questions/SubmitError";

/** Says who reads an entry to `definition`, or why none can be sent. */
function RecipientNotice({ definition }) {
  const { t } = useTranslation();
  if (definition.state === "closed")
    return <Notice tone="warning" message={t("errors.form_closed")} />;
  if (!definition.isOwnerActive)
    return <Notice tone="warning" message={t("forms.needsOwnerNotice")} />;
  if (!definition.canSubmit) return <Notice message={t("questions.notInAudience")} />;
  const name = formatPersonName(definition.owner);
  return <Notice icon={Lock} message={t("forms.recipientNotice", { name })} />;
}

/** Fills in `definition`, a form as the API returns it. `onEdit` is called on each change. */
export default function EntryForm({ definition, refusedWrite, onEdit }) {
  const { t } = useTranslation();
  const { title, description, fields, language, canSubmit } = definition;
  const translation = useTranslatedContent({ language, texts: getFormTexts(definition) });
  const { form, photos, sendEntry } = useEntryForm(definition, { refusedWrite, onEdit });
  return (
    <>
      <IntroPanel title={title} description={description} translation={translation} />
      <RecipientNotice definition={definition} />
      <QuestionList form={form} questions={fields} getText={translation.getText} photos={photos} />
      <SubmitError form={form} />
      <ButtonRow>
        <Button
          label={t("common.send")}
          disabled={!canSubmit}
          isBusy={form.formState.isSubmitting}
          onPress={sendEntry}
        />
      </ButtonRow>
    </>
  );
}
