import useTranslation from "../../hooks/useTranslation";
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
