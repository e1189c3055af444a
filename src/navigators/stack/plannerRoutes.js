import CalendarDays from "lucide-react-native/icons/calendar-days";
import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/planner"));

function createChildRoute(name, path, minimumRole) {
  return { name, path, minimumRole, parent: "Planner", component: getScreen(`${name}Screen`) };
}

export default [
  {
    name: "Planner",
    path: "planner",
    component: getScreen("PlannerScreen"),
    tab: { icon: CalendarDays, labelKey: "tabs.planner" },
  },
  createChildRoute("NewBooking", "bookings/new"),
  createChildRoute("Booking", "bookings/:id"),
  createChildRoute("EditBooking", "bookings/:id/edit"),
  createChildRoute("NewEvent", "events/new", "editor"),
  createChildRoute("Event", "events/:id"),
  createChildRoute("EditEvent", "events/:id/edit", "editor"),
];
