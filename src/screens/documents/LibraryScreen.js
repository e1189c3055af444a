import FolderPlus from "lucide-react-native/icons/folder-plus";
import Trash from "lucide-react-native/icons/trash";
import Upload from "lucide-react-native/icons/upload";
import { View } from "react-native";
import FolderMenu from "../../components/documents/FolderMenu";
import FolderState from "../../components/documents/FolderState";
import LibraryList from "../../components/documents/LibraryList";
import LibraryToolbar from "../../components/documents/LibraryToolbar";
import TreePanel from "../../components/documents/TreePanel";
import FloatingButton from "../../components/FloatingButton";
import IconButton from "../../components/IconButton";
import AttachButton from "../../components/media/AttachButton";
import DropZone from "../../components/media/DropZone";
import NotificationBell from "../../components/notifications/NotificationBell";
import Screen from "../../components/Screen";
import useFolderTree from "../../hooks/documents/useFolderTree";
import useLibraryFilters from "../../hooks/documents/useLibraryFilters";
import { uploadDocuments } from "../../hooks/documents/writes";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";

/** The folder in the route parameter `id`, or without one the top level. */
export default function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isEditor = useHasRole("editor");
  const filters = useLibraryFilters();
  const folderTree = useFolderTree();
  const { folderId } = filters;
  const folder = folderTree.tree.getFolder(folderId);
  const uploadFiles = (files) => uploadDocuments(folder, files);

  const topLevelButtons = (
    <>
      {isEditor && !isWide && (
        <IconButton
          icon={Trash}
          label={t("documents.bin")}
          onPress={() => navigation.navigate("DocumentBin")}
        />
      )}
      <NotificationBell />
    </>
  );
  const folderButtons = isEditor && folder && <FolderMenu folder={folder} />;
  const mainButton = folder ? (
    <AttachButton
      isMultiple
      Trigger={FloatingButton}
      icon={Upload}
      label={t("documents.upload")}
      onFiles={uploadFiles}
    />
  ) : (
    <FloatingButton
      icon={FolderPlus}
      label={t("documents.newFolder")}
      onPress={() => navigation.navigate("NewFolder")}
    />
  );

  return (
    <Screen
      title={folder?.name ?? t("tabs.documents")}
      end={folderId ? folderButtons : topLevelButtons}
    >
      <View className="flex-1 flex-row">
        {isWide && <TreePanel tree={folderTree.tree} folderId={folderId} />}
        <View key={folderId} className="flex-1">
          <FolderState folderTree={folderTree} folderId={folderId}>
            {() => (
              <DropZone disabled={!isEditor || !folder} onFiles={uploadFiles}>
                <LibraryToolbar filters={filters} />
                {isEditor && mainButton}
                <LibraryList tree={folderTree.tree} filters={filters} />
              </DropZone>
            )}
          </FolderState>
        </View>
      </View>
    </Screen>
  );
}
