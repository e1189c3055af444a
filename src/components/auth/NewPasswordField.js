import { MIN_PASSWORD_LENGTH } from "../../../common/auth";
import useTranslation from "../../hooks/useTranslation";
import FormField from "../FormField";
import PasswordField from "../PasswordField";

/** The field `newPassword` of a form. */
export default function NewPasswordField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="newPassword"
      component={PasswordField}
      label={t("auth.newPassword")}
      hint={t("auth.newPasswordHint", { limit: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
