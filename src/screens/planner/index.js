export { default as BookingScreen } from "./BookingScreen";
export { default as EditBookingScreen } from "./EditBookingScreen";
export { default as EditEventScreen } from "./EditEventScreen";
export { default as EventScreen } from "./EventScreen";
export { default as NewBookingScreen } from "./NewBookingScreen";
export { default as NewEventScreen } from "./NewEventScreen";
export { default as PlannerScreen } from "./PlannerScreen";
