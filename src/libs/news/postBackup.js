import { excludeById } from "../../helpers/lists";
import { listLocalFiles } from "../../helpers/postForm";
import { loadDraftFiles, updateDraftFiles } from "../draftFiles";
import { getDraft, saveDraft } from "../drafts";

const getDraftKey = (postId) => `post:${postId ?? "new"}`;

/** The unsaved edit session of a post, or of a new post when `postId` is undefined. */
export const getPostBackup = (postId) => getDraft(getDraftKey(postId));

function listBackupFiles(postId) {
  const backup = getPostBackup(postId);
  return backup ? listLocalFiles(backup.values) : [];
}

/** Stores `snapshot`, and the blobs of `localFiles`, which its JSON cannot hold. */
export async function savePostBackup(postId, snapshot, localFiles) {
  const previousFiles = listBackupFiles(postId);
  // The text does not wait for the files, so it is kept even if they do not fit.
  await Promise.all([
    saveDraft(getDraftKey(postId), snapshot),
    updateDraftFiles({
      addedFiles: excludeById(localFiles, previousFiles).filter((file) => file.blob),
      removedFiles: excludeById(previousFiles, localFiles),
    }),
  ]);
}

export const deletePostBackup = (postId) => savePostBackup(postId, undefined, []);

/** The files of the backup whose blob is stored. */
export async function loadBackupFiles(postId) {
  const files = await loadDraftFiles(listBackupFiles(postId));
  return files.filter((file) => file.blob);
}
