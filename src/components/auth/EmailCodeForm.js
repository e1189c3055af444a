import { useEmailCodeForm } from "../../hooks/auth/recoveryEmail";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import FormError from "../FormError";
import Notice from "../Notice";
import CodeField from "./CodeField";

export default function EmailCodeForm({ email, onRequestNewCode }) {
  const { t } = useTranslation();
  const { form, submitForm } = useEmailCodeForm();
  return (
    <>
      <Notice message={t("email.codeSent", { email })} />
      <CodeField form={form} className="md:max-w-sm" onSubmitEditing={submitForm} />
      <FormError form={form} />
      <ButtonRow>
        <Button
          label={t("email.confirm")}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
        <Button variant="secondary" label={t("auth.requestNewCode")} onPress={onRequestNewCode} />
      </ButtonRow>
    </>
  );
}
