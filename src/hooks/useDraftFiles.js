import { useEffect, useState } from "react";
import { excludeById } from "../helpers/lists";
import { loadDraftFiles, updateDraftFiles } from "../libs/draftFiles";
import { getDraft, saveDraft } from "../libs/drafts";
import { showStorageErrorToast } from "../libs/toast";

/**
 * Local files that survive leaving the screen and restarting the app, under the draft `key`. Their
 * ids are known at once, as `savedIds`; `files` follows once they have been read.
 */
export default function useDraftFiles(key) {
  const [initialFiles] = useState(() => getDraft(key) ?? []);
  const [files, setFiles] = useState([]);

  useEffect(() => {
    loadDraftFiles(initialFiles).then((loadedFiles) =>
      setFiles((addedFiles) => [...loadedFiles, ...addedFiles]),
    );
  }, [initialFiles]);

  function changeFiles({ addedFiles = [], removedFiles = [] }) {
    setFiles((previousFiles) => [...excludeById(previousFiles, removedFiles), ...addedFiles]);
    return updateDraftFiles({
      addedFiles,
      removedFiles,
      onSaved(savedFiles) {
        const draftFiles = [...excludeById(getDraft(key) ?? [], removedFiles), ...savedFiles];
        return saveDraft(key, draftFiles.length > 0 ? draftFiles : undefined);
      },
    }).catch(showStorageErrorToast);
  }

  return {
    savedIds: initialFiles.map(({ id }) => id),
    files,
    addFiles: (addedFiles) => changeFiles({ addedFiles }),
    removeFiles: (removedFiles) => changeFiles({ removedFiles }),
  };
}
