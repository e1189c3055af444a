import { findFolderRecipients } from "./folderQueries.js";

/**
 * Returns `emitChange(transaction, folderId)`. After the commit, the apps of those who can read
 * the folder at the time of the call refetch their queries under `queryKey`.
 */
export function createChangeEmitter(realtime, queryKey) {
  return async function emitChange(transaction, folderId) {
    const recipients = await findFolderRecipients(transaction, folderId);
    transaction.afterCommit(() => realtime.emitChange(recipients, queryKey));
  };
}
