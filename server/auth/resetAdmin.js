import { recordAuditEntry } from "../admin/audit.js";
import { generateCredentials } from "../admin/temporaryPasswords.js";
import { updateTemporaryPasswords } from "../admin/userQueries.js";
import { StartupError } from "../lib/errors.js";
import { clearLoginFailures } from "./lockout.js";
import { expireUserSessions } from "./sessions.js";

async function requireAdminId(database, username) {
  const admins = await database.queryRows(
    `SELECT id, username, username_key = fold_username($1) AS is_match
     FROM users WHERE role = 'admin' AND deactivated_at IS NULL ORDER BY username_key`,
    [username],
  );
  const admin = admins.find(({ isMatch }) => isMatch);
  if (admin) return admin.id;
  const usernames = admins.map((row) => row.username).join(", ") || "none";
  throw new StartupError(`"${username}" is not an active admin. Active admins: ${usernames}.`);
}

/** Unlocks the admin `username`, ends their sessions and returns their new temporary password. */
export async function resetAdmin(database, username) {
  const id = await requireAdminId(database, username);
  const credentials = await generateCredentials();
  await database.runTransaction(async (transaction) => {
    await updateTemporaryPasswords(transaction, [{ id, ...credentials }], {
      isFirstPassword: false,
    });
    await clearLoginFailures(transaction, username);
    await expireUserSessions(transaction, id);
    await recordAuditEntry(transaction, {
      actorId: id,
      action: "passwordResetByOperator",
      userIds: [id],
    });
  });
  return credentials.temporaryPassword;
}
