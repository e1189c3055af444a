import { runStaffChange } from "../admin/staffChange.js";
import { requireRole } from "../lib/access.js";
import { createRateLimit } from "../lib/rateLimits.js";
import { createMediaStorage } from "../media/storage.js";
import { sendDataExport } from "./dataExport.js";
import { eraseUser } from "./erasure.js";
import { registerReportRoutes } from "./reportRoutes.js";

export const MAX_EXPORTS_PER_HOUR = 10;

export function registerTrust(app, services) {
  const { database, redis, settings } = services;
  const storage = createMediaStorage(settings.mediaDirectory);
  const exportLimit = createRateLimit({
    name: "exports",
    maxCount: MAX_EXPORTS_PER_HOUR,
    windowSeconds: 3600,
    redis,
  });

  registerReportRoutes(app, services);

  app.get("/me/export.zip", async (request, response) => {
    await exportLimit.countEvent(request.user.id);
    await sendDataExport(response, { database, storage, userId: request.user.id });
  });

  app.delete("/users/:id", requireRole("admin"), async (request, response) => {
    await runStaffChange(services, request.user.id, (context) =>
      eraseUser(context, storage, request.params.id),
    );
    response.sendStatus(204);
  });
}
