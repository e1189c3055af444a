import usePasswordForm from "../../hooks/auth/usePasswordForm";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import FormError from "../FormError";
import CurrentPasswordField from "./CurrentPasswordField";
import NewPasswordField from "./NewPasswordField";

/** Changes the password. It asks for the current one unless `currentPassword` is given. */
export default function PasswordForm({ currentPassword, buttonClassName, onChanged }) {
  const { t } = useTranslation();
  const { form, submitForm } = usePasswordForm({ currentPassword, onChanged });
  return (
    <>
      {!currentPassword && (
        <CurrentPasswordField
          form={form}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
      )}
      <NewPasswordField form={form} onSubmitEditing={submitForm} />
      <FormError form={form} />
      <Button
        label={t("auth.savePassword")}
        isBusy={form.formState.isSubmitting}
        className={buttonClassName}
        onPress={submitForm}
      />
    </>
  );
}
