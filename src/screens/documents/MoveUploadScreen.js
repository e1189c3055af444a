import EyeOff from "lucide-react-native/icons/eye-off";
import MoveForm from "../../components/documents/MoveForm";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import { moveUpload } from "../../hooks/documents/moves";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import useTranslation from "../../hooks/useTranslation";

/** Chooses another folder for a refused upload, such as one whose folder was deleted. */
export default function MoveUploadScreen({ route }) {
  const { t } = useTranslation();
  const write = useQueuedWrite(route.params?.writeId);
  return (
    <Screen isPlain title={t("documents.move")}>
      {write ? (
        <MoveForm
          name={write.files[0].name}
          currentId={write.request.data.folderId}
          onMove={(targetFolder) => moveUpload(write, targetFolder)}
        />
      ) : (
        <EmptyState
          icon={EyeOff}
          title={t("errors.not_found")}
          hint={t("common.unavailableHint")}
        />
      )}
    </Screen>
  );
}
