import { passwordInputSchema } from "../../../common/auth";
import { updatePassword } from "../../api/auth";
import { CURRENT_USER_KEY, queryClient } from "../../libs/queryClient";
import useSchemaForm from "../useSchemaForm";

export default function usePasswordForm({ currentPassword = "", onChanged }) {
  const form = useSchemaForm(passwordInputSchema, { currentPassword, newPassword: "" });
  const submitForm = form.createSubmitHandler(async (values) => {
    const user = await updatePassword(values);
    await queryClient.cancelQueries({ queryKey: CURRENT_USER_KEY });
    queryClient.setQueryData(CURRENT_USER_KEY, user);
    onChanged();
  });
  return { form, submitForm };
}
