import { CODE_LENGTH } from "../../../common/authAccount";
import useTranslation from "../../hooks/useTranslation";
import FormField from "../FormField";

/** The field `code` of a form, for a mailed code. */
export default function CodeField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="code"
      label={t("auth.code")}
      hint={t("auth.codeHint", { length: CODE_LENGTH })}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
