import { listUsers } from "../userQueries.js";
import { joinGroupNames } from "./cells.js";

const BATCH_SIZE = 1000;

export const TEMPLATE_HEADER = ["Username", "Display name", "Groups", "Role", "Language", "E-mail"];
/** An import ignores the two added columns. */
export const EXPORT_HEADER = [...TEMPLATE_HEADER, "Status", "First sign-in"];

function toExportRow(user) {
  return [
    user.username,
    user.displayName,
    joinGroupNames(user.groupNames),
    user.role,
    user.preferredLanguage ?? "",
    user.email ?? "",
    user.status,
    user.firstSignedInAt?.toISOString() ?? "",
  ];
}

export async function* generateExportBatches(database, filter) {
  let users = [];
  do {
    const after = [users.at(-1)?.displayName, users.at(-1)?.id];
    users = await listUsers(database, filter, { after, fetchCount: BATCH_SIZE });
    yield users.map(toExportRow);
  } while (users.length === BATCH_SIZE);
}
