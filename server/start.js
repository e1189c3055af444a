import { once } from "node:events";
import { mkdir, readFile } from "node:fs/promises";
import http from "node:http";
import https from "node:https";
import { createApp } from "./app.js";
import { authenticateToken } from "./auth/authentication.js";
import { createSessionFinder } from "./auth/sessions.js";
import { connectDatabase, migrateDatabase } from "./lib/database.js";
import { StartupError } from "./lib/errors.js";
import { createJobs } from "./lib/jobs.js";
import { holdProcessLock, watchProcessLocks } from "./lib/processLock.js";
import { createRealtime } from "./lib/realtime.js";
import { connectRedis } from "./lib/redis.js";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;
// With Node's default of 511, the kernel drops connections when all apps reconnect at once.
const LISTEN_BACKLOG = 4096;
const HTTP_OPTIONS = {
  // Node's five minutes would cut off a 100 MB upload on a slow link.
  requestTimeout: 2 * 60 * 60_000,
  // Above the 60 seconds after which proxies usually drop an idle connection.
  keepAliveTimeout: 65_000,
};

async function createHttpServer(tls, app) {
  if (!tls) return http.createServer(HTTP_OPTIONS, app);
  try {
    const [cert, key] = await Promise.all([readFile(tls.certFile), readFile(tls.keyFile)]);
    return https.createServer({ ...HTTP_OPTIONS, cert, key }, app);
  } catch (error) {
    throw new StartupError(`TLS_CERT_FILE or TLS_KEY_FILE is not usable (${error.message}).`);
  }
}

/** Closes the sockets and the listener, and gives requests in flight time to finish. */
async function closeConnections(io, httpServer) {
  const idleSweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await io.close();
  clearInterval(idleSweep);
  clearTimeout(deadline);
}

/**
 * Migrates the database and listens. The entry point passes `settings`, `logger`,
 * `mountWebApp(app)` and the external services, which reach every area through `services`.
 */
export async function startServer(entryServices) {
  const { settings, logger } = entryServices;
  const releaseProcessLock = await holdProcessLock(settings, logger);
  await migrateDatabase(settings.databaseUrl, logger);
  await mkdir(settings.mediaDirectory, { recursive: true });

  const database = connectDatabase(settings.databaseUrl, logger);
  const findSessionUser = createSessionFinder(database);
  const jobs = createJobs(database, logger);
  const redis = settings.redisUrl && (await connectRedis(settings.redisUrl, logger));
  const realtime = createRealtime({
    redis,
    authenticateToken: (token) => authenticateToken(findSessionUser, token),
    logger,
  });
  const services = { ...entryServices, database, findSessionUser, jobs, realtime, redis };
  const app = createApp(services);
  const httpServer = await createHttpServer(settings.tls, app);
  realtime.io.attach(httpServer);
  await jobs.start();
  await once(httpServer.listen(settings.port, settings.host, LISTEN_BACKLOG), "listening");
  const stopWatchingLocks = await watchProcessLocks(database, logger, realtime.resyncSockets);

  async function stop() {
    stopWatchingLocks();
    // Requests and jobs that wait for a translation would delay the steps below.
    services.translator.stop();
    await closeConnections(realtime.io, httpServer);
    await jobs.stop();
    await database.close();
    redis?.destroy();
    await releaseProcessLock();
  }

  return { app, services, httpServer, port: httpServer.address().port, stop };
}
