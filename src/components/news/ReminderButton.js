import BellRing from "lucide-react-native/icons/bell-ring";
import { useState } from "react";
import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import { sendReminder } from "../../hooks/news/useReach";
import useTranslation from "../../hooks/useTranslation";
import { reportSubmission } from "../../libs/outbox/submitAction";
import AppText from "../AppText";
import Button from "../Button";

export default function ReminderButton({ post, reach }) {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  const pendingCount = reach.audience - reach.acknowledged;
  if (pendingCount === 0 || post.state !== "published") return null;

  async function remindReaders() {
    setIsSending(true);
    await reportSubmission(sendReminder(post), t("news.reach.reminderSent"));
    setIsSending(false);
  }

  return (
    <View className="mt-1 gap-2">
      <Button
        variant="secondary"
        icon={BellRing}
        label={t("news.reach.remind", { count: pendingCount })}
        isBusy={isSending}
        onPress={remindReaders}
      />
      {Boolean(reach.remindedAt) && (
        <AppText variant="small" tone="muted" align="center">
          {t("news.reach.lastReminder", { time: formatDate(reach.remindedAt, "dateTime") })}
        </AppText>
      )}
    </View>
  );
}
