import { EXPORT_BATCH_SIZE, readBatches } from "../../lib/downloads.js";
import { listUsers } from "../userQueries.js";
import { joinGroupNames } from "./cells.js";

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
  function fetchBatch(lastUser) {
    const after = [lastUser?.displayName, lastUser?.id];
    return listUsers(database, filter, { after, fetchCount: EXPORT_BATCH_SIZE });
  }
  for await (const users of readBatches(fetchBatch)) yield users.map(toExportRow);
}
