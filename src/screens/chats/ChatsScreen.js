import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useCallback } from "react";
import { View } from "react-native";
import ChatHeading from "../../components/chats/ChatHeading";
import ChatList from "../../components/chats/ChatList";
import ChatPane from "../../components/chats/ChatPane";
import EmptyState from "../../components/EmptyState";
import Header from "../../components/Header";
import NotificationBell from "../../components/notifications/NotificationBell";
import Screen from "../../components/Screen";
import SearchButton from "../../components/search/SearchButton";
import { END_BORDER } from "../../constants/borders";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";

/** Serves the routes Chats and Chat: the list or the chat, and both side by side when wide. */
export default function ChatsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { id: chatId, sourceId, writeId } = route.params ?? {};
  const title = t("tabs.chats");

  const openChat = useCallback(
    ({ id }) => {
      if (chatId) navigation.replaceParams({ id });
      else navigation.navigate("Chat", { id });
    },
    [navigation, chatId],
  );

  const list = <ChatList selectedId={chatId} onSelect={openChat} />;
  const heading = chatId && <ChatHeading key={chatId} chatId={chatId} />;
  const pane = chatId && (
    <ChatPane key={`${chatId}:${sourceId}`} chatId={chatId} sourceId={sourceId} writeId={writeId} />
  );

  if (!isWide) {
    return (
      <Screen title={title} center={heading} end={!chatId && <NotificationBell />}>
        {pane ?? list}
      </Screen>
    );
  }
  // Back would only lead to the list that is already in view.
  const isAboveList = navigation.getState().routes.at(-2)?.name === "Chats";
  return (
    <Screen title={title} hasHeader={false}>
      <View className="flex-1 flex-row">
        <View className="w-[380px] border-border" style={END_BORDER}>
          <Header
            title={title}
            start={isAboveList ? <SearchButton /> : undefined}
            end={<NotificationBell />}
          />
          {list}
        </View>
        <View className="flex-1">
          {heading && (
            <View className="min-h-14 justify-center border-b border-border bg-surface px-4">
              {heading}
            </View>
          )}
          {pane ?? (
            <EmptyState
              icon={MessagesSquare}
              title={t("chats.chooseTitle")}
              hint={t("chats.chooseHint")}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
