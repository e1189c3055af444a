import Send from "lucide-react-native/icons/send";
import { ENTRY_KIND } from "../../hooks/forms/formWrites";
import { useEntries } from "../../hooks/forms/useEntries";
import { useQueuedWrites } from "../../hooks/outbox/useQueuedWrites";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import QueuedWriteList from "../outbox/QueuedWriteList";
import PagedList from "../PagedList";
import EntryRow from "./EntryRow";

/** The user's own entries, below those that are still in the outbox. */
export default function SentEntryList() {
  const { t } = useTranslation();
  const query = useEntries({ box: "sent" });
  const storedIds = new Set(query.data?.map(({ id }) => id));
  const isQueuedEntry = ({ kind, request }) =>
    kind === ENTRY_KIND && !storedIds.has(request.data.id);
  const hasQueuedEntries = useQueuedWrites(isQueuedEntry).length > 0;
  return (
    <PagedList
      query={query}
      header={<QueuedWriteList isMatch={isQueuedEntry} className="mx-4 mt-3" />}
      empty={
        !hasQueuedEntries && (
          <EmptyState
            icon={Send}
            title={t("forms.noEntriesTitle")}
            hint={t("forms.noSentEntriesHint")}
          />
        )
      }
      renderItem={(entry) => <EntryRow entry={entry} />}
    />
  );
}
