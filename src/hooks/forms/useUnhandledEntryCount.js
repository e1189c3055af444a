import { useOwnedForms } from "./useEntries";

/** The number of entries to the user's own forms that are not handled yet. */
export default function useUnhandledEntryCount() {
  return useOwnedForms().reduce((sum, form) => sum + form.unhandledCount, 0);
}
