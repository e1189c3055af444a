import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { MAX_FILE_BYTES } from "../../../common/media.js";
import { createApiClient } from "../../../dev/apiClient.js";
import { insertUser } from "../../../dev/users.js";
import { createSession } from "../../../server/auth/sessions.js";
import { connectDatabase } from "../../../server/lib/database.js";
import { createLogger } from "../../../server/lib/logger.js";
import { createTestDatabase } from "../../support/database.js";
import { spawnServer } from "../../support/serverProcess.js";

const SAMPLE_INTERVAL_MS = 5;
const skip = process.platform !== "linux" && "Reading another process's memory use needs /proc";

const mediaDirectory = await mkdtemp(path.join(tmpdir(), "everyhand-media-"));
const testDatabase = await createTestDatabase();
const server = await spawnServer({
  DATABASE_URL: testDatabase.url,
  MEDIA_DIR: mediaDirectory,
  TRUST_PROXY: "1",
});
const database = connectDatabase(testDatabase.url, createLogger("silent"));

after(async () => {
  await Promise.all([server.stop(), database.close()]);
  await testDatabase.drop();
  await rm(mediaDirectory, { recursive: true });
});

async function createClient() {
  await database.queryRows(
    "INSERT INTO companies (name, default_language, time_zone) VALUES ('Acme', 'en', 'UTC')",
  );
  const user = await insertUser(database, {
    username: "uploader",
    displayName: "Uploader",
    role: "employee",
    groupIds: [],
  });
  const token = await createSession(database, { userId: user.id, keepSignedIn: true });
  return createApiClient(`http://127.0.0.1:${server.port}`, token);
}

function readResidentMegabytes() {
  const status = readFileSync(`/proc/${server.child.pid}/status`, "utf8");
  return Number(/VmRSS:\s+(\d+)/.exec(status)[1]) / 1024;
}

test("an upload of 100 MB raises the server's memory by under 30 MB", { skip }, async (context) => {
  const client = await createClient();
  const samples = [readResidentMegabytes()];
  const sampler = setInterval(() => samples.push(readResidentMegabytes()), SAMPLE_INTERVAL_MS);
  context.after(() => clearInterval(sampler));

  await client.uploadFile("log.txt", Buffer.alloc(MAX_FILE_BYTES, "Line of text\n"));

  const increase = Math.max(...samples) - samples[0];
  context.diagnostic(`Resident memory rose by ${increase.toFixed(1)} MB`);
  assert.ok(increase < 30);
});
