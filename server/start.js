import { once } from "node:events";
import { mkdir, readFile } from "node:fs/promises";
import http from "node:http";
import https from "node:https";
import { createApp } from "./app.js";
import { authenticateToken } from "./auth/authentication.js";
import { connectDatabase, migrateDatabase } from "./lib/database.js";
import { StartupError } from "./lib/errors.js";
import { createJobs } from "./lib/jobs.js";
import { createRealtime } from "./lib/realtime.js";

async function createHttpServer(tls, app) {
  if (!tls) return http.createServer(app);
  try {
    const [cert, key] = await Promise.all([readFile(tls.certFile), readFile(tls.keyFile)]);
    return https.createServer({ cert, key }, app);
  } catch (error) {
    throw new StartupError(`TLS_CERT_FILE or TLS_KEY_FILE is not usable (${error.message}).`);
  }
}

/**
 * Migrates the database and listens. The entry point passes `settings`, `logger`,
 * `mountWebApp(app)` and the external services, which reach every area through `services`.
 */
export async function startServer(entryServices) {
  const { settings, logger } = entryServices;
  await migrateDatabase(settings.databaseUrl, logger);
  await mkdir(settings.mediaDirectory, { recursive: true });

  const database = connectDatabase(settings.databaseUrl, logger);
  const jobs = createJobs(database, logger);
  const realtime = createRealtime({
    authenticateToken: (token) => authenticateToken(database, token),
    logger,
  });
  const services = { ...entryServices, database, jobs, realtime };
  const app = createApp(services);
  const httpServer = await createHttpServer(settings.tls, app);
  realtime.io.attach(httpServer);
  await jobs.start();
  await once(httpServer.listen(settings.port, settings.host), "listening");

  async function stop() {
    await realtime.io.close();
    await jobs.stop();
    await database.close();
  }

  return { app, services, httpServer, port: httpServer.address().port, stop };
}
