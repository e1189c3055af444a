import LayoutGrid from "lucide-react-native/icons/layout-grid";
import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/more"));

export default [
  {
    name: "More",
    path: "more",
    component: getScreen("MoreScreen"),
    tab: { icon: LayoutGrid, labelKey: "tabs.more" },
  },
  { name: "Outbox", path: "outbox", parent: "More", component: getScreen("OutboxScreen") },
  {
    name: "Notifications",
    path: "notifications",
    parent: "More",
    component: getScreen("NotificationsScreen"),
  },
  {
    name: "NoticeSettings",
    path: "notifications/settings",
    parent: "More",
    component: getScreen("NoticeSettingsScreen"),
  },
];
