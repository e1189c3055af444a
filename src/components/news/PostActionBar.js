import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { View } from "react-native";
import useLike from "../../hooks/news/useLike";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";

function PostAction({ icon, label, isActive, onPress }) {
  const tone = isActive ? "brand" : "muted";
  return (
    <Touchable
      aria-label={label}
      className="min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-xl bg-surface"
      onPress={onPress}
    >
      <Icon icon={icon} tone={tone} size={20} isFilled={isActive} />
      <AppText variant="label" tone={tone} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The counts of a post, after `children`, over its Like and Comment actions. */
export default function PostActionBar({ post, onComment, children }) {
  const { t } = useTranslation();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const counts = [
    likeCount > 0 && t("news.likeCount", { count: likeCount }),
    post.commentCount > 0 && t("news.commentCount", { count: post.commentCount }),
  ].filter(Boolean);
  return (
    <View className="px-4">
      <View className="min-h-3 flex-row flex-wrap items-center justify-between gap-x-3">
        {counts.length > 0 && (
          <AppText variant="small" tone="muted" className="py-3">
            {counts.join(" · ")}
          </AppText>
        )}
        {children}
      </View>
      <View className="flex-row border-t border-border py-1">
        <PostAction
          icon={Heart}
          label={isLiked ? t("news.liked") : t("news.like")}
          isActive={isLiked}
          onPress={toggleLike}
        />
        {post.commentsEnabled && (
          <PostAction icon={MessageCircle} label={t("news.comment")} onPress={onComment} />
        )}
      </View>
    </View>
  );
}
