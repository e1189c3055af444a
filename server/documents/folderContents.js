import { MAX_PAGE_SIZE } from "../../common/validation.js";
import { listShallowestFolderIds } from "./folderQueries.js";
import { buildSortedPage } from "./lists.js";
import { listFirstDocuments } from "./queries.js";

// These bound the documents' share of the app's offline copy to about a quarter.
const MAX_LISTED_FOLDERS = 300;
const MAX_LISTED_DOCUMENTS = 1000;

const FIRST_PAGE = { limit: MAX_PAGE_SIZE, fetchCount: MAX_PAGE_SIZE + 1 };

/** The first page of each folder, as `{ id, items, next }`, from the top of the tree down. */
export async function listFolderContents(database, userId) {
  const folderIds = await listShallowestFolderIds(database, userId, MAX_LISTED_FOLDERS);
  const documents = await listFirstDocuments(database, userId, {
    folderIds,
    folderLimit: FIRST_PAGE.fetchCount,
    totalLimit: MAX_LISTED_DOCUMENTS + 1,
  });
  // The folder in which the limit falls is omitted, because its page would look complete.
  const overflowDocument = documents[MAX_LISTED_DOCUMENTS];
  const folderCount = overflowDocument
    ? folderIds.indexOf(overflowDocument.folderId)
    : folderIds.length;
  return folderIds.slice(0, folderCount).map((id) => {
    const rows = documents.filter((document) => document.folderId === id);
    return { id, ...buildSortedPage(rows, FIRST_PAGE) };
  });
}
