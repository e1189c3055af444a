import Folder from "lucide-react-native/icons/folder";
import createLazyScreen from "./createLazyScreen";

const LibraryScreen = createLazyScreen("LibraryScreen");

const READER_ROUTES = [
  { name: "Folder", path: "folders/:id", component: LibraryScreen },
  { name: "Document", path: "documents/:id", component: createLazyScreen("DocumentScreen") },
  {
    name: "DocumentVersions",
    path: "documents/:id/versions",
    component: createLazyScreen("VersionsScreen"),
  },
];

const EDITOR_ROUTES = [
  { name: "NewFolder", path: "folders/new", component: createLazyScreen("NewFolderScreen") },
  { name: "EditFolder", path: "folders/:id/edit", component: createLazyScreen("EditFolderScreen") },
  { name: "MoveFolder", path: "folders/:id/move", component: createLazyScreen("MoveFolderScreen") },
  {
    name: "RenameDocument",
    path: "documents/:id/rename",
    component: createLazyScreen("RenameDocumentScreen"),
  },
  {
    name: "MoveDocument",
    path: "documents/:id/move",
    component: createLazyScreen("MoveDocumentScreen"),
  },
  { name: "MoveUpload", path: "documents/upload", component: createLazyScreen("MoveUploadScreen") },
  { name: "DocumentBin", path: "documents/bin", component: createLazyScreen("BinScreen") },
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
