import { useScrollToTop } from "@react-navigation/native";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Newspaper from "lucide-react-native/icons/newspaper";
import { useRef } from "react";
import { View } from "react-native";
import useFeed from "../../hooks/news/useFeed";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import EmptyState from "../EmptyState";
import PagedList from "../PagedList";
import PostCard from "./PostCard";
import QueuedPosts from "./QueuedPosts";

const renderPost = (post) => <PostCard post={post} />;
const getPostType = (post) => post.preview?.kind ?? "text";

export default function Feed({ channelId, emptyHint, bottomPadding }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { query, posts, newPostCount, showNewPosts } = useFeed(channelId);
  useScrollToTop(listRef);

  function scrollToNewPosts() {
    showNewPosts();
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        query={query}
        items={posts}
        renderItem={renderPost}
        getItemType={getPostType}
        header={<QueuedPosts state="published" />}
        empty={<EmptyState icon={Newspaper} title={t("news.emptyTitle")} hint={emptyHint} />}
        bottomPadding={bottomPadding}
      />
      {newPostCount > 0 && (
        <View
          role="status"
          className="absolute top-3 self-center rounded-full bg-surface shadow-md shadow-scrim/30"
        >
          <Button
            isCompact
            icon={ArrowUp}
            label={t("news.newPostCount", { count: newPostCount })}
            onPress={scrollToNewPosts}
          />
        </View>
      )}
    </View>
  );
}
