import EyeOff from "lucide-react-native/icons/eye-off";
import Trash from "lucide-react-native/icons/trash";
import { createDeleteWrite, createHideWrite } from "../../hooks/cards/cardWrites";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useReportAction from "../../hooks/trust/useReportAction";
import useTranslation from "../../hooks/useTranslation";
import { submitAction } from "../../libs/outbox/submitAction";
import MenuButton from "../MenuButton";

export default function CardMenu({ card }) {
  const { t } = useTranslation();
  const { id: userId } = useCurrentUser();
  const reportAction = useReportAction({ type: "card", id: card.id });

  const hideQuestion = {
    title: t("cards.hideTitle"),
    message: t("cards.hideMessage"),
    confirmLabel: t("cards.hide"),
  };
  const deleteQuestion = {
    title: t("cards.deleteTitle"),
    message: t("cards.deleteMessage"),
    confirmLabel: t("common.delete"),
    isDestructive: true,
  };
  const canHide = card.recipient.id === userId && card.visibility === "public";
  const actions = [
    canHide && {
      label: t("cards.hide"),
      icon: EyeOff,
      onPress: () => submitAction(createHideWrite(card), t("common.saved"), hideQuestion),
    },
    card.sender.id === userId && {
      label: t("common.delete"),
      icon: Trash,
      isDestructive: true,
      onPress: () => submitAction(createDeleteWrite(card), t("common.deleted"), deleteQuestion),
    },
    card.sender.id !== userId && reportAction,
  ];
  return <MenuButton tone="muted" actions={actions} />;
}
