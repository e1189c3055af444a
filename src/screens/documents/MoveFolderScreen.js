import FolderState from "../../components/documents/FolderState";
import MoveForm from "../../components/documents/MoveForm";
import Screen from "../../components/Screen";
import { moveFolder } from "../../hooks/documents/moves";
import useFolderTree from "../../hooks/documents/useFolderTree";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import useTranslation from "../../hooks/useTranslation";

export default function MoveFolderScreen({ route }) {
  const { t } = useTranslation();
  const { id, writeId } = route.params;
  const refusedWrite = useQueuedWrite(writeId);
  return (
    <Screen isPlain title={t("documents.move")}>
      <FolderState folderTree={useFolderTree()} folderId={id}>
        {(folder) => (
          <MoveForm
            name={folder.name}
            movedFolderId={folder.id}
            currentId={folder.parentId}
            initialId={refusedWrite?.request.data.parentId}
            onMove={(targetFolder) => moveFolder(folder, targetFolder, writeId)}
          />
        )}
      </FolderState>
    </Screen>
  );
}
