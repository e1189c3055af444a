import { useFormState } from "react-hook-form";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import FormError from "../FormError";

/** The end of a console form: its error, the submit button and, with `onDelete`, a delete button. */
export default function FormActions({ form, submitLabel, onSubmit, onDelete }) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <FormError form={form} />
      <ButtonRow>
        <Button label={submitLabel ?? t("common.save")} isBusy={isSubmitting} onPress={onSubmit} />
        {onDelete && <Button variant="danger" label={t("common.delete")} onPress={onDelete} />}
      </ButtonRow>
    </>
  );
}
