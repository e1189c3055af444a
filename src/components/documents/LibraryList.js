import FolderOpen from "lucide-react-native/icons/folder-open";
import SearchX from "lucide-react-native/icons/search-x";
import useLibraryRows from "../../hooks/documents/useLibraryRows";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import { FLOATING_BUTTON_CLEARANCE } from "../FloatingButton";
import PagedList from "../PagedList";
import QueryState from "../QueryState";
import SectionLabel from "../SectionLabel";
import Breadcrumb from "./Breadcrumb";
import DocumentRow from "./DocumentRow";
import FolderRow from "./FolderRow";
import UploadRow from "./UploadRow";

const getRowType = (row) => row.type;

function EmptyLibrary({ filters }) {
  const { t } = useTranslation();
  const isEditor = useHasRole("editor");
  if (filters.search || filters.kind) {
    return (
      <EmptyState
        icon={SearchX}
        title={t("search.noResults")}
        hint={t("documents.noResultsHint")}
      />
    );
  }
  const title = filters.folderId ? t("documents.emptyFolderTitle") : t("documents.emptyTitle");
  const editorHint = filters.folderId
    ? t("documents.emptyFolderEditorHint")
    : t("documents.emptyEditorHint");
  return (
    <EmptyState
      icon={FolderOpen}
      title={title}
      hint={isEditor ? editorHint : t("documents.emptyHint")}
    />
  );
}

/** The uploads, folders and documents that match `filters`. */
export default function LibraryList({ tree, filters }) {
  const { t } = useTranslation();
  const { query, rows } = useLibraryRows(tree, filters);
  const isSingleFolder = filters.folderId !== null && filters.search === "";
  const getLocationName = (folderId) =>
    isSingleFolder ? undefined : tree.getFolder(folderId)?.name;

  function renderRow({ type, id, folder, document, write }) {
    switch (type) {
      case "heading":
        return <SectionLabel className="px-5 pt-4">{t(`documents.sections.${id}`)}</SectionLabel>;
      case "upload":
        return <UploadRow write={write} />;
      case "folder":
        return <FolderRow folder={folder} parentName={getLocationName(folder.parentId)} />;
      case "document":
        return <DocumentRow document={document} folderName={getLocationName(document.folderId)} />;
      default:
        return <QueryState query={query}>{() => null}</QueryState>;
    }
  }

  return (
    <PagedList
      isFullWidth
      query={query}
      items={rows}
      getItemType={getRowType}
      renderItem={renderRow}
      header={isSingleFolder && <Breadcrumb path={tree.getPath(filters.folderId)} />}
      empty={<EmptyLibrary filters={filters} />}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
    />
  );
}
