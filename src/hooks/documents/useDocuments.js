import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { fetchAllFolders, fetchDocument, fetchDocuments, fetchVersions } from "../../api/documents";
import { containsWords } from "../../helpers/documents";
import { deduplicateById } from "../../helpers/lists";
import { createPagedQuery, EPHEMERAL_QUERY, listCachedItems } from "../../libs/queryClient";
import useIsOnline from "../useIsOnline";
import usePagedQuery from "../usePagedQuery";
import { createFileListQuery, FILE_LISTS_KEY, FILES_KEY, FOLDERS_KEY } from "./queries";

/** The distinct documents of the offline copy: those of `folderId`, or all for null. */
function listCachedDocuments(folderId) {
  const queryKey = folderId ? createFileListQuery(folderId).queryKey : FILE_LISTS_KEY;
  return deduplicateById(listCachedItems(queryKey));
}

function filterCachedDocuments({ folderId, q, kind, sort }) {
  const documents = listCachedDocuments(folderId).filter(
    (document) => (!kind || document.kind === kind) && containsWords(document.title, q),
  );
  if (folderId && sort !== "updated") return documents;
  return documents.sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

function createFilteredQuery(filters) {
  return createPagedQuery(
    [...FILES_KEY, "filtered", filters],
    (page) => fetchDocuments({ ...filters, ...page }),
    { ...EPHEMERAL_QUERY, placeholderData: keepPreviousData },
  );
}

/**
 * The paged query for `filters`, a `{ folderId, q, kind?, sort? }`. Without a connection, filters
 * apply to the offline copy. A folder that `isQueued` does not exist on the server yet.
 */
export function useDocumentList(filters, { isQueued }) {
  const isOnline = useIsOnline();
  const isFiltered = Boolean(filters.q || filters.kind || filters.sort);
  const query = usePagedQuery({
    ...(isFiltered ? createFilteredQuery(filters) : createFileListQuery(filters.folderId)),
    enabled: !isQueued,
  });
  if (isQueued) return { ...query, data: [] };
  if (isOnline || !isFiltered) return query;
  // `hasNextPage` makes the list say that more may load once the connection returns.
  return { ...query, data: filterCachedDocuments(filters), hasNextPage: true };
}

export function useDocument(id) {
  return useQuery({
    ...EPHEMERAL_QUERY,
    queryKey: [...FILES_KEY, "detail", id],
    queryFn: () => fetchDocument(id),
    initialData: () => listCachedDocuments(null).find((document) => document.id === id),
    initialDataUpdatedAt: 0,
  });
}

export function useVersions(id) {
  const fetchPage = (page) => fetchVersions(id, page);
  return usePagedQuery(
    createPagedQuery([...FILES_KEY, "versions", id], fetchPage, EPHEMERAL_QUERY),
  );
}

export function useDeletedDocuments(search) {
  return usePagedQuery(createFilteredQuery({ state: "deleted", q: search }));
}

export function useDeletedFolders(search) {
  return useQuery({
    ...EPHEMERAL_QUERY,
    queryKey: [...FOLDERS_KEY, "deleted", search],
    queryFn: () => fetchAllFolders({ state: "deleted", q: search }),
    placeholderData: keepPreviousData,
  });
}
