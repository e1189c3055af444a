import FolderForm from "../../components/documents/FolderForm";
import Screen from "../../components/Screen";
import { useNewFolderForm } from "../../hooks/documents/useItemForm";
import useTranslation from "../../hooks/useTranslation";

export default function NewFolderScreen({ route }) {
  const { t } = useTranslation();
  const parentId = route.params?.parentId;
  const { form, submitForm } = useNewFolderForm(parentId);
  return (
    <Screen isPlain title={t("documents.newFolder")}>
      <FolderForm form={form} submitForm={submitForm} isSubfolder={Boolean(parentId)} />
    </Screen>
  );
}
