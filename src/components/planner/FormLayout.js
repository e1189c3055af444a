import { useFormState } from "react-hook-form";
import useTranslation from "../../hooks/useTranslation";
import ActionBar from "../ActionBar";
import Button from "../Button";
import FormError from "../FormError";
import Notice from "../Notice";
import ScrollBody from "../ScrollBody";

/** Scrolls the fields above a fixed submit button, so that a refusal is always in view. */
export default function FormLayout({ form, notice, submitLabel, onSubmit, children }) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const hasFieldErrors = Object.keys(errors).some((name) => name !== "root");
  const notices = (
    <>
      {notice}
      <FormError form={form} />
      {hasFieldErrors && <Notice tone="danger" message={t("errors.invalid_input")} />}
    </>
  );
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <ActionBar notices={notices}>
        <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
      </ActionBar>
    </>
  );
}
