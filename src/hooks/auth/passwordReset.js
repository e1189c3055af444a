import { useQuery } from "@tanstack/react-query";
import { resetInputSchema, resetRequestInputSchema } from "../../../common/authAccount";
import { confirmPasswordReset, requestPasswordReset } from "../../api/account";
import { fetchServerConfig } from "../../api/auth";
import { i18n } from "../../libs/i18n";
import { EPHEMERAL_QUERY } from "../../libs/queryClient";
import useSchemaForm from "../useSchemaForm";

export function useServerConfig() {
  return useQuery({ queryKey: ["auth", "config"], queryFn: fetchServerConfig, ...EPHEMERAL_QUERY });
}

export function useResetRequestForm({ username = "", onRequested }) {
  const form = useSchemaForm(resetRequestInputSchema, { username });
  const submitForm = form.createSubmitHandler(async (values) => {
    await requestPasswordReset({ ...values, language: i18n.language });
    onRequested(values.username);
  });
  return { form, submitForm };
}

export function useResetForm({ username, onReset }) {
  const form = useSchemaForm(resetInputSchema, { username, code: "", newPassword: "" });
  const submitForm = form.createSubmitHandler(async (values) => {
    await confirmPasswordReset(values);
    onReset();
  });
  return { form, submitForm };
}
