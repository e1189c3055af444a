import { useCallback, useState } from "react";
import { getDraft, saveDraft } from "../libs/drafts";

/**
 * Like `useState`, for unsent input that survives leaving the screen and restarting the app. Set
 * it to undefined to remove the draft. `key` must stay constant while the component is mounted.
 */
export default function useDraft(key, emptyValue) {
  const [value, setValue] = useState(() => getDraft(key));
  const updateDraft = useCallback(
    (nextValue) => {
      setValue(nextValue);
      saveDraft(key, nextValue);
    },
    [key],
  );
  return [value ?? emptyValue, updateDraft];
}
