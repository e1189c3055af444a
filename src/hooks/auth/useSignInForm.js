import { loginInputSchema } from "../../../common/auth";
import { formatDate } from "../../helpers/format";
import { signIn } from "../../libs/session";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";

export default function useSignInForm(username = "") {
  const { t } = useTranslation();
  const form = useSchemaForm(loginInputSchema, { username, password: "", keepSignedIn: true });
  const submitForm = form.createSubmitHandler(async (values) => {
    try {
      await signIn(values);
    } catch (error) {
      if (error.code !== "account_locked") throw error;
      const time = formatDate(error.details.lockedUntil, "time");
      form.setError("root", { message: t("auth.lockedUntil", { time }) });
    }
  });
  return { form, submitForm };
}
