import Bowser from "bowser";
import * as z from "zod/mini";
import { idSchema, timestampSchema } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { endSession, endUserSessions, listSessions } from "./sessions.js";

/** Adds `name`, such as "Pixel 8" or "Firefox · Windows", and `isMobile` to a session. */
function describeSession({ deviceName, userAgent, ...session }) {
  if (deviceName) return { ...session, name: deviceName, isMobile: true };
  if (!userAgent) return { ...session, name: null, isMobile: false };
  const { browser, os, platform } = Bowser.parse(userAgent);
  return {
    ...session,
    name: [browser.name, os.name].filter(Boolean).join(" · ") || null,
    isMobile: platform.type === "mobile" || platform.type === "tablet",
  };
}

export function registerDevices(app, { database, realtime }) {
  app.get("/auth/sessions", async (request, response) => {
    const page = parsePage(request.query, [z.boolean(), timestampSchema, idSchema]);
    const sessions = (await listSessions(database, request.user, page)).map(describeSession);
    response.json(
      buildPage(sessions, page, (session) => [session.isCurrent, session.createdAt, session.id]),
    );
  });

  app.delete("/auth/sessions", async (request, response) => {
    const { id: userId, sessionId } = request.user;
    await database.runTransaction((transaction) =>
      endUserSessions(transaction, realtime, { userIds: [userId], keptSessionId: sessionId }),
    );
    response.sendStatus(204);
  });

  app.delete("/auth/sessions/:id", async (request, response) => {
    const session = { userId: request.user.id, sessionId: request.params.id };
    requireFound(await endSession(database, realtime, session));
    response.sendStatus(204);
  });
}
