import { useMemo } from "react";
import { containsWords } from "../../helpers/documents";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import { useDocumentList } from "./useDocuments";

function listFolders(tree, { folderId, search, kind }) {
  if (kind) return [];
  if (search) return tree.folders.filter((folder) => containsWords(folder.name, search));
  return tree.getChildren(folderId);
}

function addHeading(name, rows) {
  return rows.length > 0 ? [{ type: "heading", id: name }, ...rows] : [];
}

const getUploadedId = (write) => write.request.data.id;

/**
 * The `rows` of a folder's list and the `query` of its documents. A row is a `{ type, id }` with a
 * `folder`, a `document` or the `write` of an upload. A search covers all folders.
 */
export default function useLibraryRows(tree, { folderId, search, kind, sort }) {
  const listedFolderId = search ? null : folderId;
  const query = useDocumentList(
    { folderId: listedFolderId, q: search, kind, sort },
    { isQueued: Boolean(tree.getFolder(listedFolderId)?.isQueued) },
  );
  const uploads = useQueuedWrites(
    (write) => write.kind === "documentUpload" && write.request.data.folderId === folderId,
  );

  const rows = useMemo(() => {
    const documents = query.data ?? [];
    const documentIds = new Set(documents.map((document) => document.id));
    const folderRows = listFolders(tree, { folderId, search, kind }).map((folder) => ({
      type: "folder",
      id: folder.id,
      folder,
    }));
    const uploadRows = uploads
      .filter((write) => !documentIds.has(getUploadedId(write)))
      .map((write) => ({ type: "upload", id: write.id, write }));
    const documentRows = documents.map((document) => ({
      type: "document",
      id: document.id,
      document,
    }));
    return [
      ...addHeading("uploads", uploadRows),
      ...addHeading("folders", folderRows),
      ...addHeading(folderId || search ? "files" : "recent", documentRows),
      // A list with rows shows no state of its own, so this row shows that of the documents.
      ...(query.data ? [] : [{ type: "queryState", id: "queryState" }]),
    ];
  }, [tree, folderId, search, kind, query.data, uploads]);

  return { query, rows };
}
