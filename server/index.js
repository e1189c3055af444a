import { runCommand } from "./lib/errors.js";
import { createLogger } from "./lib/logger.js";
import { createSmtpSender } from "./lib/mail.js";
import { readSettings } from "./lib/settings.js";
import { serveWebBuild } from "./lib/webApp.js";
import { startServer } from "./start.js";
import { createLocalTranslator } from "./translation/engine/localTranslator.js";

await runCommand(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await startServer({
    settings,
    logger,
    translator: createLocalTranslator({ modelsDirectory: settings.modelsDirectory, logger }),
    mailSender: settings.mail && createSmtpSender(settings.mail),
    mountWebApp: (app) => serveWebBuild(app, settings.webDirectory, settings.crashReports),
  });
  logger.info({ host: settings.host, port: server.port }, "Listening");

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, async () => {
      await server.stop();
      process.exit(0);
    });
  }
});
