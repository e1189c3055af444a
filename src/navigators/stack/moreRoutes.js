import LayoutGrid from "lucide-react-native/icons/layout-grid";
import useWaitingCount from "../../hooks/more/useWaitingCount";
import createLazyScreen from "./createLazyScreen";

export default [
  {
    name: "More",
    path: "more",
    component: createLazyScreen("MoreScreen"),
    tab: { icon: LayoutGrid, labelKey: "tabs.more", useBadgeCount: useWaitingCount },
  },
  {
    name: "Profile",
    path: "profile",
    parent: "More",
    component: createLazyScreen("ProfileScreen"),
  },
  { name: "People", path: "people", parent: "More", component: createLazyScreen("PeopleScreen") },
  {
    name: "Person",
    path: "people/:id",
    parent: "People",
    component: createLazyScreen("PersonScreen"),
  },
  { name: "Outbox", path: "outbox", parent: "More", component: createLazyScreen("OutboxScreen") },
  {
    name: "Notifications",
    path: "notifications",
    parent: "More",
    component: createLazyScreen("NotificationsScreen"),
  },
  {
    name: "NoticeSettings",
    path: "notifications/settings",
    parent: "More",
    component: createLazyScreen("NoticeSettingsScreen"),
  },
];
