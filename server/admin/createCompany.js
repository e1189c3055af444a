import {
  generateTemporaryPassword,
  hashPassword,
  TEMPORARY_PASSWORD_DAYS,
} from "../auth/passwords.js";
import { StartupError } from "../lib/errors.js";

/** Creates the company and its first admin, and returns the admin's temporary password. */
export async function createCompany(database, { name, defaultLanguage, timeZone, adminUsername }) {
  const temporaryPassword = generateTemporaryPassword();
  const passwordHash = await hashPassword(temporaryPassword);
  await database.runTransaction(async (transaction) => {
    const company = await transaction.queryRow(
      `INSERT INTO companies (name, default_language, time_zone) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING id`,
      [name, defaultLanguage, timeZone],
    );
    if (!company) throw new StartupError("This database already holds a company.");
    await transaction.queryRows(
      `INSERT INTO users (company_id, username, display_name, role, password_hash, password_expires_at)
       VALUES ($1, $2, $2, 'admin', $3, now() + make_interval(days => $4))`,
      [company.id, adminUsername, passwordHash, TEMPORARY_PASSWORD_DAYS],
    );
  });
  return temporaryPassword;
}
