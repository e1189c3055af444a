import { useQuery } from "@tanstack/react-query";
import { useContext } from "react";
import { fetchNoticeSettings } from "../../api/notifications";
import { enqueueWrite } from "../../libs/outbox";
import { PushServiceContext } from "../../libs/pushService";
import { EPHEMERAL_QUERY } from "../../libs/queryClient";
import { showErrorToast } from "../../libs/toast";
import { useQueuedWrites } from "../outbox/useQueuedWrites";

const SETTINGS_KEY = ["notifications", "settings"];
const WRITE_KIND = "noticeSettings";

export function useNoticeSettings(queryOptions) {
  const query = useQuery({ queryKey: SETTINGS_KEY, queryFn: fetchNoticeSettings, ...queryOptions });
  const write = useQueuedWrites(({ kind, state }) => kind === WRITE_KIND && state !== "failed").at(
    -1,
  );
  const settings = write?.request.data ?? query.data;

  function updateSettings(changes) {
    enqueueWrite({
      kind: WRITE_KIND,
      orderKey: WRITE_KIND,
      request: { method: "PUT", url: "/notifications/settings", data: { ...settings, ...changes } },
      invalidates: [SETTINGS_KEY],
    }).catch(showErrorToast);
  }

  return { query, settings, updateSettings };
}

/** Registers with the PushService while `isEnabled`, and returns whether permission is declined. */
export function useIsPushDeclined(isEnabled) {
  const pushService = useContext(PushServiceContext);
  const { data: isGranted } = useQuery({
    ...EPHEMERAL_QUERY,
    queryKey: ["pushPermission"],
    queryFn: () => pushService.register(),
    enabled: Boolean(pushService && isEnabled),
    networkMode: "always",
    // The permission can change in the system's settings while the app is in the background.
    staleTime: 0,
  });
  return isGranted === false;
}
