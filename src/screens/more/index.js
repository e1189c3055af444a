export { default as NoticeSettingsScreen } from "../notifications/NoticeSettingsScreen";
export { default as NotificationsScreen } from "../notifications/NotificationsScreen";
export { default as OutboxScreen } from "../outbox/OutboxScreen";
export { default as MoreScreen } from "./MoreScreen";
