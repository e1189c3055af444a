import { useEffect, useMemo, useRef, useState } from "react";
import { useSelector } from "react-redux";
import { ApiError } from "../../common/errors";
import { CLIENT_ERRORS } from "../api/errors";
import { getDraft, saveDraft } from "../libs/drafts";
import { getFileStore } from "../libs/media/fileStore";
import { showErrorToast } from "../libs/toast";

/**
 * Local files that survive leaving the screen and restarting the app, under the draft `key`. Their
 * ids are known at once, as `savedIds`; `files` follows once they have been read.
 */
export default function useDraftFiles(key) {
  const { userId, keepSignedIn } = useSelector((state) => state.session);
  const fileStore = useMemo(
    () => getFileStore("drafts", { userId, keepSignedIn }),
    [userId, keepSignedIn],
  );
  const [initialFiles] = useState(() => getDraft(key) ?? []);
  const [files, setFiles] = useState([]);
  // A removal waits for the copies in progress, which would otherwise restore its file.
  const pendingSaves = useRef([]);

  useEffect(() => {
    Promise.all(initialFiles.map(fileStore.load)).then((loadedFiles) =>
      setFiles((addedFiles) => [...loadedFiles, ...addedFiles]),
    );
  }, [fileStore, initialFiles]);

  async function saveFiles(newFiles) {
    try {
      const savedFiles = await Promise.all(newFiles.map(fileStore.save));
      await saveDraft(key, [...(getDraft(key) ?? []), ...savedFiles]);
    } catch {
      showErrorToast(new ApiError(CLIENT_ERRORS.storage_full));
    }
  }

  function addFiles(newFiles) {
    setFiles((previousFiles) => [...previousFiles, ...newFiles]);
    pendingSaves.current.push(saveFiles(newFiles));
  }

  async function removeFiles(removedFiles) {
    const isKept = (file) => !removedFiles.some(({ id }) => id === file.id);
    setFiles((previousFiles) => previousFiles.filter(isKept));
    await Promise.all(pendingSaves.current);
    const keptFiles = (getDraft(key) ?? []).filter(isKept);
    await saveDraft(key, keptFiles.length > 0 ? keptFiles : undefined);
    await Promise.all(removedFiles.map(fileStore.remove));
  }

  return { savedIds: initialFiles.map(({ id }) => id), files, addFiles, removeFiles };
}
