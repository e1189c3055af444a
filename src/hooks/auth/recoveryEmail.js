import { useMutation, useQuery } from "@tanstack/react-query";
import { emailConfirmationInputSchema, emailInputSchema } from "../../../common/authAccount";
import { confirmEmail, deleteEmail, fetchEmailStatus, requestEmailChange } from "../../api/account";
import { confirmAction } from "../../libs/confirmation";
import { EPHEMERAL_QUERY, queryClient } from "../../libs/queryClient";
import { showErrorToast } from "../../libs/toast";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";

const EMAIL_KEY = ["auth", "email"];

async function storeEmailStatus(status) {
  // Returning from the mail app starts a refetch, whose older result must not replace `status`.
  await queryClient.cancelQueries({ queryKey: EMAIL_KEY });
  queryClient.setQueryData(EMAIL_KEY, status);
}

export function useEmailStatus() {
  return useQuery({ queryKey: EMAIL_KEY, queryFn: fetchEmailStatus, ...EPHEMERAL_QUERY });
}

export function useEmailForm({ email, onRequested }) {
  const { language } = useTranslation();
  const form = useSchemaForm(emailInputSchema, { email, currentPassword: "" });
  const submitForm = form.createSubmitHandler(async (values) => {
    await storeEmailStatus(await requestEmailChange({ ...values, language }));
    onRequested();
  });
  return { form, submitForm };
}

export function useEmailCodeForm() {
  const form = useSchemaForm(emailConfirmationInputSchema, { code: "" });
  const submitForm = form.createSubmitHandler(async (values) => {
    await storeEmailStatus(await confirmEmail(values));
  });
  return { form, submitForm };
}

export function useEmailRemoval() {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: deleteEmail,
    onSuccess: storeEmailStatus,
    onError: showErrorToast,
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t("email.removeTitle"),
      message: t("email.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmRemoval, isPending };
}
