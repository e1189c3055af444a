import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { hash } from "node:crypto";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import pg from "pg";
import { createApiClient } from "../../../dev/apiClient.js";
import { loadSampleCompany } from "../../../dev/samples/index.js";
import { createTestDatabase } from "../../support/database.js";
import { spawnServer } from "../../support/serverProcess.js";
import { startSmtpListener } from "../../support/smtpListener.js";
import { takeMail } from "../../support/standInMailSender.js";
import { startTestServer } from "../../support/testServer.js";
import { createUserWithEmail } from "../auth/fixtures.js";

/** Runs the first shell block under `heading` in the operator's manual. */
async function runManualCommands(heading, variables) {
  const manual = await readFile("docs/operations.md", "utf8");
  const [, script] = /```sh\n(.*?)```/s.exec(manual.split(`### ${heading}\n`)[1]);
  await promisify(execFile)("sh", ["-euc", script], { env: { ...process.env, ...variables } });
}

async function hashTables(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const tables = await client.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const hashesByTable = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(
      `SELECT md5(string_agg(table_row::text, '' ORDER BY table_row::text))
       FROM ${pg.escapeIdentifier(tablename)} table_row`,
    );
    hashesByTable[tablename] = rows[0].md5;
  }
  await client.end();
  return hashesByTable;
}

async function hashFiles(rootDirectory) {
  const entries = await readdir(rootDirectory, { recursive: true, withFileTypes: true });
  const hashesByPath = {};
  for (const file of entries.filter((entry) => entry.isFile())) {
    const filePath = path.join(file.parentPath, file.name);
    hashesByPath[path.relative(rootDirectory, filePath)] = hash("sha256", await readFile(filePath));
  }
  return hashesByPath;
}

const directory = await mkdtemp(path.join(tmpdir(), "everyhand-backup-"));
const BACKUP_DIR = path.join(directory, "backup");
const original = await startTestServer({ hasCompany: false });
const emptyDatabase = await createTestDatabase();
const smtpListener = await startSmtpListener();
const restoredSettings = {
  DATABASE_URL: emptyDatabase.url,
  MEDIA_DIR: path.join(directory, "media"),
};

after(async () => {
  await Promise.all([original.stop(), emptyDatabase.drop(), smtpListener.stop()]);
  await rm(directory, { recursive: true });
});

await loadSampleCompany(original.database, original.url);
const user = await createUserWithEmail(original);
// A job that ran after the dump would make the original differ from the restored copy.
await original.services.jobs.stop();
await runManualCommands("Back up", {
  BACKUP_DIR,
  DATABASE_URL: original.settings.databaseUrl,
  MEDIA_DIR: original.settings.mediaDirectory,
});
await runManualCommands("Restore", { BACKUP_DIR, ...restoredSettings });
const restoredTableHashes = await hashTables(emptyDatabase.url);

/** Starts the production entry on the restored data, and returns a client with the user's old token. */
async function startRestoredServer(context) {
  const { port, stop } = await spawnServer({
    ...restoredSettings,
    TRUST_PROXY: "true",
    SMTP_URL: smtpListener.url,
    MAIL_FROM: "Nordwerk <app@example.com>",
  });
  context.after(() => stop());
  return createApiClient(`http://127.0.0.1:${port}`, user.token);
}

test("the restored database has every row of every table", async () => {
  assert.ok(restoredTableHashes.messages);
  assert.deepEqual(restoredTableHashes, await hashTables(original.settings.databaseUrl));
});

test("the restored directory has every file", async () => {
  const expected = await hashFiles(original.settings.mediaDirectory);
  assert.notDeepEqual(expected, {});
  assert.deepEqual(await hashFiles(restoredSettings.MEDIA_DIR), expected);
});

test("a server on the restored data serves a post's picture to an existing session", async (context) => {
  const client = await startRestoredServer(context);
  const post = (await client.get("/news")).body.items.find(({ preview }) => preview);
  assert.equal((await client.get(`/media/${post.preview.mediaId}`)).status, 200);
});

test("the job queue of the restored database sends mail", async (context) => {
  const client = await startRestoredServer(context);
  await client.post("/auth/password-reset", { username: user.username });
  assert.equal((await takeMail(smtpListener.mails, user.email)).from, "app@example.com");
});
