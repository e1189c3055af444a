import { useNavigation } from "@react-navigation/native";
import { confirmAction } from "../../libs/confirmation";
import { showToast } from "../../libs/toast";
import useTranslation from "../useTranslation";
import useAdminMutation from "./useAdminMutation";

/**
 * Returns `confirmDeletion(entity, message)`, which asks, calls `deleteEntity(id)` and closes the
 * screen. `deleteEntity` resolves to false when the admin declines a further question.
 */
export default function useEntityDeletion(deleteEntity) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useAdminMutation((id) => deleteEntity(id));

  function closeScreen(result) {
    if (result === false) return;
    showToast(t("common.deleted"));
    navigation.goBack();
  }

  return async function confirmDeletion({ id, name }, message) {
    const isConfirmed = await confirmAction({
      title: t("admin.deleteTitle", { name }),
      message,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id, { onSuccess: closeScreen });
  };
}
