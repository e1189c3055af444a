import { randomUUID } from "node:crypto";
import { createDatabase, dropDatabase, getDatabaseUrl } from "../../dev/database.js";

/** Creates an empty database on the PostgreSQL server at DATABASE_URL, or on the local one. */
export async function createTestDatabase() {
  const name = `everyhand_test_${randomUUID().replaceAll("-", "")}`;
  await createDatabase(name);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
