import CalendarDays from "lucide-react-native/icons/calendar-days";
import createLazyScreen from "./createLazyScreen";

function createChildRoute(name, path, minimumRole) {
  return {
    name,
    path,
    minimumRole,
    parent: "Planner",
    component: createLazyScreen(`${name}Screen`),
  };
}

export default [
  {
    name: "Planner",
    path: "planner",
    component: createLazyScreen("PlannerScreen"),
    tab: { icon: CalendarDays, labelKey: "tabs.planner" },
  },
  createChildRoute("NewBooking", "bookings/new"),
  createChildRoute("Booking", "bookings/:id"),
  createChildRoute("EditBooking", "bookings/:id/edit"),
  createChildRoute("NewEvent", "events/new", "editor"),
  createChildRoute("Event", "events/:id"),
  createChildRoute("EditEvent", "events/:id/edit", "editor"),
];
