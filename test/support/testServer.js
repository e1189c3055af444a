import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { createApiClient } from "../../dev/apiClient.js";
import { insertUser } from "../../dev/users.js";
import { hashPassword } from "../../server/auth/passwords.js";
import { createSession } from "../../server/auth/sessions.js";
import { findEveryoneGroupId } from "../../server/lib/access.js";
import { createLogger } from "../../server/lib/logger.js";
import { serveWebBuild } from "../../server/lib/webApp.js";
import { startServer } from "../../server/start.js";
import { createTestDatabase } from "./database.js";
import { connectSocketClient } from "./socketClient.js";
import { createStandInMailSender, takeMail } from "./standInMailSender.js";
import { createStandInTranslator } from "./standInTranslator.js";
import { TEST_PASSWORD } from "./testPassword.js";

const WEB_DIRECTORY = fileURLToPath(new URL("../../dist", import.meta.url));
const TEST_PASSWORD_HASH = await hashPassword(TEST_PASSWORD);
const ERROR_LEVEL = 50;

/**
 * Starts the real server on a new database, with a company and no users. `settings` overrides
 * settings, and its `databaseUrl` replaces the new database. `hasCompany: false` omits the company,
 * and other options are passed as services.
 */
export async function startTestServer({
  settings: overrides,
  hasCompany = true,
  translator = createStandInTranslator(),
  mailSender = createStandInMailSender(),
  ...services
} = {}) {
  // test/run.js provides the template. Without one, the server migrates an empty database.
  const testDatabase = overrides?.databaseUrl
    ? undefined
    : await createTestDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const settings = {
    databaseUrl: testDatabase?.url,
    host: "127.0.0.1",
    port: 0,
    mediaDirectory: await mkdtemp(path.join(tmpdir(), "everyhand-media-")),
    trustProxy: false,
    ...overrides,
  };
  const logLines = [];
  const logger = createLogger("info", {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= ERROR_LEVEL) process.stderr.write(line);
    },
  });
  const mountWebApp = (app) => serveWebBuild(app, WEB_DIRECTORY, settings.crashReports);
  const start = () =>
    startServer({ settings, logger, mountWebApp, translator, mailSender, ...services });

  let server = await start();
  settings.port = server.port;
  const url = `http://127.0.0.1:${server.port}`;
  const getDatabase = () => server.services.database;
  if (hasCompany) {
    await getDatabase().queryRows(
      "INSERT INTO companies (name, default_language, time_zone) VALUES ('Acme', 'en', 'Europe/Berlin')",
    );
  }

  function createGroup(name = `Group ${randomUUID()}`) {
    return getDatabase().queryRow("INSERT INTO groups (name) VALUES ($1) RETURNING id, name", [
      name,
    ]);
  }

  /** Starts another session of `user`, and returns the user with an API client for it. */
  async function createUserSession(user) {
    const token = await createSession(getDatabase(), { userId: user.id, keepSignedIn: true });
    const connectSocket = () => connectSocketClient(url, token);
    return { ...user, ...createApiClient(url, token), token, connectSocket };
  }

  /** Creates a signed-in user whose password is TEST_PASSWORD. */
  async function createUser(overrides) {
    const user = await insertUser(getDatabase(), {
      username: `user-${randomUUID()}`,
      displayName: "Test Person",
      role: "employee",
      passwordHash: TEST_PASSWORD_HASH,
      groupIds: [],
      ...overrides,
    });
    return createUserSession(user);
  }

  return {
    url,
    settings,
    logLines,
    translator,
    everyoneGroupId: await findEveryoneGroupId(getDatabase()),
    signedOut: createApiClient(url),
    createGroup,
    createUser,
    createUserSession,
    takeMail: (email) => takeMail(mailSender.mails, email),
    get app() {
      return server.app;
    },
    get services() {
      return server.services;
    },
    get database() {
      return getDatabase();
    },
    /** Restarts the server on the same port and database. */
    async restart() {
      await server.stop();
      server = await start();
    },
    async stop() {
      await server.stop();
      await testDatabase?.drop();
      await rm(settings.mediaDirectory, { recursive: true, force: true });
    },
  };
}
