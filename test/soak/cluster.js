import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { createTestDatabase, terminateServerConnections } from "../support/database.js";
import { startRedis } from "../support/redis.js";
import { spawnServer } from "../support/serverProcess.js";

export const PROCESS_COUNT = 2;
const CUTS_PER_OUTAGE = 20;
const CUT_INTERVAL_MS = 20;

/** Runs production server processes on loopback, with their own database, Redis and media. */
export async function createCluster() {
  const testDatabase = await createTestDatabase();
  const redis = await startRedis();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "everyhand-soak-"));
  const databaseClient = new pg.Client(testDatabase.url);
  await databaseClient.connect();
  const startups = [];
  const servers = [];

  async function startProcess(index) {
    startups[index] = spawnServer({
      DATABASE_URL: testDatabase.url,
      MEDIA_DIR: mediaDirectory,
      REDIS_URL: redis.url,
      TRUST_PROXY: "1",
    });
    servers[index] = await startups[index];
  }

  function assertNoCrash() {
    for (const { child } of servers) assert.equal(child.exitCode, null, "A server process crashed");
  }

  return {
    databaseUrl: testDatabase.url,
    assertNoCrash,
    queryRows: async (text) => (await databaseClient.query(text)).rows,
    start: () =>
      Promise.all(Array.from({ length: PROCESS_COUNT }, (_, index) => startProcess(index))),

    /** Like a load balancer, spreads values of `index` over the processes that are up. */
    getUrl(index) {
      const liveServers = servers.filter(({ child }) => !child.killed);
      return `http://127.0.0.1:${liveServers[index % liveServers.length].port}`;
    },

    async killAndRestartProcess(index) {
      assertNoCrash();
      await servers[index].stop("SIGKILL");
      await startProcess(index);
    },

    /** Cuts repeatedly, so that the error handling and the reconnects are interrupted too. */
    async cutDatabaseConnections() {
      for (let cutIndex = 0; cutIndex < CUTS_PER_OUTAGE; cutIndex += 1) {
        await terminateServerConnections(databaseClient);
        await sleep(CUT_INTERVAL_MS);
      }
    },

    async stop() {
      await Promise.allSettled(startups);
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
      await databaseClient.end();
      await redis.stop();
      await testDatabase.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
