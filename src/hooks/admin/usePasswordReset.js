import { resetPassword } from "../../api/admin";
import { confirmAction } from "../../libs/confirmation";
import useTranslation from "../useTranslation";
import useAdminMutation from "./useAdminMutation";

/** `credentials` is `{ temporaryPassword, passwordExpiresAt }` once the password was reset. */
export default function usePasswordReset(user) {
  const { t } = useTranslation();
  const { mutate, data: credentials, isPending } = useAdminMutation(() => resetPassword(user.id));

  async function confirmReset() {
    const isConfirmed = await confirmAction({
      title: t("admin.resetPassword"),
      message: t("admin.resetPasswordMessage", { name: user.displayName }),
      confirmLabel: t("admin.reset"),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmReset, credentials, isPending };
}
