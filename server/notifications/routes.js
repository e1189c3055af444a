import * as z from "zod/mini";
import { noticeSettingsSchema } from "../../common/notifications.js";
import { idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import {
  countUnreadNotifications,
  findNoticeSettings,
  listNotifications,
  markNotificationRead,
  markNotificationsRead,
  saveNoticeSettings,
} from "./queries.js";

const readAllInputSchema = z.object({ until: z.optional(timestampSchema) });

export function registerNotifications(app, { database, realtime }) {
  const emitInboxChange = (userId) => realtime.emitChange({ userIds: [userId] }, ["notifications"]);

  app.get("/notifications", async (request, response) => {
    const page = parsePage(request.query, [timestampSchema, idSchema]);
    const [rows, unreadCount] = await Promise.all([
      listNotifications(database, request.user.id, page),
      countUnreadNotifications(database, request.user.id),
    ]);
    response.json({ ...buildPage(rows, page, (row) => [row.createdAt, row.id]), unreadCount });
  });

  app.get("/notifications/settings", async (request, response) => {
    response.json(await findNoticeSettings(database, request.user.id));
  });

  app.put("/notifications/settings", async (request, response) => {
    const settings = parseInput(noticeSettingsSchema, request.body);
    await saveNoticeSettings(database, request.user.id, settings);
    emitInboxChange(request.user.id);
    response.json(settings);
  });

  app.put("/notifications/read", async (request, response) => {
    const { until } = parseInput(readAllInputSchema, request.body ?? {});
    await markNotificationsRead(database, request.user.id, until);
    emitInboxChange(request.user.id);
    response.sendStatus(204);
  });

  app.put("/notifications/:id/read", async (request, response) => {
    requireFound(await markNotificationRead(database, request.user.id, request.params.id));
    emitInboxChange(request.user.id);
    response.sendStatus(204);
  });
}
