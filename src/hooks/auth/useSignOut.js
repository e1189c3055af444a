import { confirmAction } from "../../libs/confirmation";
import { signOut } from "../../libs/session";
import { selectUnsentWrites } from "../../redux/slice/outboxSlice";
import { store } from "../../redux/store";
import useTranslation from "../useTranslation";

/** Returns a function that signs out, after a warning when that would discard unsent writes. */
export default function useSignOut() {
  const { t } = useTranslation();
  return async function confirmSignOut() {
    const unsentCount = selectUnsentWrites(store.getState()).filter(
      (write) => !write.isDisposable,
    ).length;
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
