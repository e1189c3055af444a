import { shallowEqual, useSelector } from "react-redux";
import { selectUnsentWrites } from "../../redux/slice/outboxSlice";

/**
 * The outbox's writes that satisfy `isMatch`, oldest first. `state` is "pending", "failed", or
 * "sent" for the moment between the server's answer and the refetch of its queries.
 */
export function useQueuedWrites(isMatch) {
  return useSelector((state) => state.outbox.writes.filter(isMatch), shallowEqual);
}

export function useUnsentWrites() {
  return useSelector(selectUnsentWrites, shallowEqual);
}

export function useQueuedWrite(writeId) {
  return useSelector((state) => state.outbox.writes.find((write) => write.id === writeId));
}

/** The uploaded fraction of a queued file, or undefined before its upload starts. */
export function useUploadProgress(fileId) {
  return useSelector((state) => state.outbox.uploadProgress[fileId]);
}
