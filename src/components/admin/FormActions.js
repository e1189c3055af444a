import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useLayout from "../../hooks/useLayout";
import Button from "../Button";
import FormError from "../FormError";

/** The end of a console form: its error, the submit button and, with `onDelete`, a delete button. */
export default function FormActions({ form, submitLabel, onSubmit, onDelete }) {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <FormError form={form} />
      <View className={hasRail ? "flex-row justify-between gap-3" : "gap-3"}>
        <Button
          className="min-w-40"
          label={submitLabel ?? t("common.save")}
          isBusy={isSubmitting}
          onPress={onSubmit}
        />
        {onDelete && <Button variant="danger" label={t("common.delete")} onPress={onDelete} />}
      </View>
    </>
  );
}
