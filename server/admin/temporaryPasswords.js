import { randomUUID } from "node:crypto";
import dayjs from "dayjs";
import { PASSWORD_PROGRESS_EVENT } from "../../common/admin.js";
import { ApiError, ERRORS } from "../../common/errors.js";
import {
  generateTemporaryPassword,
  hashPassword,
  TEMPORARY_PASSWORD_DAYS,
} from "../auth/passwords.js";
import { endUserSessions } from "../auth/sessions.js";
import { notifyUsers } from "../notifications/notify.js";
import { deleteLoginFailures, updateTemporaryPasswords } from "./userQueries.js";

const PROGRESS_BATCH_SIZE = 40;

/** Returns `{ temporaryPassword, passwordHash, passwordExpiresAt }`, and stores nothing. */
export async function generateCredentials(priority) {
  const temporaryPassword = generateTemporaryPassword();
  return {
    temporaryPassword,
    passwordHash: await hashPassword(temporaryPassword, priority),
    passwordExpiresAt: dayjs().add(TEMPORARY_PASSWORD_DAYS, "day").toDate(),
  };
}

export const omitPasswordHash = ({ passwordHash, ...user }) => user;

/**
 * Returns `users` with new credentials, and reports progress to the sockets of the admin whom
 * `response` answers. Throws once the client has disconnected, since nobody would see the passwords.
 */
export async function addBulkCredentials(users, { realtime, response }) {
  const results = [];
  while (results.length < users.length) {
    const batch = users.slice(results.length, results.length + PROGRESS_BATCH_SIZE);
    const addCredentials = async (user) => ({ ...user, ...(await generateCredentials("bulk")) });
    results.push(...(await Promise.all(batch.map(addCredentials))));
    if (response.destroyed) throw new ApiError(ERRORS.unavailable);
    realtime.emit({ userIds: [response.req.user.id] }, PASSWORD_PROGRESS_EVENT, {
      completedCount: results.length,
      totalCount: users.length,
    });
  }
  return results;
}

/** Replaces the password of `userId`, lifts a lock, ends their sessions and notifies them. */
export async function resetPassword(context, userId, credentials) {
  const { transaction, realtime, actorId } = context;
  const userIds = await updateTemporaryPasswords(transaction, [{ id: userId, ...credentials }], {
    isFirstPassword: false,
  });
  await deleteLoginFailures(transaction, userIds);
  await endUserSessions(transaction, realtime, { userIds });
  await context.recordAction({ action: "passwordReset", userIds });
  await notifyUsers(transaction, realtime, {
    userIds,
    kind: "passwordReset",
    target: { type: "user", id: userId },
    occurrence: randomUUID(),
    actorId,
  });
}

/** Stores the credentials of those of `recipients` who still have not signed in, and returns them. */
export async function storeLetterCredentials({ transaction, recordAction }, recipients) {
  const userIds = await updateTemporaryPasswords(transaction, recipients, {
    isFirstPassword: true,
  });
  await deleteLoginFailures(transaction, userIds);
  if (userIds.length > 0) await recordAction({ action: "lettersIssued", userIds });
  const updatedIds = new Set(userIds);
  return recipients.filter(({ id }) => updatedIds.has(id));
}
