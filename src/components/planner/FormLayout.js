import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../AppText";
import Button from "../Button";
import FormError from "../FormError";
import ScrollBody from "../ScrollBody";

/** Scrolls the fields above a fixed submit button, so that a refusal is always in view. */
export default function FormLayout({ form, notice, submitLabel, onSubmit, children }) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const hasFieldErrors = Object.keys(errors).some((name) => name !== "root");
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <View className="border-t border-border">
        <View className="w-full max-w-reading gap-2 self-center px-4 py-3">
          {notice}
          <FormError form={form} />
          {hasFieldErrors && (
            <AppText variant="small" tone="danger" align="center">
              {t("errors.invalid_input")}
            </AppText>
          )}
          <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
        </View>
      </View>
    </>
  );
}
