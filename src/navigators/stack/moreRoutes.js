import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MoreScreen from "../../screens/more/MoreScreen";
import OutboxScreen from "../../screens/outbox/OutboxScreen";

export default [
  {
    name: "More",
    path: "more",
    component: MoreScreen,
    tab: { icon: LayoutGrid, labelKey: "tabs.more" },
  },
  { name: "Outbox", path: "outbox", parent: "More", component: OutboxScreen },
];
