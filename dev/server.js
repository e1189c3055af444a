import { fileURLToPath } from "node:url";
import { runCommand } from "../server/lib/errors.js";
import { createLogger } from "../server/lib/logger.js";
import { startServer } from "../server/start.js";
import { createLocalTranslator } from "../server/translation/engine/localTranslator.js";
import { createDatabase, getDatabaseUrl } from "./database.js";
import { createMetro } from "./metro.js";
import { downloadSampleModels } from "./models.js";
import { printingMailSender } from "./printingMailSender.js";
import { loadSampleCompany } from "./samples/index.js";
import { SAMPLE_PASSWORD, STAFF, TEST_USERNAMES } from "./samples/staff.js";

const DATABASE_NAME = "everyhand_dev";

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

async function readDevSettings({ DATABASE_URL, DEV_HOST, PORT, MEDIA_DIR, MODELS_DIR }) {
  if (!DATABASE_URL) await createDatabase(DATABASE_NAME);
  return {
    databaseUrl: DATABASE_URL || getDatabaseUrl(DATABASE_NAME),
    // Not HOST, which some shells export: the test logins must reach the network only on request.
    host: DEV_HOST || "127.0.0.1",
    port: Number(PORT || 3000),
    mediaDirectory: MEDIA_DIR || resolvePath("../.data/media"),
    modelsDirectory: MODELS_DIR || resolvePath("../models"),
    trustProxy: false,
  };
}

function printLogins(url) {
  console.log(
    `\nEveryhand is running at ${url}/app/\n\nSign in with the password ${SAMPLE_PASSWORD} as:`,
  );
  for (const [username, , , , role = "employee"] of STAFF) {
    if (TEST_USERNAMES.includes(username)) console.log(`  ${username.padEnd(14)} ${role}`);
  }
}

// The default handlers would skip the "exit" event, which stops Metro.
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(0));

await runCommand(async () => {
  const settings = await readDevSettings(process.env);
  // Runs in the background; only translation waits for it.
  downloadSampleModels(settings.modelsDirectory, process.env);
  const metro = await createMetro();
  const logger = createLogger(process.env.LOG_LEVEL || "warn");
  const server = await startServer({
    settings,
    logger,
    translator: createLocalTranslator({ modelsDirectory: settings.modelsDirectory, logger }),
    mailSender: printingMailSender,
    mountWebApp: (app) => app.use(metro.proxy),
  });
  server.httpServer.on("upgrade", metro.proxy.upgrade);
  const url = `http://${settings.host}:${server.port}`;
  await Promise.all([loadSampleCompany(server.services.database, url), metro.start()]);
  printLogins(url);
});
