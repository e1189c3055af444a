import PQueue from "p-queue";
import { listLocalFiles } from "../../helpers/postForm";
import { store } from "../../redux/store";
import { getDraft, saveDraft } from "../drafts";
import { getFileStore } from "../media/fileStore";

// A removal must not overtake the save of the same file.
const fileQueue = new PQueue({ concurrency: 1 });

const getDraftKey = (postId) => `post:${postId ?? "new"}`;
const getDraftFileStore = () => getFileStore("drafts", store.getState().session);
const excludeFiles = (files, otherFiles) =>
  files.filter((file) => !otherFiles.some(({ id }) => id === file.id));

/** The unsaved edit session of a post, or of a new post when `postId` is undefined. */
export const getPostBackup = (postId) => getDraft(getDraftKey(postId));

function listBackupFiles(postId) {
  const backup = getPostBackup(postId);
  return backup ? listLocalFiles(backup.values) : [];
}

/** Stores `snapshot`, and the blobs of `localFiles`, which its JSON cannot hold. */
export async function savePostBackup(postId, snapshot, localFiles) {
  const fileStore = getDraftFileStore();
  const previousFiles = listBackupFiles(postId);
  const addedFiles = excludeFiles(localFiles, previousFiles).filter((file) => file.blob);
  const removedFiles = excludeFiles(previousFiles, localFiles);
  await Promise.all([
    saveDraft(getDraftKey(postId), snapshot),
    ...removedFiles.map((file) => fileQueue.add(() => fileStore.remove(file))),
    ...addedFiles.map((file) => fileQueue.add(() => fileStore.save(file))),
  ]);
}

export const deletePostBackup = (postId) => savePostBackup(postId, undefined, []);

/** The files of the backup whose blob is stored. */
export async function loadBackupFiles(postId) {
  const fileStore = getDraftFileStore();
  const files = await fileQueue.addAll(
    listBackupFiles(postId).map((file) => () => fileStore.load(file)),
  );
  return files.filter((file) => file.blob);
}
