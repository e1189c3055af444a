import { useNavigation } from "@react-navigation/native";

function isFolderRoute(route, folderId) {
  return folderId
    ? route.name === "Folder" && route.params.id === folderId
    : route.name === "Documents";
}

/**
 * Returns a function that opens `folderId`, or the top level for null. It goes back to a folder that
 * is already in the stack. With `replacesCurrent`, an open Folder screen is reused.
 */
export default function useOpenFolder({ replacesCurrent = false } = {}) {
  const navigation = useNavigation();
  return function openFolder(folderId) {
    const earlierRoutes = navigation.getState().routes.slice(0, -1);
    const routeIndex = earlierRoutes.findIndex((route) => isFolderRoute(route, folderId));
    if (routeIndex !== -1) navigation.pop(earlierRoutes.length - routeIndex);
    else if (!folderId) navigation.navigate("Documents");
    else if (replacesCurrent) navigation.navigate("Folder", { id: folderId });
    else navigation.push("Folder", { id: folderId });
  };
}
