import { profileInputSchema } from "../../../common/people";
import { createProfileWrite } from "../../hooks/people/profileWrites";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useSchemaForm from "../../hooks/useSchemaForm";
import useTranslation from "../../hooks/useTranslation";
import { submitWrite } from "../../libs/outbox";
import { showWriteToast } from "../../libs/toast";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import FormError from "../FormError";
import FormField from "../FormField";

export default function DisplayNameForm() {
  const { t } = useTranslation();
  const { displayName, username } = useCurrentUser();
  const form = useSchemaForm(profileInputSchema, { displayName });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardGuard(isDirty);

  const submitForm = form.createSubmitHandler(async (values) => {
    showWriteToast(await submitWrite(createProfileWrite(values)), t("common.saved"));
    form.reset(values);
  });

  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label={t("people.displayName")}
        hint={t("people.usernameHint", { username })}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormError form={form} />
      {isDirty && (
        <ButtonRow>
          <Button label={t("common.save")} isBusy={isSubmitting} onPress={submitForm} />
        </ButtonRow>
      )}
    </>
  );
}
