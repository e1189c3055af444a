import { useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { ApiError } from "../../../common/errors";
import { CLIENT_ERRORS } from "../../api/errors";
import { getDraft, saveDraft } from "../../libs/drafts";
import { getFileStore } from "../../libs/media/fileStore";
import { showErrorToast } from "../../libs/toast";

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

  useEffect(() => {
    Promise.all(initialFiles.map(fileStore.load)).then((loadedFiles) =>
      setFiles((addedFiles) => [...loadedFiles, ...addedFiles]),
    );
  }, [fileStore, initialFiles]);

  async function addFiles(newFiles) {
    setFiles((previousFiles) => [...previousFiles, ...newFiles]);
    try {
      const savedFiles = await Promise.all(newFiles.map(fileStore.save));
      await saveDraft(key, [...(getDraft(key) ?? []), ...savedFiles]);
    } catch {
      showErrorToast(new ApiError(CLIENT_ERRORS.storage_full));
    }
  }

  async function clearFiles() {
    const savedFiles = getDraft(key) ?? [];
    await saveDraft(key, undefined);
    await Promise.all(savedFiles.map(fileStore.remove));
  }

  return { savedIds: initialFiles.map(({ id }) => id), files, addFiles, clearFiles };
}
