import { setImmediate } from "node:timers/promises";
import PQueue from "p-queue";
import PgBoss from "pg-boss";
import { acquireAdvisoryLock, LOCK_IDS } from "./advisoryLocks.js";
import { maintainJobLeases } from "./jobLeases.js";

const RETRY_OPTIONS = { retryLimit: 8, retryDelay: 2, retryBackoff: true };
// Nobody waits for scheduled housekeeping, and by default each queue costs a query every 2 seconds.
const CRON_WORKER_OPTIONS = { pollingIntervalSeconds: 15 };

const queueQueryErrors = new WeakSet();

// pg-boss 10 does not await the statement that stores a job's result, so a lost connection at that
// moment would end the process. The job's lease expires instead, and the job runs again.
process.on("unhandledRejection", (error) => {
  if (!queueQueryErrors.has(error)) throw error;
});

function createQueueConnection(database) {
  const pendingQueries = new PQueue();

  async function executeSql(text, values) {
    try {
      return await pendingQueries.add(() => database.queryRaw(text, values));
    } catch (error) {
      queueQueryErrors.add(error);
      throw error;
    }
  }

  async function waitUntilIdle() {
    while (pendingQueries.pending > 0) {
      await pendingQueries.onIdle();
      // Lets pg-boss start the statement that follows from the last result.
      await setImmediate();
    }
  }

  return { executeSql, waitUntilIdle };
}

/** The durable job queue. A job can run again after a crash, so handlers must be idempotent. */
export function createJobs(database, logger) {
  const connection = createQueueConnection(database);
  const boss = new PgBoss({ db: connection });
  const definitions = new Map();
  const workerIds = new Map();
  const runningJobIds = new Set();
  const logQueueError = (error) => logger.warn({ err: error }, "Job queue error");
  let stopLeases;
  boss.on("error", logQueueError);

  function wakeWorker(name) {
    if (workerIds.has(name)) boss.notifyWorker(workerIds.get(name));
  }

  /**
   * Registers `handler(data)` before `start`. `cron` also runs it on a schedule, in UTC. A run that
   * exceeds `timeoutSeconds`, or whose process died, is retried.
   */
  function register(name, handler, { cron, timeoutSeconds = 300 } = {}) {
    definitions.set(name, { handler, cron, timeoutSeconds });
  }

  /** Queues a job as part of `transaction`. `data` holds ids, not content or secrets. */
  async function enqueue(transaction, name, data, { startAfter } = {}) {
    if (!definitions.has(name)) throw new Error(`Job "${name}" is not registered`);
    await boss.send(name, data, { db: { executeSql: transaction.queryRaw }, startAfter });
    transaction.afterCommit(() => wakeWorker(name));
  }

  async function runJob(name, job) {
    runningJobIds.add(job.id);
    try {
      await definitions.get(name).handler(job.data);
    } catch (error) {
      logger.error({ err: error, job: name }, "Job failed");
      // pg-boss stores the thrown error, whose message may quote content.
      throw new Error(`Job "${name}" failed`);
    } finally {
      runningJobIds.delete(job.id);
      // Fetches the next job at once; otherwise a backlog drains at one job per polling interval.
      wakeWorker(name);
    }
  }

  async function start() {
    // Concurrent createQueue calls deadlock, so processes take turns.
    await database.runTransaction(async (transaction) => {
      await acquireAdvisoryLock(transaction, LOCK_IDS.jobQueueSetup);
      await boss.start();
      for (const [name, { cron, timeoutSeconds }] of definitions) {
        await boss.createQueue(name, { ...RETRY_OPTIONS, expireInSeconds: timeoutSeconds });
        if (cron) await boss.schedule(name, cron);
      }
    });
    for (const [name, { cron }] of definitions) {
      const options = cron ? CRON_WORKER_OPTIONS : {};
      workerIds.set(name, await boss.work(name, options, ([job]) => runJob(name, job)));
    }
    stopLeases = maintainJobLeases({ database, boss, runningJobIds, handleError: logQueueError });
  }

  async function stop() {
    // pg-boss waits for running handlers, but not for the statements that fetch and complete a job.
    for (const name of definitions.keys()) await boss.offWork(name);
    await connection.waitUntilIdle();
    await boss.stop({ timeout: 10_000 });
    stopLeases();
    await connection.waitUntilIdle();
  }

  return { register, enqueue, start, stop };
}
