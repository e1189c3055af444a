import { useResetForm } from "../../hooks/auth/passwordReset";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Button from "../Button";
import FormError from "../FormError";
import Notice from "../Notice";
import CodeField from "./CodeField";
import NewPasswordField from "./NewPasswordField";

export default function ResetForm({ username, onReset, onRequestNewCode }) {
  const { t } = useTranslation();
  const { form, submitForm } = useResetForm({ username, onReset });
  return (
    <>
      <AppText role="status" tone="muted" align="center">
        {t("auth.resetCodeSent", { username })}
      </AppText>
      <CodeField form={form} onSubmitEditing={() => form.setFocus("newPassword")} />
      <NewPasswordField form={form} onSubmitEditing={submitForm} />
      <FormError form={form} />
      <Button
        label={t("auth.savePassword")}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Button variant="secondary" label={t("auth.requestNewCode")} onPress={onRequestNewCode} />
      <Notice message={t("auth.resetWithoutEmail")} />
    </>
  );
}
