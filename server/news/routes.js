import { registerChannels } from "./channelRoutes.js";

export function registerNews(app, services) {
  registerChannels(app, services);
}
