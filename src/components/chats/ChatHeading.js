import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatChatTitle } from "../../helpers/chats/chatText";
import { formatPersonName } from "../../helpers/format";
import { useChat } from "../../hooks/chats/useChat";
import { useTypingPerson } from "../../hooks/chats/useTyping";
import usePerson from "../../hooks/people/usePerson";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Touchable from "../Touchable";
import ChatAvatar from "./ChatAvatar";

/** The chat's picture, its name and who is typing. It opens the chat's details. */
export default function ChatHeading({ chatId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chat } = useChat(chatId);
  const typingPerson = useTypingPerson(chatId);
  const partner = usePerson(chat?.partner?.id).data;
  if (!chat) {
    return (
      <AppText role="heading" variant="heading" tone="brand" align="center">
        {t("tabs.chats")}
      </AppText>
    );
  }

  const partnerText =
    partner?.isActive === false ? t("people.formerColleague") : partner?.groupNames?.join(" · ");
  const idleText = chat.partner
    ? partnerText || t("chats.details")
    : t("people.count", { count: chat.memberCount });
  return (
    <Touchable
      accessibilityHint={t("chats.details")}
      className="min-h-11 flex-row items-center gap-3 rounded-xl"
      onPress={() => navigation.navigate("ChatDetails", { id: chatId })}
    >
      <ChatAvatar chat={chat} size={40} />
      <View className="flex-1">
        <AppText role="heading" variant="heading" tone="brand" numberOfLines={1}>
          {formatChatTitle(chat)}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {typingPerson ? t("chats.typing", { name: formatPersonName(typingPerson) }) : idleText}
        </AppText>
      </View>
    </Touchable>
  );
}
