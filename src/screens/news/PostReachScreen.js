import AcknowledgementList from "../../components/news/AcknowledgementList";
import ReachSummary from "../../components/news/ReachSummary";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import { usePost } from "../../hooks/news/usePosts";
import { useReach } from "../../hooks/news/useReach";
import useTranslation from "../../hooks/useTranslation";

function renderReach(post, reach) {
  const summary = <ReachSummary post={post} reach={reach} />;
  if (post.mustRead) return <AcknowledgementList postId={post.id} header={summary} />;
  return <ScrollBody>{summary}</ScrollBody>;
}

export default function PostReachScreen({ route }) {
  const { t } = useTranslation();
  const postQuery = usePost(route.params.id);
  const reachQuery = useReach(route.params.id);
  return (
    <Screen title={t("news.reach.title")}>
      <QueryState query={postQuery}>
        {(post) => (
          <QueryState query={reachQuery}>{(reach) => renderReach(post, reach)}</QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
