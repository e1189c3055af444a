import { useContext, useEffect, useEffectEvent } from "react";
import { PushServiceContext } from "../../libs/pushService";
import useOpenEntity from "../useOpenEntity";
import { useIsPushDeclined, useNoticeSettings } from "./useNoticeSettings";
import { markNotificationRead } from "./useNotifications";

/** Keeps the PushService in step with the user's settings, and opens the notices that they tap. */
export default function usePushService() {
  const pushService = useContext(PushServiceContext);
  const { settings } = useNoticeSettings({ enabled: Boolean(pushService) });
  const isDeclined = useIsPushDeclined(settings?.isEnabled);
  const openEntity = useOpenEntity();

  const openNotice = useEffectEvent((notification) => {
    // The notice of a chat message has no row in the inbox, and so no id.
    if (notification.id) markNotificationRead(notification);
    openEntity(notification.target, notification.source);
  });

  useEffect(
    () => pushService?.onNotification((notification) => openNotice(notification)),
    [pushService],
  );

  useEffect(() => {
    if (!pushService || !settings) return undefined;
    pushService.setEnabled(settings.isEnabled && !isDeclined, settings);
    return () => pushService.setEnabled(false, settings);
  }, [pushService, settings, isDeclined]);
}
