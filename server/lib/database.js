import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import pg from "pg";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 15_000;
// A closed connection loses its prepared statements, and pg's default closes it after 10 seconds.
const IDLE_TIMEOUT_MS = 10 * 60_000;
const SESSION_SETTINGS = [
  // JIT compilation takes longer than any of our statements runs.
  "jit=off",
  // The default of 4 assumes a spinning disk, and makes lists sort all rows instead of using an index.
  "random_page_cost=1.1",
];

// Counts and sequence numbers are int8 in SQL and stay far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date has no time zone, so it must not become a Date at local midnight.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

const statementsByText = new Map();

function getStatement(text) {
  if (!statementsByText.has(text)) {
    statementsByText.set(text, { name: `statement_${statementsByText.size}` });
  }
  return statementsByText.get(text);
}

function toCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

function createQueryMethods(client) {
  /**
   * Runs `text` as a prepared statement and returns its rows with camelCase keys. `text` must come
   * from a finite set, since each distinct text stays prepared; data belongs in `values`.
   */
  async function queryRows(text, values) {
    const statement = getStatement(text);
    const result = await client.query({ name: statement.name, text, values, rowMode: "array" });
    statement.keys ??= result.fields.map((field) => toCamelCase(field.name));
    // An object that grows key by key becomes a hash table, which is slower to fill and serialize.
    statement.emptyRow ??= Object.fromEntries(statement.keys.map((key) => [key, null]));
    return result.rows.map((columns) => {
      const row = { ...statement.emptyRow };
      statement.keys.forEach((key, index) => (row[key] = columns[index]));
      return row;
    });
  }

  /** Returns the first row, or undefined. */
  async function queryRow(text, values) {
    return (await queryRows(text, values))[0];
  }

  /** Runs `text` unprepared and returns pg's own result. */
  function queryRaw(text, values) {
    return client.query(text, values);
  }

  return { queryRows, queryRow, queryRaw };
}

export function connectDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    application_name: "everyhand",
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
  });
  const logConnectionError = (error) => logger.warn({ err: error }, "Database connection lost");
  // An "error" event without a listener ends the process. The pool covers idle clients only.
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  /**
   * Runs `work(transaction)` and commits, or rolls back when it throws. The transaction has the
   * query methods and `afterCommit(callback)`, for effects such as socket events.
   */
  async function runTransaction(work) {
    const client = await pool.connect();
    const callbacks = [];
    let result;
    let rollbackError;
    try {
      await client.query("BEGIN");
      result = await work({
        ...createQueryMethods(client),
        afterCommit: (callback) => callbacks.push(callback),
      });
      await client.query("COMMIT");
    } catch (error) {
      await client.query("ROLLBACK").catch((cause) => (rollbackError = cause));
      throw error;
    } finally {
      client.release(rollbackError);
    }
    for (const callback of callbacks) {
      try {
        await callback();
      } catch (error) {
        // The write is committed, so the request must still succeed.
        logger.error({ err: error }, "afterCommit callback failed");
      }
    }
    return result;
  }

  return { ...createQueryMethods(pool), runTransaction, close: () => pool.end() };
}

export async function migrateDatabase(databaseUrl, logger) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) logger.info({ migration: name }, "Migration applied");
  } finally {
    await client.end();
  }
}
