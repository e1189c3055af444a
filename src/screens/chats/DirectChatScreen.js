import { useEffect } from "react";
import LoadingState from "../../components/LoadingState";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { startDirectChat } from "../../hooks/chats/chatWrites";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import usePerson from "../../hooks/people/usePerson";
import useTranslation from "../../hooks/useTranslation";
import { showErrorToast } from "../../libs/toast";

/** Replaces itself with the direct chat with `userId`. */
export default function DirectChatScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const query = usePerson(route.params.userId);
  const partner = query.data;

  useEffect(() => {
    if (!partner) return;
    const openChat = (id) => navigation.isFocused() && navigation.replace("Chat", { id });
    if (partner.id === currentUserId) navigation.replace("NewChat");
    else startDirectChat(currentUserId, partner).then(openChat, showErrorToast);
  }, [navigation, currentUserId, partner]);

  return (
    <Screen title={t("tabs.chats")}>
      <QueryState query={query}>{() => <LoadingState />}</QueryState>
    </Screen>
  );
}
