export { default as NoticeSettingsScreen } from "../notifications/NoticeSettingsScreen";
export { default as NotificationsScreen } from "../notifications/NotificationsScreen";
export { default as OutboxScreen } from "../outbox/OutboxScreen";
export { default as PeopleScreen } from "../people/PeopleScreen";
export { default as PersonScreen } from "../people/PersonScreen";
export { default as ProfileScreen } from "../people/ProfileScreen";
export { default as MoreScreen } from "./MoreScreen";
