import { randomUUID } from "node:crypto";
import { createDatabase, dropDatabase, getDatabaseUrl } from "../../dev/database.js";
import { waitUntil } from "./waitUntil.js";

const INSUFFICIENT_PRIVILEGE = "42501";

/** Returns false while autovacuum is in the database, because only a superuser may terminate it. */
async function tryDropDatabase(name) {
  try {
    await dropDatabase(name);
    return true;
  } catch (error) {
    if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    return false;
  }
}

/**
 * Creates a database on the PostgreSQL server at DATABASE_URL, or on the local one. It is a copy of
 * `templateName` if that is given, and otherwise empty.
 */
export async function createTestDatabase(templateName) {
  const name = `everyhand_test_${randomUUID().replaceAll("-", "")}`;
  await createDatabase(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => waitUntil(() => tryDropDatabase(name)) };
}

/** Ends the server's connections to the database that `client` is connected to, and no others. */
export async function terminateServerConnections(client) {
  await client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'everyhand'`,
  );
}
