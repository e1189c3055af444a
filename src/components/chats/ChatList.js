import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MessageCirclePlus from "lucide-react-native/icons/message-circle-plus";
import { useCallback } from "react";
import { View } from "react-native";
import useChatList from "../../hooks/chats/useChatList";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../FloatingButton";
import FrozenWhileCovered from "../FrozenWhileCovered";
import PagedList from "../PagedList";
import ChatRow from "./ChatRow";

export default function ChatList({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, chats } = useChatList();
  const renderChat = useCallback(
    (chat) => <ChatRow chat={chat} isSelected={chat.id === selectedId} onSelect={onSelect} />,
    [selectedId, onSelect],
  );
  return (
    <FrozenWhileCovered>
      <View className="flex-1">
        <FloatingButton
          icon={MessageCirclePlus}
          label={t("chats.newChat")}
          onPress={() => navigation.navigate("NewChat")}
        />
        <PagedList
          query={query}
          items={chats}
          bottomPadding={FLOATING_BUTTON_CLEARANCE}
          empty={
            <EmptyState
              icon={MessageCircle}
              title={t("chats.emptyTitle")}
              hint={t("chats.emptyHint")}
            />
          }
          renderItem={renderChat}
        />
      </View>
    </FrozenWhileCovered>
  );
}
