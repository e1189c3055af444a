import { isTimeZone } from "../../common/company.js";

export function findCompany(database) {
  return database.queryRow("SELECT id, name, default_language, time_zone FROM companies");
}

export async function updateCompany(transaction, { name, defaultLanguage, timeZone }) {
  await transaction.queryRows(
    `UPDATE companies SET name = coalesce($1, name), time_zone = coalesce($3, time_zone),
                          default_language = coalesce($2, default_language)`,
    [name, defaultLanguage, timeZone],
  );
}

/** Returns the IANA spelling of `timeZone`, or undefined when PostgreSQL does not know it. */
export async function findTimeZoneName(database, timeZone) {
  const text = "SELECT name FROM pg_timezone_names WHERE lower(name) = lower($1)";
  return (await database.queryRow(text, [timeZone]))?.name;
}

/** Lists the "Region/City" time zones that both PostgreSQL and Intl know, and UTC. */
export async function listTimeZones(database) {
  const rows = await database.queryRows(
    `SELECT name FROM pg_timezone_names
     WHERE name ~ '^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
        OR name = 'UTC'
     ORDER BY name`,
  );
  return rows.map(({ name }) => name).filter(isTimeZone);
}
