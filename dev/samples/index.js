import { readdir } from "node:fs/promises";
import { hashPassword } from "../../server/auth/passwords.js";
import { createSession } from "../../server/auth/sessions.js";
import { findEveryoneGroupId } from "../../server/lib/access.js";
import { createApiClient } from "../apiClient.js";
import { insertUser } from "../users.js";
import { GROUP_NAMES, SAMPLE_PASSWORD, STAFF } from "./staff.js";

const AREAS_DIRECTORY = new URL("areas/", import.meta.url);

async function createGroups(database) {
  const groupIds = { everyone: await findEveryoneGroupId(database) };
  for (const [key, name] of Object.entries(GROUP_NAMES)) {
    const group = await database.queryRow("INSERT INTO groups (name) VALUES ($1) RETURNING id", [
      name,
    ]);
    groupIds[key] = group.id;
  }
  return groupIds;
}

async function createUsers(database, serverUrl, groupIds) {
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const users = {};
  for (const [username, displayName, groupKeys, preferredLanguage, role = "employee"] of STAFF) {
    const user = await insertUser(database, {
      username,
      displayName,
      role,
      preferredLanguage,
      passwordHash,
      groupIds: groupKeys.split(" ").map((key) => groupIds[key]),
    });
    const token = await createSession(database, { userId: user.id, keepSignedIn: true });
    users[username.split(".")[0]] = { ...user, ...createApiClient(serverUrl, token) };
  }
  return users;
}

/**
 * Loads the sample company unless the database has a company. Each file in areas/ exports a function
 * of `{ users, groupIds, database }`; `users` holds an API client by each username's first part.
 */
export async function loadSampleCompany(database, serverUrl) {
  const company = await database.queryRow(
    `INSERT INTO companies (name, default_language, time_zone)
     VALUES ('Nordwerk', 'de', 'Europe/Berlin') ON CONFLICT DO NOTHING RETURNING id`,
  );
  if (!company) return;
  const groupIds = await createGroups(database);
  const users = await createUsers(database, serverUrl, groupIds);
  for (const fileName of await readdir(AREAS_DIRECTORY)) {
    const { default: loadSamples } = await import(new URL(fileName, AREAS_DIRECTORY));
    await loadSamples({ users, groupIds, database });
  }
  await database.queryRows("DELETE FROM sessions");
}
