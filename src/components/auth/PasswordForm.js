import { useTranslation } from "react-i18next";
import usePasswordForm from "../../hooks/auth/usePasswordForm";
import Button from "../Button";
import FormError from "../FormError";
import FormField from "../FormField";
import PasswordField from "../PasswordField";
import NewPasswordField from "./NewPasswordField";

/** Changes the password. It asks for the current one unless `currentPassword` is given. */
export default function PasswordForm({ currentPassword, onChanged }) {
  const { t } = useTranslation();
  const { form, submitForm } = usePasswordForm({ currentPassword, onChanged });
  return (
    <>
      {!currentPassword && (
        <FormField
          form={form}
          name="currentPassword"
          component={PasswordField}
          label={t("auth.currentPassword")}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
      )}
      <NewPasswordField form={form} onSubmitEditing={submitForm} />
      <FormError form={form} />
      <Button
        label={t("auth.savePassword")}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
