import { parseArgs } from "node:util";
import * as z from "zod/mini";
import { newUsernameSchema } from "../../common/admin.js";
import { companyInputSchema } from "../../common/company.js";
import { validateInput } from "../../common/validation.js";
import { createCompany } from "../admin/createCompany.js";
import { connectDatabase, migrateDatabase } from "../lib/database.js";
import { runCommand, StartupError } from "../lib/errors.js";
import { createLogger } from "../lib/logger.js";
import { readDatabaseUrl } from "../lib/settings.js";

const USAGE =
  'Usage: npm run company:create -- --name "Acme" --admin a.admin [--language en] [--time-zone Europe/Berlin]';

const optionsSchema = z.object({
  name: companyInputSchema.shape.name,
  admin: newUsernameSchema,
  language: companyInputSchema.shape.defaultLanguage,
  "time-zone": companyInputSchema.shape.timeZone,
});

function readOptions() {
  const { values } = parseArgs({
    options: {
      name: { type: "string" },
      admin: { type: "string" },
      language: { type: "string", default: "en" },
      "time-zone": { type: "string", default: Intl.DateTimeFormat().resolvedOptions().timeZone },
    },
  });
  const { data, fields } = validateInput(optionsSchema, { ...values });
  if (!fields) return data;
  const problems = Object.entries(fields).map(([name, { message }]) => `--${name}: ${message}.`);
  throw new StartupError([...problems, USAGE].join("\n"));
}

await runCommand(async () => {
  const options = readOptions();
  const databaseUrl = readDatabaseUrl(process.env);
  const logger = createLogger("warn");
  await migrateDatabase(databaseUrl, logger);
  const database = connectDatabase(databaseUrl, logger);
  const temporaryPassword = await createCompany(database, {
    name: options.name,
    defaultLanguage: options.language,
    timeZone: options["time-zone"],
    adminUsername: options.admin,
  });
  await database.close();
  console.log(`Created ${options.name}. The temporary password of ${options.admin}, shown once:`);
  console.log(temporaryPassword);
});
