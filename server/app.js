import express from "express";
import { ApiError, ERRORS } from "../common/errors.js";
import { registerAdmin } from "./admin/routes.js";
import { createAuthenticator } from "./auth/authentication.js";
import { registerAuth, registerPublicAuth } from "./auth/routes.js";
import { registerCards } from "./cards/routes.js";
import { registerChats } from "./chats/routes.js";
import { registerDocuments } from "./documents/routes.js";
import { registerForms } from "./forms/routes.js";
import { createErrorHandler } from "./lib/errors.js";
import {
  createRequestLogger,
  disableCaching,
  setSecurityHeaders,
  validateIdParameter,
} from "./lib/middleware.js";
import { createRequestLimiter } from "./lib/rateLimits.js";
import { registerMedia } from "./media/routes.js";
import { registerNews } from "./news/routes.js";
import { registerNotifications } from "./notifications/routes.js";
import { registerPeople } from "./people/routes.js";
import { registerPlanner } from "./planner/routes.js";
import { registerSearch } from "./search/routes.js";
import { registerSurveys } from "./surveys/routes.js";
import { registerTranslation } from "./translation/routes.js";
import { registerTrust } from "./trust/routes.js";

const MAX_JSON_BYTES = 2 * 1024 * 1024;
const ID_PARAMETERS = ["id", "commentId", "entryId", "messageId", "userId", "versionId"];

/** Each function adds an area's routes, jobs and socket handlers. */
const AREAS = [
  registerNews,
  registerChats,
  registerMedia,
  registerAuth,
  registerPeople,
  registerNotifications,
  registerPlanner,
  registerDocuments,
  registerSurveys,
  registerForms,
  registerCards,
  registerTranslation,
  registerSearch,
  registerTrust,
  registerAdmin,
];

export function createApp(services) {
  const { database, findSessionUser, logger, settings, mountWebApp } = services;
  const app = express();
  app.set("trust proxy", settings.trustProxy);
  app.set("etag", false);
  app.disable("x-powered-by");
  app.param(ID_PARAMETERS, validateIdParameter);
  app.use(createRequestLogger(logger), setSecurityHeaders, disableCaching);

  app.get("/", (request, response) => response.redirect("/app/"));
  mountWebApp(app);
  app.get("/health", async (request, response) => {
    await database.queryRow("SELECT 1");
    response.json({ status: "ok" });
  });

  app.use(express.json({ limit: MAX_JSON_BYTES }));
  registerPublicAuth(app, services);

  app.use(createAuthenticator(findSessionUser), createRequestLimiter());
  for (const registerArea of AREAS) registerArea(app, services);

  app.use(() => {
    throw new ApiError(ERRORS.not_found);
  });
  app.use(createErrorHandler(logger));
  return app;
}
