import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Inbox from "lucide-react-native/icons/inbox";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import UserCheck from "lucide-react-native/icons/user-check";
import { useState } from "react";
import { getFormPermissions } from "../../../common/forms";
import useFormActions, { exportEntries } from "../../hooks/forms/useFormActions";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import MenuButton from "../MenuButton";
import PeopleSearchList from "../people/PeopleSearchList";
import Sheet from "../Sheet";

export default function FormMenu({ form }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isOwner, canEdit, canHandOver } = getFormPermissions(form, useCurrentUser());
  const { setFormState, handOverForm, deleteForm } = useFormActions(form);
  const [isChoosingOwner, setIsChoosingOwner] = useState(false);
  const { id } = form;

  const stateAction =
    form.state === "open"
      ? { icon: Lock, label: t("forms.closeForm"), onPress: () => setFormState("closed") }
      : { icon: LockOpen, label: t("forms.reopenForm"), onPress: () => setFormState("open") };
  const actions = [
    isOwner && {
      icon: Inbox,
      label: t("forms.inbox"),
      onPress: () => navigate("FormInbox", { formId: id }),
    },
    isOwner && { icon: Download, label: t("common.exportCsv"), onPress: () => exportEntries(form) },
    canEdit && {
      icon: Pencil,
      label: t("common.edit"),
      onPress: () => navigate("FormEditor", { id }),
    },
    canHandOver && {
      icon: UserCheck,
      isDeferred: true,
      label: t("forms.handOver"),
      onPress: () => setIsChoosingOwner(true),
    },
    isOwner && stateAction,
    canEdit && { icon: Trash, label: t("common.delete"), isDestructive: true, onPress: deleteForm },
  ];

  function selectOwner(person) {
    setIsChoosingOwner(false);
    handOverForm(person);
  }

  return (
    <>
      <MenuButton actions={actions} />
      {isChoosingOwner && (
        <Sheet isTall title={t("forms.handOver")} onClose={() => setIsChoosingOwner(false)}>
          <PeopleSearchList excludedIds={[form.owner.id]} onSelect={selectOwner} />
        </Sheet>
      )}
    </>
  );
}
