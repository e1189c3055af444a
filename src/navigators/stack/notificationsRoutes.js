import NotificationsScreen from "../../screens/notifications/NotificationsScreen";

export default [
  { name: "Notifications", path: "notifications", parent: "More", component: NotificationsScreen },
];
