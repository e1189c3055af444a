import Images from "lucide-react-native/icons/images";
import { View } from "react-native";
import EmptyState from "../../components/EmptyState";
import AttachmentList from "../../components/media/AttachmentList";
import PagedList from "../../components/PagedList";
import PersonRow from "../../components/people/PersonRow";
import Screen from "../../components/Screen";
import { formatDate } from "../../helpers/format";
import { useMediaMessages } from "../../hooks/chats/useChat";
import useTranslation from "../../hooks/useTranslation";

export default function ChatMediaScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useMediaMessages(route.params.id);
  return (
    <Screen title={t("chats.media")}>
      <PagedList
        query={query}
        empty={
          <EmptyState icon={Images} title={t("chats.mediaEmpty")} hint={t("chats.mediaHint")} />
        }
        renderItem={(message) => (
          <View key={message.id} className="mx-4 mt-3 overflow-hidden rounded-2xl bg-surface">
            <PersonRow
              person={message.sender}
              hint={formatDate(message.sentAt, "dateTime")}
              onPress={() => navigation.popTo("Chat", { id: message.chatId, sourceId: message.id })}
            />
            <View className="px-4 pb-4">
              <AttachmentList files={message.attachments} />
            </View>
          </View>
        )}
      />
    </Screen>
  );
}
