import { useNavigation } from "@react-navigation/native";
import { eraseUser } from "../../api/trust";
import { confirmAction } from "../../libs/confirmation";
import { showToast } from "../../libs/toast";
import useAdminMutation from "../admin/useAdminMutation";
import useTranslation from "../useTranslation";

export default function useErasure(user) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending } = useAdminMutation(() => eraseUser(user.id), {
    onSuccess() {
      showToast(t("erasure.erased"));
      navigation.popTo("AdminUsers");
    },
  });

  async function confirmErasure() {
    const isConfirmed = await confirmAction({
      title: t("erasure.title", { name: user.displayName }),
      message: t("erasure.message"),
      confirmLabel: t("erasure.erase"),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmErasure, isPending };
}
