import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { LOCK_IDS } from "./advisoryLocks.js";
import { StartupError } from "./errors.js";
import { startInterval } from "./interval.js";

// Long enough for PostgreSQL to notice that the previous process has exited.
const LOCK_TIMEOUT_MS = 3000;
const RECONNECT_DELAY_MS = 1000;
const WATCH_INTERVAL_MS = 1000;
const LOCK_NOT_AVAILABLE = "55P03";

async function connectAndLock({ databaseUrl, redisUrl }) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: "everyhand",
    lock_timeout: LOCK_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection also emits "end", which holdProcessLock handles.
  client.on("error", () => {});
  try {
    await client.connect();
    // Releases the lock of a host that lost power within a minute instead of two hours.
    await client.query("SET tcp_keepalives_idle = 10; SET tcp_keepalives_interval = 5");
    const lockFunction = redisUrl ? "pg_advisory_lock_shared" : "pg_advisory_lock";
    await client.query(`SELECT ${lockFunction}($1)`, [LOCK_IDS.serverProcess]);
    return client;
  } catch (error) {
    await client.end();
    if (error.code !== LOCK_NOT_AVAILABLE) throw error;
    throw new StartupError(
      "Another server process uses this database; to run several, set REDIS_URL on each.",
    );
  }
}

/**
 * Holds an advisory lock that is exclusive without `settings.redisUrl`, because processes that
 * share no Redis would silently miss each other's events. Resolves to a function that releases it.
 */
export async function holdProcessLock(settings, logger) {
  let client;
  let isReleased = false;

  async function acquireLock() {
    client = await connectAndLock(settings);
    client.once("end", reacquireLock);
    if (isReleased) await client.end();
  }

  async function reacquireLock() {
    while (!isReleased) {
      try {
        return await acquireLock();
      } catch (error) {
        if (error instanceof StartupError) {
          logger.fatal(error.message);
          process.exit(1);
        }
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  await acquireLock();
  return async function releaseLock() {
    isReleased = true;
    await client.end();
  };
}

async function listLockHolderPids(database) {
  const { rows } = await database.queryRaw(
    `SELECT pid FROM pg_locks
     WHERE locktype = 'advisory' AND objid = $1 AND granted
       AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
     ORDER BY pid`,
    [LOCK_IDS.serverProcess],
  );
  return rows.map((row) => row.pid);
}

/**
 * Awaits `handleChange()` whenever a server process, this one included, has lost or taken its lock.
 * Taking counts because a process serves requests while it waits to take its lock again: if it dies
 * then, its restart is the only sign. Resolves to a function that stops watching.
 */
export async function watchProcessLocks(database, logger, handleChange) {
  let previousPids = await listLockHolderPids(database);

  async function checkLockHolders() {
    const pids = await listLockHolderPids(database);
    const hasChanged = pids.join() !== previousPids.join();
    previousPids = pids;
    if (hasChanged) await handleChange();
  }

  return startInterval(checkLockHolders, WATCH_INTERVAL_MS, (error) =>
    logger.warn({ err: error }, "Process locks were not checked"),
  );
}
