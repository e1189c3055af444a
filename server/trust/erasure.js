import { ApiError } from "../../common/errors.js";
import { TRUST_ERRORS } from "../../common/trust.js";
import { findUser } from "../admin/userQueries.js";
import { findEveryoneGroupId } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { releaseHeldMedia } from "../media/holders.js";
import {
  anonymizeUser,
  deleteAccountRows,
  deleteTranslationsContaining,
  deleteUnheldUploads,
  listIdentities,
} from "./erasureQueries.js";
import { ERASED_DISPLAY_NAME, eraseMentions } from "./mentionErasure.js";

/**
 * Removes the identity of the deactivated user `userId` and keeps their content. `context` is that
 * of `runStaffChange`, whose lock excludes a concurrent reactivation or import.
 */
export async function eraseUser(context, storage, userId) {
  const { transaction, realtime } = context;
  const user = requireFound(await findUser(transaction, userId));
  if (user.status !== "deactivated") throw new ApiError(TRUST_ERRORS.user_not_deactivated);
  const identities = await listIdentities(transaction, userId);
  const names = identities.map((identity) => identity.displayName);
  const usernames = identities.map((identity) => identity.username);
  // An e-mail address that is typed as a username also becomes a key of login_failures.
  const loginNames = user.email ? [...usernames, user.email] : usernames;

  await deleteAccountRows(transaction, { userId, loginNames });
  await deleteTranslationsContaining(transaction, [...names, ...loginNames]);
  await eraseMentions(transaction, { id: userId, names });
  await anonymizeUser(transaction, userId, ERASED_DISPLAY_NAME);
  await context.recordAction({ action: "userErased", userIds: [userId] });
  const groupIds = [await findEveryoneGroupId(transaction)];
  transaction.afterCommit(() => realtime.emitChange({ groupIds }, []));

  // Files are removed before the commit, so that a retry after a failure finds the remaining ones.
  await releaseHeldMedia(transaction, { type: "user", ids: [userId] });
  for (const { storageKey } of await deleteUnheldUploads(transaction, userId)) {
    await storage.removeFile(storageKey);
  }
}
