import { createApiClient } from "../../dev/apiClient.js";
import { insertUser } from "../../dev/users.js";
import { createSession } from "../../server/auth/sessions.js";
import { findEveryoneGroupId } from "../../server/lib/access.js";
import { connectDatabase } from "../../server/lib/database.js";
import { createLogger } from "../../server/lib/logger.js";
import { createGroupChat } from "../server/chats/fixtures.js";

const CHAT_SIZE = 10;
export const RESOURCE_COUNT = 5;

/** Fills the cluster's database with signed-in `employees`, each in one chat, and a `publisher`. */
export async function createSoakCompany(cluster, employeeCount) {
  const database = connectDatabase(cluster.databaseUrl, createLogger("silent"));
  await database.queryRows(
    "INSERT INTO companies (name, default_language, time_zone) VALUES ('Acme', 'en', 'UTC')",
  );
  async function createUser(index, role) {
    const username = `${role}-${index}`;
    const { id } = await insertUser(database, {
      username,
      displayName: username,
      role,
      groupIds: [],
    });
    return { id, index, token: await createSession(database, { userId: id, keepSignedIn: true }) };
  }
  const publisher = await createUser(0, "admin");
  const employees = [];
  while (employees.length < employeeCount)
    employees.push(await createUser(employees.length, "employee"));
  const everyoneGroupId = await findEveryoneGroupId(database);
  await database.close();

  const api = createApiClient(cluster.getUrl(0), publisher.token);
  for (let offset = 0; offset < employeeCount; offset += CHAT_SIZE) {
    const members = employees.slice(offset, offset + CHAT_SIZE);
    const chat = await createGroupChat(api, members);
    for (const member of members) member.chatId = chat.id;
  }
  const resources = await Promise.all(
    Array.from({ length: RESOURCE_COUNT }, (_, index) =>
      api.create("/resources", { name: `Room ${index}` }),
    ),
  );
  const channel = await api.create("/channels", {
    name: "News",
    audienceGroupIds: [everyoneGroupId],
    editorIds: [publisher.id],
  });
  return { publisher, employees, resources, channel };
}
