import EntryAnswers from "../../components/forms/EntryAnswers";
import EntryHandling from "../../components/forms/EntryHandling";
import EntryStatePill from "../../components/forms/EntryStatePill";
import PersonWithTime from "../../components/forms/PersonWithTime";
import Panel from "../../components/Panel";
import QueryState from "../../components/QueryState";
import TranslatableText from "../../components/questions/TranslatableText";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import SectionLabel from "../../components/SectionLabel";
import { useEntry } from "../../hooks/forms/useEntries";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import useTranslation from "../../hooks/useTranslation";

export default function FormEntryScreen({ route }) {
  const { t } = useTranslation();
  const { id, writeId } = route.params;
  const query = useEntry(id);
  const refusedWrite = useQueuedWrite(writeId);
  return (
    <Screen title={t("forms.entry")}>
      <QueryState query={query}>
        {(entry) => (
          <ScrollBody>
            <Panel>
              <PersonWithTime person={entry.user} time={entry.createdAt} />
              <EntryStatePill state={entry.state} />
            </Panel>
            {entry.state === "handled" && (
              <Panel>
                <SectionLabel>{t("forms.handledBy")}</SectionLabel>
                <PersonWithTime person={entry.handledBy} time={entry.handledAt} />
                {Boolean(entry.reply) && (
                  <TranslatableText text={entry.reply} language={entry.replyLanguage} />
                )}
              </Panel>
            )}
            <EntryAnswers entry={entry} />
            {entry.canHandle && (
              <EntryHandling key={writeId ?? id} entry={entry} refusedWrite={refusedWrite} />
            )}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
