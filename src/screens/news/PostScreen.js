import { isAccessError } from "../../api/errors";
import PostMenu from "../../components/news/PostMenu";
import PostThread from "../../components/news/PostThread";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { usePost } from "../../hooks/news/usePosts";
import useTranslation from "../../hooks/useTranslation";

export default function PostScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePost(route.params.id);
  const post = isAccessError(query.error) ? undefined : query.data;
  return (
    <Screen
      title={post?.channelName ?? t("tabs.news")}
      end={post?.canEdit && <PostMenu post={post} onDeleted={() => navigation.goBack()} />}
    >
      <QueryState query={query}>{() => <PostThread key={post.id} post={post} />}</QueryState>
    </Screen>
  );
}
