import Folder from "lucide-react-native/icons/folder";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { describeRetention, getTitledFile } from "../../helpers/documents";
import { formatFileSize } from "../../helpers/media";
import { purgeDocument, restoreDocument, restoreFolder } from "../../hooks/documents/actions";
import useTranslation from "../../hooks/useTranslation";
import IconTile from "../IconTile";
import FileRow from "./FileRow";
import ItemRow from "./ItemRow";

/** A deleted `item`, which is a document if it has a `file` and otherwise a folder. */
export default function BinRow({ item }) {
  const { t } = useTranslation();
  const restoreItem = item.file ? restoreDocument : restoreFolder;
  const restoreAction = {
    icon: RotateCcw,
    label: t("documents.restore"),
    onPress: () => restoreItem(item),
  };
  if (!item.file) {
    return (
      <ItemRow
        itemId={item.id}
        icon={<IconTile icon={Folder} />}
        title={item.name}
        details={[describeRetention(item)]}
        actions={[restoreAction]}
      />
    );
  }
  const purgeAction = {
    icon: Trash,
    label: t("documents.deleteForever"),
    isDestructive: true,
    onPress: () => purgeDocument(item),
  };
  return (
    <FileRow
      itemId={item.id}
      file={getTitledFile(item)}
      title={item.title}
      details={[describeRetention(item), formatFileSize(item.file.sizeBytes)]}
      actions={[restoreAction, purgeAction]}
    />
  );
}
