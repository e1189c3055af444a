import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import https from "node:https";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import pg from "pg";
import { readSettings } from "../../../server/lib/settings.js";
import { createCertificate } from "../../support/certificate.js";
import { createTestDatabase, terminateServerConnections } from "../../support/database.js";
import { spawnServer } from "../../support/serverProcess.js";
import { waitUntil } from "../../support/waitUntil.js";

const directory = await mkdtemp(path.join(tmpdir(), "everyhand-production-"));
const database = await createTestDatabase();
const { certFile, keyFile } = createCertificate(directory);
const environment = {
  DATABASE_URL: database.url,
  MEDIA_DIR: path.join(directory, "media"),
  TLS_CERT_FILE: certFile,
  TLS_KEY_FILE: keyFile,
};
const server = await spawnServer(environment);
const ca = await readFile(certFile);

after(async () => {
  await server.stop();
  await database.drop();
  await rm(directory, { recursive: true });
});

function startRequest(requestPath, options) {
  return https.request(`https://127.0.0.1:${server.port}${requestPath}`, { ca, ...options });
}

async function finishRequest(request, body) {
  const [response] = await once(request.end(body), "response");
  return response.resume();
}

test("the server answers over TLS with HSTS", async () => {
  const response = await finishRequest(startRequest("/health"));
  assert.equal(response.statusCode, 200);
  assert.match(response.headers["strict-transport-security"], /max-age=\d{8}/);
});

test("settings without a certificate or a proxy are refused", () => {
  const plainEnvironment = {
    ...environment,
    HOST: "127.0.0.1",
    PORT: "0",
    TLS_CERT_FILE: "",
    TLS_KEY_FILE: "",
  };
  assert.throws(() => readSettings(plainEnvironment), /Set TLS_CERT_FILE and TLS_KEY_FILE/);
});

test("a missing database gets one sentence", async () => {
  const DATABASE_URL = database.url.replace("everyhand_test", "everyhand_missing");
  await assert.rejects(spawnServer({ ...environment, DATABASE_URL }), {
    message: /^PostgreSQL refused the connection \(.*\); check DATABASE_URL\.$/,
  });
});

test("a second process without Redis refuses to start", async () => {
  await assert.rejects(spawnServer(environment), /set REDIS_URL on each/);
});

test("a JSON body above 2 MB gets 413", async () => {
  const request = startRequest("/auth/login", {
    method: "POST",
    headers: { "Content-Type": "application/json" },
  });
  const response = await finishRequest(
    request,
    JSON.stringify({ username: "x".repeat(2_200_000) }),
  );
  assert.equal(response.statusCode, 413);
});

test("the server recovers after losing every database connection", async () => {
  const client = new pg.Client(database.url);
  await client.connect();
  await terminateServerConnections(client);
  await client.end();
  assert.ok(
    await waitUntil(async () => (await finishRequest(startRequest("/health"))).statusCode === 200),
  );
});

test("the server survives losing the connection that stores a job's result", async (context) => {
  const client = new pg.Client(database.url);
  await client.connect();
  context.after(() => client.end());
  // A sequence counts the cuts, because it is not rolled back.
  await client.query(`
    CREATE SEQUENCE cut_count;
    CREATE FUNCTION cut_connection() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      PERFORM nextval('cut_count'), pg_terminate_backend(pg_backend_pid());
      RETURN NEW;
    END $$;
    CREATE TRIGGER cut_connection BEFORE UPDATE ON pgboss.job FOR EACH ROW
      WHEN (NEW.name = 'news.publish' AND NEW.state = 'completed') EXECUTE FUNCTION cut_connection()`);

  // The second job runs only if the process has survived the first cut.
  for (const cutCount of [1, 2]) {
    await client.query("INSERT INTO pgboss.job (name, data) VALUES ('news.publish', '{}')");
    await waitUntil(async () => {
      const text = "SELECT FROM cut_count WHERE is_called AND last_value >= $1";
      return (await client.query(text, [cutCount])).rowCount > 0;
    });
  }
  assert.equal(server.child.exitCode, null);
});

test("SIGTERM lets a request in flight finish", async () => {
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const request = startRequest("/auth/login", { method: "POST", headers });
  await once(request, "continue");
  const exitCode = server.stop();
  const response = await finishRequest(request, JSON.stringify({ username: "a", password: "b" }));
  assert.deepEqual([response.statusCode, await exitCode], [401, 0]);
});
