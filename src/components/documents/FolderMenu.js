import { useNavigation } from "@react-navigation/native";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { useFolderActions } from "../../hooks/documents/useMenuActions";
import useTranslation from "../../hooks/useTranslation";
import IconButton from "../IconButton";
import MenuButton from "../MenuButton";

/** An editor's header buttons for the open `folder`. */
export default function FolderMenu({ folder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={FolderPlus}
        label={t("documents.newFolder")}
        onPress={() => navigation.navigate("NewFolder", { parentId: folder.id })}
      />
      <MenuButton title={folder.name} actions={useFolderActions(folder, navigation.goBack)} />
    </>
  );
}
