import { useEmailForm } from "../../hooks/auth/recoveryEmail";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import FormError from "../FormError";
import FormField from "../FormField";
import CurrentPasswordField from "./CurrentPasswordField";

/** Asks for an address, initially `email`, and sends a code to it. */
export default function EmailForm({ email, onRequested, onCancel }) {
  const { t } = useTranslation();
  const { form, submitForm } = useEmailForm({ email, onRequested });
  return (
    <>
      <FormField
        form={form}
        name="email"
        label={t("email.address")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("currentPassword")}
      />
      <CurrentPasswordField form={form} enterKeyHint="send" onSubmitEditing={submitForm} />
      <FormError form={form} />
      <ButtonRow>
        <Button
          label={t("auth.sendCode")}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
        {onCancel && <Button variant="text" label={t("common.cancel")} onPress={onCancel} />}
      </ButtonRow>
    </>
  );
}
