import MoveForm from "../../components/documents/MoveForm";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { moveDocument } from "../../hooks/documents/moves";
import { useDocument } from "../../hooks/documents/useDocuments";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import useTranslation from "../../hooks/useTranslation";

export default function MoveDocumentScreen({ route }) {
  const { t } = useTranslation();
  const { id, writeId } = route.params;
  const refusedWrite = useQueuedWrite(writeId);
  return (
    <Screen isPlain title={t("documents.move")}>
      <QueryState query={useDocument(id)}>
        {(document) => (
          <MoveForm
            name={document.title}
            currentId={document.folderId}
            initialId={refusedWrite?.request.data.folderId}
            onMove={(targetFolder) => moveDocument(document, targetFolder, writeId)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
