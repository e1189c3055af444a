import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { END_BORDER } from "../../constants/borders";
import useOpenFolder from "../../hooks/documents/useOpenFolder";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import FolderTree, { TreeRow } from "./FolderTree";

/** The folder tree beside the list on wide screens. */
export default function TreePanel({ tree, folderId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useHasRole("editor");
  const openFolder = useOpenFolder({ replacesCurrent: true });
  return (
    <View
      role="navigation"
      aria-label={t("documents.sections.folders")}
      className="w-80 border-border bg-surface"
      style={END_BORDER}
    >
      <FolderTree
        tree={tree}
        selectedId={folderId}
        topLevelLabel={t("documents.allDocuments")}
        onSelect={openFolder}
      />
      {isEditor && (
        <View className="border-t border-border py-2">
          <TreeRow
            icon={Trash}
            label={t("documents.bin")}
            onPress={() => navigation.navigate("DocumentBin")}
          />
        </View>
      )}
    </View>
  );
}
