import { findFolderRecipients } from "./folderQueries.js";

/**
 * Returns `announceChange(transaction, folderId)`. After the commit, the apps of those who can read
 * the folder at the time of the call refetch their queries under `queryKey`.
 */
export function createChangeAnnouncer(realtime, queryKey) {
  return async function announceChange(transaction, folderId) {
    const recipients = await findFolderRecipients(transaction, folderId);
    transaction.afterCommit(() => realtime.emitChange(recipients, queryKey));
  };
}
