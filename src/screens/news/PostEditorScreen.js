import Lock from "lucide-react-native/icons/lock";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import LoadingState from "../../components/LoadingState";
import PostForm from "../../components/news/postEditor/PostForm";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import useChannels from "../../hooks/news/useChannels";
import useEditSession from "../../hooks/news/useEditSession";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";

export default function PostEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const postId = route.params?.id;
  const isAdmin = useHasRole("admin");
  const channelsQuery = useChannels();
  const { query: postQuery, session, restartSession } = useEditSession(postId);
  const channels = channelsQuery.data?.filter((channel) => channel.canPublish);
  const isNew = !postId || session?.version === 0;
  const title = isNew ? t("news.newPost") : t("news.editPost");

  if (!channels || !session) {
    return (
      <Screen title={title}>
        <QueryState query={channels ? postQuery : channelsQuery}>
          {() => <LoadingState />}
        </QueryState>
      </Screen>
    );
  }
  if (channels.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={Lock}
          title={t("news.editor.noChannel")}
          hint={t("news.editor.noChannelHint")}
        >
          {isAdmin && (
            <Button
              variant="secondary"
              label={t("admin.channels")}
              onPress={() => navigation.navigate("AdminChannels")}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <PostForm
      key={session.editSessionId}
      title={title}
      session={session}
      channels={channels}
      onRestart={restartSession}
    />
  );
}
