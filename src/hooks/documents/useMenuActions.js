import { useNavigation } from "@react-navigation/native";
import FolderInput from "lucide-react-native/icons/folder-input";
import Layers from "lucide-react-native/icons/layers";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useHasRole } from "../people/useCurrentUser";
import useTranslation from "../useTranslation";
import { deleteDocument, deleteFolder } from "./actions";

// These hooks return the actions of a MenuButton. `onDeleted` runs once a deletion is submitted.

function useActionBuilders(item, onDeleted) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    buildLink: (routeName, icon, label) => ({
      icon,
      label,
      onPress: () => navigation.navigate(routeName, { id: item.id }),
    }),
    buildDeletion: (deleteItem) => ({
      icon: Trash,
      label: t("common.delete"),
      isDestructive: true,
      async onPress() {
        if (await deleteItem(item)) onDeleted?.();
      },
    }),
  };
}

export function useFolderActions(folder, onDeleted) {
  const { t } = useTranslation();
  const { buildLink, buildDeletion } = useActionBuilders(folder, onDeleted);
  if (!useHasRole("editor") || folder.isQueued) return [];
  return [
    buildLink("EditFolder", Pencil, t("documents.editFolder")),
    buildLink("MoveFolder", FolderInput, t("documents.move")),
    buildDeletion(deleteFolder),
  ];
}

export function useDocumentActions(document, onDeleted) {
  const { t } = useTranslation();
  const { buildLink, buildDeletion } = useActionBuilders(document, onDeleted);
  const versionsAction = buildLink("DocumentVersions", Layers, t("documents.versions"));
  if (!useHasRole("editor")) return document.version > 1 ? [versionsAction] : [];
  return [
    versionsAction,
    buildLink("RenameDocument", Pencil, t("documents.rename")),
    buildLink("MoveDocument", FolderInput, t("documents.move")),
    buildDeletion(deleteDocument),
  ];
}
