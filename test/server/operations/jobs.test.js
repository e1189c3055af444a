import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { connectDatabase } from "../../../server/lib/database.js";
import { createJobs } from "../../../server/lib/jobs.js";
import { createLogger } from "../../../server/lib/logger.js";
import { createTestDatabase } from "../../support/database.js";
import { waitUntil } from "../../support/waitUntil.js";

const logger = createLogger("silent");

test("stopping the queue completes a job that is being fetched", async (context) => {
  const { url, drop } = await createTestDatabase();
  const database = connectDatabase(url, logger);
  context.after(() => database.close().then(drop));
  const jobs = createJobs(database, logger);
  jobs.register("example", () => sleep(50));
  await jobs.start();
  await database.queryRaw(`
    CREATE FUNCTION delay_fetch() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM pg_sleep(1);
      RETURN NEW;
    END $$;
    CREATE TRIGGER delay_fetch BEFORE UPDATE ON pgboss.job FOR EACH ROW
      WHEN (OLD.state = 'created') EXECUTE FUNCTION delay_fetch()`);
  await database.runTransaction((transaction) => jobs.enqueue(transaction, "example", {}));
  await waitUntil(() =>
    database.queryRow(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'",
    ),
  );

  await jobs.stop();

  const { state } = await database.queryRow("SELECT state FROM pgboss.job WHERE name = 'example'");
  assert.equal(state, "completed");
});
