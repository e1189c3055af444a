import FolderForm from "../../components/documents/FolderForm";
import FolderState from "../../components/documents/FolderState";
import Screen from "../../components/Screen";
import useFolderTree from "../../hooks/documents/useFolderTree";
import { useFolderForm } from "../../hooks/documents/useItemForm";
import useTranslation from "../../hooks/useTranslation";

function StoredFolderForm({ folder }) {
  const { form, submitForm } = useFolderForm(folder);
  return <FolderForm form={form} submitForm={submitForm} isSubfolder={Boolean(folder.parentId)} />;
}

export default function EditFolderScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen isPlain title={t("documents.editFolder")}>
      <FolderState folderTree={useFolderTree()} folderId={route.params.id}>
        {(folder) => <StoredFolderForm folder={folder} />}
      </FolderState>
    </Screen>
  );
}
