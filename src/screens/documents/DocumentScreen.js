import { useNavigation } from "@react-navigation/native";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { isAccessError } from "../../api/errors";
import DownloadButton from "../../components/media/DownloadButton";
import FilePreview from "../../components/media/FilePreview";
import MenuButton from "../../components/MenuButton";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { getTitledFile } from "../../helpers/documents";
import { useDocument } from "../../hooks/documents/useDocuments";
import { useDocumentActions } from "../../hooks/documents/useMenuActions";
import useOpenFolder from "../../hooks/documents/useOpenFolder";
import useTranslation from "../../hooks/useTranslation";

function HeaderButtons({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFolder = useOpenFolder();
  const actions = useDocumentActions(document, navigation.goBack);
  const folderAction = {
    icon: FolderOpen,
    label: t("documents.showInFolder"),
    onPress: () => openFolder(document.folderId),
  };
  return (
    <>
      <DownloadButton isIconOnly file={getTitledFile(document)} />
      <MenuButton title={document.title} actions={[folderAction, ...actions]} />
    </>
  );
}

export default function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const query = useDocument(route.params.id);
  const document = isAccessError(query.error) ? undefined : query.data;
  return (
    <Screen
      title={document?.title ?? t("tabs.documents")}
      end={document && <HeaderButtons document={document} />}
    >
      <QueryState query={query}>{() => <FilePreview file={getTitledFile(document)} />}</QueryState>
    </Screen>
  );
}
