import Folder from "lucide-react-native/icons/folder";
import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/documents"));
const LibraryScreen = getScreen("LibraryScreen");

const READER_ROUTES = [
  { name: "Folder", path: "folders/:id", component: LibraryScreen },
  { name: "Document", path: "documents/:id", component: getScreen("DocumentScreen") },
  {
    name: "DocumentVersions",
    path: "documents/:id/versions",
    component: getScreen("VersionsScreen"),
  },
];

const EDITOR_ROUTES = [
  { name: "NewFolder", path: "folders/new", component: getScreen("NewFolderScreen") },
  { name: "EditFolder", path: "folders/:id/edit", component: getScreen("EditFolderScreen") },
  { name: "MoveFolder", path: "folders/:id/move", component: getScreen("MoveFolderScreen") },
  {
    name: "RenameDocument",
    path: "documents/:id/rename",
    component: getScreen("RenameDocumentScreen"),
  },
  { name: "MoveDocument", path: "documents/:id/move", component: getScreen("MoveDocumentScreen") },
  { name: "MoveUpload", path: "documents/upload", component: getScreen("MoveUploadScreen") },
  { name: "DocumentBin", path: "documents/bin", component: getScreen("BinScreen") },
];

export default [
  {
    name: "Documents",
    path: "documents",
    component: LibraryScreen,
    tab: { icon: Folder, labelKey: "tabs.documents" },
  },
  ...READER_ROUTES.map((route) => ({ ...route, parent: "Documents" })),
  ...EDITOR_ROUTES.map((route) => ({ ...route, parent: "Documents", minimumRole: "editor" })),
];
