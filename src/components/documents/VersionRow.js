import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { formatDate, formatPersonName } from "../../helpers/format";
import { formatFileSize } from "../../helpers/media";
import { deleteVersion, restoreVersion } from "../../hooks/documents/actions";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import FileRow from "./FileRow";

export default function VersionRow({ document, version }) {
  const { t } = useTranslation();
  const isEditor = useHasRole("editor");
  const number = version.version;
  const isCurrent = number >= document.version;
  const editorActions = [
    {
      icon: RotateCcw,
      label: t("documents.restore"),
      onPress: () => restoreVersion(document, version),
    },
    {
      icon: Trash,
      label: t("documents.deleteForever"),
      isDestructive: true,
      onPress: () => deleteVersion(version),
    },
  ];
  return (
    <FileRow
      itemId={version.id}
      file={version.file}
      title={
        isCurrent ? t("documents.currentVersion", { number }) : t("documents.version", { number })
      }
      details={[
        formatDate(version.createdAt, "dateTime"),
        formatFileSize(version.file.sizeBytes),
        formatPersonName(version.author),
      ]}
      actions={isEditor && !isCurrent ? editorActions : []}
    />
  );
}
