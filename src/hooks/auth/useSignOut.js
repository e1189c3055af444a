import { useTranslation } from "react-i18next";
import { confirmAction } from "../../libs/confirmation";
import { signOut } from "../../libs/session";
import { useUnsentWrites } from "../outbox/useQueuedWrites";

/** Returns a function that signs out, after a warning when that would discard unsent writes. */
export default function useSignOut() {
  const { t } = useTranslation();
  const unsentCount = useUnsentWrites().filter((write) => !write.isDisposable).length;
  return async function confirmSignOut() {
    const isConfirmed =
      unsentCount === 0 ||
      (await confirmAction({
        title: t("auth.signOutTitle"),
        message: t("auth.signOutUnsent", { count: unsentCount }),
        confirmLabel: t("auth.signOutAnyway"),
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  };
}
