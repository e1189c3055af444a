import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql";
const DUPLICATE_DATABASE = "42P04";

/** Debian's PostgreSQL asks for a password over TCP, but not over its Unix socket. */
function getLocalServerUrl() {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const hasSocket = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return `postgres://${user}@localhost/postgres${hasSocket ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : ""}`;
}

const getServerUrl = () => process.env.DATABASE_URL || getLocalServerUrl();

async function runStatement(statement) {
  const client = new pg.Client(getServerUrl());
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(name) {
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

/** Creates the database `name` as a copy of `templateName`, unless it exists. */
export async function createDatabase(name, templateName = "template0") {
  try {
    await runStatement(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8'
       TEMPLATE ${pg.escapeIdentifier(templateName)}`,
    );
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE) throw error;
  }
}

export function dropDatabase(name) {
  return runStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
