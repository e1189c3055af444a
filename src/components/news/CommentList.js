import { View } from "react-native";
import { useComments } from "../../hooks/news/useComments";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Button from "../Button";
import QueryState from "../QueryState";
import SectionLabel from "../SectionLabel";
import CommentRow from "./CommentRow";

/** The comments of `post`. The one with `targetId` is highlighted and gets `targetRef`. */
export default function CommentList({ ref, post, targetId, targetRef, onEdit }) {
  const { t } = useTranslation();
  const { query, comments } = useComments(post.id, targetId);
  const isEmpty = post.commentCount === 0 && comments.length === 0;
  return (
    <View ref={ref} className="mt-2 gap-3 bg-surface p-4 md:rounded-2xl">
      <SectionLabel>{t("news.comments")}</SectionLabel>
      {post.commentCount > 0 && <QueryState query={query}>{() => null}</QueryState>}
      {query.hasNextPage && (
        <Button
          isCompact
          variant="text"
          label={t("news.earlierComments")}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {comments.map((comment) => (
        <CommentRow
          key={comment.id}
          ref={comment.id === targetId ? targetRef : undefined}
          post={post}
          comment={comment}
          isHighlighted={comment.id === targetId}
          onEdit={onEdit}
        />
      ))}
      {!post.commentsEnabled && <AppText tone="muted">{t("errors.comments_disabled")}</AppText>}
      {post.commentsEnabled && isEmpty && <AppText tone="muted">{t("news.noComments")}</AppText>}
    </View>
  );
}
