import { useQueuedWrites } from "../outbox/useQueuedWrites";
import { ENTRY_CHANGE_KIND } from "./formWrites";

/** The latest change to the state of entry `entryId` that is still in the outbox, if any. */
export default function useQueuedEntryChange(entryId) {
  return useQueuedWrites(
    (write) => write.kind === ENTRY_CHANGE_KIND && write.context.entryId === entryId,
  ).at(-1);
}
