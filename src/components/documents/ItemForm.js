import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import FormError from "../FormError";
import FormField from "../FormField";
import ScrollBody from "../ScrollBody";

/** A form of a name in the field `fieldName`, followed by `children` and the save button. */
export default function ItemForm({ form, submitForm, fieldName, children }) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <FormField
        autoFocus
        form={form}
        name={fieldName}
        label={t("common.name")}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {children}
      <FormError form={form} />
      <ButtonRow>
        <Button
          label={t("common.save")}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </ScrollBody>
  );
}
