import { fetchAllFolders, fetchDocuments } from "../../api/documents";
import { createPagedQuery } from "../../libs/queryClient";

export const FOLDERS_KEY = ["documents", "folders"];
export const FILES_KEY = ["documents", "files"];
export const FILE_LISTS_KEY = [...FILES_KEY, "list"];

export const folderTreeQuery = {
  queryKey: [...FOLDERS_KEY, "tree"],
  queryFn: () => fetchAllFolders(),
};

/** The documents of a folder by title, or for a `folderId` of null all documents, newest first. */
export function createFileListQuery(folderId) {
  return createPagedQuery([...FILE_LISTS_KEY, folderId], (page) =>
    fetchDocuments({ folderId, ...page }),
  );
}
