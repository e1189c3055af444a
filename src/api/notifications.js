import { noticeSettingsSchema, notificationSchema } from "../../common/notifications";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";

const notificationPageSchema = createPageSchema(notificationSchema);

export function fetchNotifications(params) {
  return sendRequest({ url: "/notifications", params }, notificationPageSchema);
}

export function fetchNoticeSettings() {
  return sendRequest({ url: "/notifications/settings" }, noticeSettingsSchema);
}
