import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Shield from "lucide-react-native/icons/shield";
import User from "lucide-react-native/icons/user";
import UserMinus from "lucide-react-native/icons/user-minus";
import { removeMember, reportGroupChange, setMemberAdmin } from "../../hooks/chats/chatWrites";
import useTranslation from "../../hooks/useTranslation";
import { confirmAction } from "../../libs/confirmation";
import ActionSheet from "../ActionSheet";

export default function MemberActionSheet({ chat, member, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t("chats.removeMember"),
      message: t("chats.removeMemberMessage", { name: member.displayName }),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) reportGroupChange(removeMember(chat, member.id));
  }

  const actions = [
    {
      label: t("chats.sendMessage"),
      icon: MessageCircle,
      onPress: () => navigation.navigate("DirectChat", { userId: member.id }),
    },
    {
      label: t("chats.viewProfile"),
      icon: User,
      onPress: () => navigation.navigate("Person", { id: member.id }),
    },
    chat.canManage && {
      label: member.isAdmin ? t("chats.removeAdmin") : t("chats.makeAdmin"),
      icon: Shield,
      onPress: () => reportGroupChange(setMemberAdmin(chat, member.id, !member.isAdmin)),
    },
    chat.canManage && {
      label: t("chats.removeMember"),
      icon: UserMinus,
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ];
  return <ActionSheet title={member.displayName} actions={actions} onClose={onClose} />;
}
