import { registerBookingRoutes } from "./bookingRoutes.js";
import { registerEventRoutes } from "./eventRoutes.js";
import { registerResourceRoutes } from "./resourceRoutes.js";

export function registerPlanner(app, services) {
  registerEventRoutes(app, services);
  registerBookingRoutes(app, services);
  registerResourceRoutes(app, services);
}
