import { updateUsers } from "../../api/admin";
import { confirmAction } from "../../libs/confirmation";
import { showToast } from "../../libs/toast";
import { useCurrentUser } from "../people/useCurrentUser";
import useTranslation from "../useTranslation";
import useAdminMutation from "./useAdminMutation";

/** Changes all of `userIds` at once. `applyChanges` takes the fields of `bulkChangesSchema`. */
export default function useUserChanges(userIds, onChanged) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { mutate, isPending } = useAdminMutation(updateUsers, {
    onSuccess() {
      showToast(t("common.saved"));
      onChanged?.();
    },
  });
  const ownAccountWarning = userIds.includes(currentUser.id) ? t("admin.ownAccountWarning") : "";
  const applyChanges = (changes) => mutate({ userIds, ...changes });

  async function confirmChanges(changes, { message, ...confirmation }) {
    const fullMessage = `${message} ${ownAccountWarning}`.trim();
    if (await confirmAction({ ...confirmation, message: fullMessage })) applyChanges(changes);
  }

  function confirmDeactivation() {
    return confirmChanges(
      { status: "deactivated" },
      {
        title: t("admin.deactivateTitle", { count: userIds.length }),
        message: t("admin.deactivateMessage"),
        confirmLabel: t("admin.deactivate"),
        isDestructive: true,
      },
    );
  }

  return { applyChanges, confirmChanges, confirmDeactivation, isPending };
}
