import { randomUUID } from "node:crypto";
import { createDatabase, dropDatabase, getDatabaseUrl } from "../../dev/database.js";

/** Creates an empty database on the PostgreSQL server at DATABASE_URL, or on the local one. */
export async function createTestDatabase() {
  const name = `everyhand_test_${randomUUID().replaceAll("-", "")}`;
  await createDatabase(name);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** Ends the server's connections to the database that `client` is connected to, and no others. */
export async function terminateServerConnections(client) {
  await client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'everyhand'`,
  );
}
