import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import User from "lucide-react-native/icons/user";
import { View } from "react-native";
import { formatChatTitle } from "../../helpers/chats/chatText";
import { reportGroupChange, setChatMuted, setGroupPhoto } from "../../hooks/chats/chatWrites";
import useTranslation from "../../hooks/useTranslation";
import { showErrorToast } from "../../libs/toast";
import AppText from "../AppText";
import AttachButton from "../media/AttachButton";
import MenuRow from "../MenuRow";
import MenuSection from "../MenuSection";
import SwitchRow from "../SwitchRow";
import ChatAvatar from "./ChatAvatar";
import GroupActions from "./GroupActions";

export default function ChatSettings({ chat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-4">
      <View className="items-center gap-2 py-2">
        <ChatAvatar chat={chat} size={88} />
        <AppText variant="title" align="center">
          {formatChatTitle(chat)}
        </AppText>
        {chat.canManage && (
          <AttachButton
            accept={["image"]}
            icon={Camera}
            label={t("chats.changePicture")}
            onFiles={([file]) => reportGroupChange(setGroupPhoto(chat, file))}
          />
        )}
      </View>
      <MenuSection>
        {chat.partner && (
          <MenuRow
            icon={User}
            label={t("chats.viewProfile")}
            onPress={() => navigation.navigate("Person", { id: chat.partner.id })}
          />
        )}
        <MenuRow
          icon={Images}
          label={t("chats.media")}
          hint={t("chats.mediaHint")}
          onPress={() => navigation.navigate("ChatMedia", { id: chat.id })}
        />
        <View className="bg-surface px-4 py-1">
          <SwitchRow
            label={t("chats.mute")}
            hint={t("chats.muteHint")}
            value={chat.isMuted}
            onChange={(isMuted) => setChatMuted(chat, isMuted).catch(showErrorToast)}
          />
        </View>
      </MenuSection>
      {chat.kind === "group" && <GroupActions chat={chat} />}
    </View>
  );
}
