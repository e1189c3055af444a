import { getLanguageOptions, getRoleOptions } from "../../helpers/adminText";
import useUserForm from "../../hooks/admin/useUserForm";
import useTranslation from "../../hooks/useTranslation";
import FormField from "../FormField";
import GroupsField from "../people/GroupsField";
import SelectField from "../SelectField";
import FormActions from "./FormActions";

// The browser must not offer the admin's own name and address for someone else's account.
const VERBATIM_INPUT = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" };

/** Edits `user`, or creates one when it is undefined. */
export default function UserForm({ user, onSaved }) {
  const { t } = useTranslation();
  const { form, submitForm } = useUserForm(user, onSaved);
  const languageOptions = [
    { value: null, label: t("admin.deviceLanguage") },
    ...getLanguageOptions(user?.preferredLanguage),
  ];
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label={t("adminFields.displayName")}
        {...VERBATIM_INPUT}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("username")}
      />
      <FormField
        form={form}
        name="username"
        label={t("adminFields.username")}
        hint={t("admin.usernameHint")}
        {...VERBATIM_INPUT}
      />
      <FormField
        form={form}
        name="role"
        component={SelectField}
        label={t("adminFields.role")}
        options={getRoleOptions()}
      />
      <FormField
        form={form}
        name="groupIds"
        component={GroupsField}
        label={t("admin.groups")}
        excludesEveryone
      />
      <FormField
        form={form}
        name="preferredLanguage"
        component={SelectField}
        label={t("common.language")}
        options={languageOptions}
      />
      <FormField
        form={form}
        name="email"
        label={t("admin.optionalEmail")}
        hint={user?.isEmailConfirmed ? undefined : t("admin.emailHint")}
        inputMode="email"
        {...VERBATIM_INPUT}
      />
      <FormActions
        form={form}
        submitLabel={user ? undefined : t("admin.createUser")}
        onSubmit={submitForm}
      />
    </>
  );
}
