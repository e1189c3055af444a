import { parseArgs } from "node:util";
import { usernameSchema } from "../../common/auth.js";
import { resetAdmin } from "../auth/resetAdmin.js";
import { connectDatabase } from "../lib/database.js";
import { runCommand, StartupError } from "../lib/errors.js";
import { createLogger } from "../lib/logger.js";
import { readDatabaseUrl } from "../lib/settings.js";

function readUsername() {
  const { values } = parseArgs({ options: { admin: { type: "string" } } });
  const result = usernameSchema.safeParse(values.admin);
  if (!result.success) throw new StartupError("Usage: npm run admin:reset -- --admin a.admin");
  return result.data;
}

await runCommand(async () => {
  const username = readUsername();
  const database = connectDatabase(readDatabaseUrl(process.env), createLogger("warn"));
  const temporaryPassword = await resetAdmin(database, username);
  await database.close();
  console.log(`The temporary password of ${username}, shown once:`);
  console.log(temporaryPassword);
});
