import { registerGroupRoutes } from "./groupRoutes.js";

export function registerAdmin(app, services) {
  registerGroupRoutes(app, services);
}
