import { useResetRequestForm } from "../../hooks/auth/passwordReset";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Button from "../Button";
import FormError from "../FormError";
import Notice from "../Notice";
import UsernameField from "./UsernameField";

export default function ResetRequestForm({ username, onRequested }) {
  const { t } = useTranslation();
  const { form, submitForm } = useResetRequestForm({ username, onRequested });
  return (
    <>
      <AppText tone="muted" align="center">
        {t("auth.resetHint")}
      </AppText>
      <UsernameField form={form} enterKeyHint="send" onSubmitEditing={submitForm} />
      <FormError form={form} />
      <Button
        label={t("auth.sendCode")}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Notice message={t("auth.resetWithoutEmail")} />
    </>
  );
}
