import { startInterval } from "./interval.js";

const RENEWAL_INTERVAL_MS = 2000;
export const LEASE_SECONDS = 10;

/**
 * Retries the jobs whose process was killed or could not store their result. pg-boss 10 has no
 * heartbeat and would wait for each job's whole timeout, so every process renews `started_on` of
 * its `runningJobIds`, and fails the active jobs that no process renews. Returns a stop function.
 */
export function maintainJobLeases({ database, boss, runningJobIds, handleError }) {
  async function renewAndExpireLeases() {
    const { rows: abandonedJobs } = await database.queryRaw(
      `WITH renewed AS (
         UPDATE pgboss.job SET started_on = now() WHERE state = 'active' AND id = ANY($1))
       SELECT name, id FROM pgboss.job
       WHERE state = 'active' AND id <> ALL($1) AND started_on < now() - make_interval(secs => $2)`,
      [[...runningJobIds], LEASE_SECONDS],
    );
    for (const { name, id } of abandonedJobs) await boss.fail(name, id);
  }

  return startInterval(renewAndExpireLeases, RENEWAL_INTERVAL_MS, handleError);
}
