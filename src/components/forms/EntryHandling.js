import Check from "lucide-react-native/icons/check";
import useEntryHandling from "../../hooks/forms/useEntryHandling";
import useQueuedEntryChange from "../../hooks/forms/useQueuedEntryChange";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import FormError from "../FormError";
import FormField from "../FormField";
import WritePanel from "../outbox/WritePanel";
import Panel from "../Panel";

/** The owner's controls for `entry`: mark it as handled with a reply, or reopen it. */
export default function EntryHandling({ entry, refusedWrite }) {
  const { t } = useTranslation();
  const queuedChange = useQueuedEntryChange(entry.id);
  const { form, markHandled, reopenEntry } = useEntryHandling(entry, refusedWrite);
  const { isSubmitting } = form.formState;

  if (queuedChange && !refusedWrite && !isSubmitting) return <WritePanel write={queuedChange} />;
  if (entry.state === "handled") {
    return (
      <ButtonRow>
        <Button variant="neutral" label={t("forms.reopenEntry")} onPress={reopenEntry} />
      </ButtonRow>
    );
  }
  return (
    <Panel>
      <FormField
        multiline
        form={form}
        name="reply"
        label={t("forms.reply")}
        hint={t("forms.replyHint")}
      />
      <FormError form={form} />
      <ButtonRow>
        <Button
          icon={Check}
          label={t("forms.markHandled")}
          isBusy={isSubmitting}
          onPress={markHandled}
        />
      </ButtonRow>
    </Panel>
  );
}
