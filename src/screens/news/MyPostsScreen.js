import Files from "lucide-react-native/icons/files";
import PenLine from "lucide-react-native/icons/pen-line";
import { POST_STATES } from "../../../common/news";
import EmptyState from "../../components/EmptyState";
import FilterChips from "../../components/FilterChips";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingButton";
import EditorialPostRow from "../../components/news/EditorialPostRow";
import QueuedPosts from "../../components/news/QueuedPosts";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import { useEditorialPosts } from "../../hooks/news/usePosts";
import useTranslation from "../../hooks/useTranslation";

const renderPost = (post) => <EditorialPostRow post={post} />;

export default function MyPostsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const state = POST_STATES.includes(route.params?.state) ? route.params.state : "draft";
  const query = useEditorialPosts(state);
  const options = [
    { value: "draft", label: t("news.states.draft") },
    { value: "scheduled", label: t("news.states.scheduled") },
    { value: "published", label: t("news.states.published") },
    { value: "archived", label: t("news.states.archived") },
  ];
  return (
    <Screen title={t("news.myPosts")}>
      <FilterChips
        label={t("news.status")}
        options={options}
        value={state}
        onChange={(value) => navigation.setParams({ state: value })}
      />
      <FloatingButton
        icon={PenLine}
        label={t("news.newPost")}
        onPress={() => navigation.navigate("PostEditor")}
      />
      <PagedList
        key={state}
        query={query}
        header={<QueuedPosts state={state} />}
        empty={<EmptyState icon={Files} title={t("news.noPosts")} hint={t("news.noPostsHint")} />}
        renderItem={renderPost}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
    </Screen>
  );
}
