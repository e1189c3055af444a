import { useNavigation } from "@react-navigation/native";
import ImageOff from "lucide-react-native/icons/image-off";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { removeMember, reportGroupChange, setGroupPhoto } from "../../hooks/chats/chatWrites";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import { confirmAction } from "../../libs/confirmation";
import MenuRow from "../MenuRow";
import MenuSection from "../MenuSection";
import AddMembersSheet from "./AddMembersSheet";
import RenameGroupSheet from "./RenameGroupSheet";

export default function GroupActions({ chat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: t("chats.leave"),
      message: t("chats.leaveMessage"),
      confirmLabel: t("chats.leave"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    reportGroupChange(removeMember(chat, user.id));
    navigation.popToTop();
  }

  return (
    <>
      <MenuSection>
        {chat.canManage && (
          <>
            <MenuRow
              icon={UserPlus}
              label={t("people.addPeople")}
              hint={t("chats.historyHint")}
              onPress={() => setSheetName("addMembers")}
            />
            <MenuRow
              icon={Pencil}
              label={t("chats.rename")}
              onPress={() => setSheetName("rename")}
            />
          </>
        )}
        {chat.canManage && chat.photoId && (
          <MenuRow
            icon={ImageOff}
            label={t("chats.removePicture")}
            onPress={() => reportGroupChange(setGroupPhoto(chat, null))}
          />
        )}
        <MenuRow isDestructive icon={LogOut} label={t("chats.leave")} onPress={confirmLeaving} />
      </MenuSection>
      {sheetName === "addMembers" && <AddMembersSheet chat={chat} onClose={closeSheet} />}
      {sheetName === "rename" && <RenameGroupSheet chat={chat} onClose={closeSheet} />}
    </>
  );
}
