import useTranslation from "../../hooks/useTranslation";
import FormField from "../FormField";
import PasswordField from "../PasswordField";

/** The field `currentPassword` of a form. */
export default function CurrentPasswordField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="currentPassword"
      component={PasswordField}
      label={t("auth.currentPassword")}
      autoComplete="current-password"
      {...props}
    />
  );
}
