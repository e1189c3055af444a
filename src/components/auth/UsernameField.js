import { useTranslation } from "react-i18next";
import FormField from "../FormField";

/** The field `username` of a form. */
export default function UsernameField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="username"
      label={t("auth.username")}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
