import { registerBookings } from "./bookingRoutes.js";
import { registerEvents } from "./eventRoutes.js";
import { registerResources } from "./resourceRoutes.js";

export function registerPlanner(app, services) {
  registerEvents(app, services);
  registerBookings(app, services);
  registerResources(app, services);
}
