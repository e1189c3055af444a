import ChatSettings from "../../components/chats/ChatSettings";
import MemberList from "../../components/chats/MemberList";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import { useChat } from "../../hooks/chats/useChat";
import useTranslation from "../../hooks/useTranslation";

function renderDetails(chat) {
  const settings = <ChatSettings chat={chat} />;
  if (chat.kind === "direct") return <ScrollBody>{settings}</ScrollBody>;
  return <MemberList chat={chat} header={settings} />;
}

export default function ChatDetailsScreen({ route }) {
  const { t } = useTranslation();
  const { query, chat } = useChat(route.params.id);
  return (
    <Screen title={t("chats.details")}>
      {chat ? renderDetails(chat) : <QueryState query={query} />}
    </Screen>
  );
}
