import { enqueueWrite } from "../../libs/outbox";
import { CURRENT_USER_KEY } from "../../libs/queryClient";
import { showErrorToast } from "../../libs/toast";
import { useQueuedWrites } from "../outbox/useQueuedWrites";

const WRITE_KIND = "profile";

export function createProfileWrite(changes, files) {
  return {
    kind: WRITE_KIND,
    orderKey: WRITE_KIND,
    request: { method: "PATCH", url: "/me", data: changes },
    files,
    summary: changes.displayName,
    invalidates: [CURRENT_USER_KEY, ["people"]],
  };
}

export function updateProfile(changes, files) {
  return enqueueWrite(createProfileWrite(changes, files)).catch(showErrorToast);
}

export function useProfileWrites() {
  return useQueuedWrites((write) => write.kind === WRITE_KIND);
}
