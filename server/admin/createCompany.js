import { randomUUID } from "node:crypto";
import { StartupError } from "../lib/errors.js";
import { findTimeZoneName } from "./companyQueries.js";
import { generateCredentials } from "./temporaryPasswords.js";
import { insertUsers } from "./userQueries.js";

/** Creates the company and its first admin, and returns the admin's temporary password. */
export async function createCompany(database, { name, defaultLanguage, timeZone, adminUsername }) {
  const timeZoneName = await findTimeZoneName(database, timeZone);
  if (!timeZoneName) {
    throw new StartupError(`PostgreSQL does not know the time zone ${timeZone}; set --time-zone.`);
  }
  const credentials = await generateCredentials();
  await database.runTransaction(async (transaction) => {
    const company = await transaction.queryRow(
      `INSERT INTO companies (name, default_language, time_zone) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING id`,
      [name, defaultLanguage, timeZoneName],
    );
    if (!company) throw new StartupError("This database already holds a company.");
    const admin = { username: adminUsername, displayName: adminUsername, role: "admin" };
    await insertUsers(transaction, [{ id: randomUUID(), ...admin, ...credentials }]);
  });
  return credentials.temporaryPassword;
}
