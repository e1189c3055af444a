import assert from "node:assert/strict";
import { strFromU8, unzipSync } from "fflate";

export function createReport(reporter, type, entity, overrides) {
  return reporter.create("/reports", { target: { type, id: entity.id }, ...overrides });
}

/** The open `report` as `admin` sees it, or undefined. */
export async function findListedReport(admin, report) {
  const { body } = await admin.get("/reports?limit=100");
  return body.items.find(({ id }) => id === report.id);
}

export async function deactivateUser(admin, user) {
  assert.equal((await admin.patch(`/users/${user.id}`, { status: "deactivated" })).status, 200);
}

export async function eraseUser(admin, user) {
  await deactivateUser(admin, user);
  assert.equal((await admin.delete(`/users/${user.id}`)).status, 204);
}

/** The text of each entry of the ZIP `archive`, by entry name. */
export function readArchive(archive) {
  const entries = Object.entries(unzipSync(archive));
  return Object.fromEntries(entries.map(([name, content]) => [name, strFromU8(content)]));
}

/** The tables of all schemas with a row that contains one of `substrings`, ignoring case. */
export async function findTablesContaining(database, substrings) {
  const tables = await database.queryRows(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const patterns = substrings.map((substring) => `%${substring}%`);
  const matchingNames = [];
  for (const { name } of tables) {
    const statement = `SELECT FROM ${name} table_row WHERE table_row::text ILIKE ANY($1) LIMIT 1`;
    if (await database.queryRow(statement, [patterns])) matchingNames.push(name);
  }
  return matchingNames.sort();
}
