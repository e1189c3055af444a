import CheckCheck from "lucide-react-native/icons/check-check";
import EmptyState from "../../components/EmptyState";
import WritePanel from "../../components/outbox/WritePanel";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import { useUnsentWrites } from "../../hooks/outbox/useQueuedWrites";
import useTranslation from "../../hooks/useTranslation";

export default function OutboxScreen() {
  const { t } = useTranslation();
  const writes = useUnsentWrites();
  return (
    <Screen title={t("outbox.title")}>
      {writes.length === 0 ? (
        <EmptyState icon={CheckCheck} title={t("outbox.emptyTitle")} hint={t("outbox.emptyHint")} />
      ) : (
        <ScrollBody>
          {writes.map((write) => (
            <WritePanel key={write.id} write={write} />
          ))}
        </ScrollBody>
      )}
    </Screen>
  );
}
