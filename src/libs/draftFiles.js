import PQueue from "p-queue";
import { store } from "../redux/store";
import { getFileStore } from "./media/fileStore";

// One task at a time, because a removal must not overtake the save of the same file.
const taskQueue = new PQueue({ concurrency: 1 });

function enqueueTask(runTask) {
  const fileStore = getFileStore("drafts", store.getState().session);
  return taskQueue.add(() => runTask(fileStore));
}

/** Resolves to `files`, as a draft lists them, with their stored content. */
export function loadDraftFiles(files) {
  return enqueueTask((fileStore) => Promise.all(files.map(fileStore.load)));
}

/**
 * Stores `addedFiles`, awaits `onSaved` with their JSON descriptions, then deletes `removedFiles`.
 * A draft that is written in `onSaved` therefore never lists a file that is not stored.
 */
export function updateDraftFiles({ addedFiles, removedFiles, onSaved }) {
  return enqueueTask(async (fileStore) => {
    const savedFiles = await Promise.all(addedFiles.map(fileStore.save));
    await onSaved?.(savedFiles);
    await Promise.all(removedFiles.map(fileStore.remove));
  });
}
