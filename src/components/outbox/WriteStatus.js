import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { describeError } from "../../helpers/errorText";
import useTranslation from "../../hooks/useTranslation";
import { confirmAction } from "../../libs/confirmation";
import { discardWrite, retryWrite } from "../../libs/outbox";
import AppText from "../AppText";
import Button from "../Button";
import StatusPill from "../StatusPill";

/** Marks a queued `write` as pending, or as failed with the reason and the ways to resolve it. */
export default function WriteStatus({ write, canDiscardPending }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!write || write.state === "sent") return null;

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: t("outbox.discardTitle"),
      message: t("outbox.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await discardWrite(write.id);
  }

  function openEditor() {
    navigation.navigate(write.editRoute.name, { ...write.editRoute.params, writeId: write.id });
  }

  const discardButton = (
    <Button isCompact variant="neutral" label={t("common.discard")} onPress={confirmDiscard} />
  );
  if (write.state === "pending") {
    return (
      <View className="flex-row items-center justify-between gap-2">
        <StatusPill tone="warning" icon={Clock} label={t("outbox.pending")} />
        {canDiscardPending && discardButton}
      </View>
    );
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusPill tone="danger" icon={CircleAlert} label={t("outbox.failed")} />
        <AppText variant="small" tone="danger" className="shrink">
          {describeError(write.error)}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {write.editRoute && (
          <Button isCompact variant="secondary" label={t("common.edit")} onPress={openEditor} />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t("common.retry")}
          onPress={() => retryWrite(write.id)}
        />
        {discardButton}
      </View>
    </View>
  );
}
