import { useState } from "react";
import EntryForm from "../../components/forms/EntryForm";
import FormMenu from "../../components/forms/FormMenu";
import QueuedWriteList from "../../components/outbox/QueuedWriteList";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import { FORM_CHANGE_KIND } from "../../hooks/forms/formWrites";
import { useFormDetail } from "../../hooks/forms/useForms";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import useTranslation from "../../hooks/useTranslation";

function FormBody({ latestForm, writeId }) {
  const refusedWrite = useQueuedWrite(writeId);
  // From the first answer on, the wording stays as it is, even if the owner edits the form.
  const [pinnedForm, setPinnedForm] = useState(null);
  const { version, title, description, fields } = pinnedForm ?? latestForm;
  const isOwnChange = (write) =>
    write.kind === FORM_CHANGE_KIND && write.context.formId === latestForm.id;
  return (
    <ScrollBody>
      <QueuedWriteList isMatch={isOwnChange} />
      <EntryForm
        key={version}
        definition={{ ...latestForm, version, title, description, fields }}
        refusedWrite={refusedWrite}
        onEdit={() => setPinnedForm(pinnedForm ?? latestForm)}
      />
    </ScrollBody>
  );
}

export default function FormScreen({ route }) {
  const { t } = useTranslation();
  const { id, writeId } = route.params;
  const query = useFormDetail(id);
  return (
    <Screen title={t("forms.form")} end={query.data && <FormMenu form={query.data} />}>
      <QueryState query={query}>
        {(form) => <FormBody key={writeId ?? id} latestForm={form} writeId={writeId} />}
      </QueryState>
    </Screen>
  );
}
