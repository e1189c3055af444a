import Folder from "lucide-react-native/icons/folder";
import FolderLock from "lucide-react-native/icons/folder-lock";
import { describeAudience } from "../../helpers/documents";
import { useFolderActions } from "../../hooks/documents/useMenuActions";
import useOpenFolder from "../../hooks/documents/useOpenFolder";
import IconTile from "../IconTile";
import ItemRow from "./ItemRow";

/** `parentName` is shown where the list mixes folders of several parents. */
export default function FolderRow({ folder, parentName }) {
  const openFolder = useOpenFolder();
  return (
    <ItemRow
      itemId={folder.id}
      icon={<IconTile icon={folder.groupNames ? FolderLock : Folder} />}
      title={folder.name}
      details={[parentName, !folder.isQueued && describeAudience(folder)]}
      actions={useFolderActions(folder)}
      onPress={() => openFolder(folder.id)}
    />
  );
}
