import LayoutGrid from "lucide-react-native/icons/layout-grid";
import useWaitingCount from "../../hooks/more/useWaitingCount";
import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/more"));

export default [
  {
    name: "More",
    path: "more",
    component: getScreen("MoreScreen"),
    tab: { icon: LayoutGrid, labelKey: "tabs.more", useBadgeCount: useWaitingCount },
  },
  { name: "Profile", path: "profile", parent: "More", component: getScreen("ProfileScreen") },
  { name: "People", path: "people", parent: "More", component: getScreen("PeopleScreen") },
  { name: "Person", path: "people/:id", parent: "People", component: getScreen("PersonScreen") },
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
