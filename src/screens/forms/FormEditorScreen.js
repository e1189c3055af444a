import FormEditor from "../../components/forms/FormEditor";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useFormDetail } from "../../hooks/forms/useForms";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import { useGroups } from "../../hooks/people/useGroups";
import useTranslation from "../../hooks/useTranslation";

function StoredFormEditor({ id, refusedWrite }) {
  return (
    <QueryState query={useFormDetail(id)}>
      {(definition) => <FormEditor definition={definition} refusedWrite={refusedWrite} />}
    </QueryState>
  );
}

function NewFormEditor({ refusedWrite }) {
  return (
    <QueryState query={useGroups("")}>
      {(groups) => (
        <FormEditor
          everyoneGroupId={groups.find((group) => group.isEveryone).id}
          refusedWrite={refusedWrite}
        />
      )}
    </QueryState>
  );
}

export default function FormEditorScreen({ route }) {
  const { t } = useTranslation();
  const { id, writeId } = route.params ?? {};
  const refusedWrite = useQueuedWrite(writeId);
  return (
    <Screen title={id ? t("forms.editForm") : t("forms.newForm")}>
      {id ? (
        <StoredFormEditor id={id} refusedWrite={refusedWrite} />
      ) : (
        <NewFormEditor refusedWrite={refusedWrite} />
      )}
    </Screen>
  );
}
