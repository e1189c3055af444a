import BookOpenCheck from "lucide-react-native/icons/book-open-check";
import Pin from "lucide-react-native/icons/pin";
import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import StatusPill from "../StatusPill";

/** Says why a post stands at the top of the feed. */
export default function PostLabels({ post }) {
  const { t } = useTranslation();
  if (!post.needsAcknowledgement && !post.isPinned) return null;
  return (
    <View className="mb-1 flex-row flex-wrap gap-2">
      {post.needsAcknowledgement && (
        <StatusPill tone="danger" icon={BookOpenCheck} label={t("news.mustRead")} />
      )}
      {post.isPinned && <StatusPill tone="warning" icon={Pin} label={t("news.pinned")} />}
    </View>
  );
}
