import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { useAcknowledgement } from "../../hooks/news/useReadReceipts";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Button from "../Button";
import Notice from "../Notice";
import WriteStatus from "../outbox/WriteStatus";

/** Asks a reader to confirm a must-read post, and says what editors learn from that. */
export default function AcknowledgementPanel({ post }) {
  const { t } = useTranslation();
  const { write, acknowledgePost } = useAcknowledgement(post);
  if (post.isAcknowledged || write?.state === "sent") {
    return <Notice tone="success" message={t("news.acknowledged")} />;
  }
  if (!post.needsAcknowledgement) return null;
  return (
    <View className="gap-3 rounded-2xl bg-tint p-4">
      <View className="gap-1">
        <AppText variant="strong">{t("news.acknowledgeTitle")}</AppText>
        <AppText variant="small">{t("news.acknowledgeHint")}</AppText>
      </View>
      {write ? (
        <WriteStatus write={write} />
      ) : (
        <Button icon={Check} label={t("news.acknowledge")} onPress={acknowledgePost} />
      )}
    </View>
  );
}
