import * as z from "zod/mini";
import {
  ADMIN_ERRORS,
  bulkChangesSchema,
  MAX_BULK_USERS,
  userChangesSchema,
  userFilterSchema,
  userInputSchema,
  welcomeLettersInputSchema,
} from "../../common/admin.js";
import { ApiError } from "../../common/errors.js";
import { idSchema, parseInput } from "../../common/validation.js";
import { requireGroups, requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { addMemberships, combineMemberships, removeMemberships } from "./memberships.js";
import { createStaffEntityOnce, runStaffChange } from "./staffChange.js";
import {
  addBulkCredentials,
  generateCredentials,
  omitPasswordHash,
  resetPassword,
  storeLetterCredentials,
} from "./temporaryPasswords.js";
import {
  countUsers,
  findUser,
  listLetterRecipients,
  listUserIds,
  listUsers,
} from "./userQueries.js";
import { createUsers, requireUsers, requireValidUser, updateUsers } from "./users.js";

const USER_SORT_KEY = [z.string(), idSchema];

/** Returns the rows of `listRows(limit)`, or throws 400 when there are more than MAX_BULK_USERS. */
async function listWithinBulkLimit(listRows) {
  const rows = await listRows(MAX_BULK_USERS + 1);
  if (rows.length <= MAX_BULK_USERS) return rows;
  throw new ApiError(ADMIN_ERRORS.too_many_users, { limit: MAX_BULK_USERS });
}

async function applyBulkChanges(context, { userIds, addedGroupIds, removedGroupIds, ...changes }) {
  await requireUsers(context.transaction, userIds, "userIds");
  await requireGroups(context.transaction, addedGroupIds, "addedGroupIds");
  await updateUsers(
    context,
    userIds.map((id) => ({ id, ...changes })),
  );
  // One group at a time keeps memory proportional to the number of users.
  for (const groupId of removedGroupIds) {
    await removeMemberships(context, combineMemberships(userIds, [groupId]));
  }
  for (const groupId of addedGroupIds) {
    await addMemberships(context, combineMemberships(userIds, [groupId]));
  }
}

export function registerUserRoutes(app, services) {
  const { database, realtime } = services;
  const requireAdmin = requireRole("admin");

  app.get("/users", requireAdmin, async (request, response) => {
    const filter = parseInput(userFilterSchema, request.query);
    const page = parsePage(request.query, USER_SORT_KEY);
    const [users, totalCount] = await Promise.all([
      listUsers(database, filter, page),
      request.query.after ? undefined : countUsers(database, filter),
    ]);
    response.json({ ...buildPage(users, page, (user) => [user.displayName, user.id]), totalCount });
  });

  app.get("/users/ids", requireAdmin, async (request, response) => {
    const filter = parseInput(userFilterSchema, request.query);
    const userIds = await listWithinBulkLimit((limit) => listUserIds(database, filter, limit));
    response.json({ userIds });
  });

  app.get("/users/:id", requireAdmin, async (request, response) => {
    response.json(requireFound(await findUser(database, request.params.id)));
  });

  app.post("/users", requireAdmin, async (request, response) => {
    const input = parseInput(userInputSchema, request.body);
    const credentials = await generateCredentials();
    const claim = { id: input.id, type: "user", userId: request.user.id };
    // Stays undefined for a repeated request, whose credentials are not stored.
    let temporaryPassword;
    const userId = await createStaffEntityOnce(services, claim, async (context, id) => {
      await requireValidUser(context.transaction, { ...input, id });
      await createUsers(context, [{ ...input, ...credentials, id }]);
      temporaryPassword = credentials.temporaryPassword;
    });
    const user = requireFound(await findUser(database, userId));
    response.status(201).json({ ...user, temporaryPassword });
  });

  app.patch("/users", requireAdmin, async (request, response) => {
    const input = parseInput(bulkChangesSchema, request.body);
    await runStaffChange(services, request.user.id, (context) => applyBulkChanges(context, input));
    response.sendStatus(204);
  });

  app.patch("/users/:id", requireAdmin, async (request, response) => {
    const changes = { ...parseInput(userChangesSchema, request.body), id: request.params.id };
    const user = await runStaffChange(services, request.user.id, async (context) => {
      requireFound(await findUser(context.transaction, changes.id));
      await requireValidUser(context.transaction, changes);
      await updateUsers(context, [changes]);
      return findUser(context.transaction, changes.id);
    });
    response.json(user);
  });

  app.post("/users/:id/password-reset", requireAdmin, async (request, response) => {
    const userId = request.params.id;
    // The reset would sign the admin out before they had read the new password.
    if (userId === request.user.id) throw new ApiError(ADMIN_ERRORS.own_password_reset);
    const credentials = await generateCredentials();
    await runStaffChange(services, request.user.id, async (context) => {
      requireFound(await findUser(context.transaction, userId));
      await resetPassword(context, userId, credentials);
    });
    response.json(omitPasswordHash(credentials));
  });

  app.post("/users/welcome-letters", requireAdmin, async (request, response) => {
    const scope = parseInput(welcomeLettersInputSchema, request.body);
    const users = await listWithinBulkLimit((limit) =>
      listLetterRecipients(database, scope, limit),
    );
    const recipients = await addBulkCredentials(users, { realtime, response });
    const letters = await runStaffChange(services, request.user.id, (context) =>
      storeLetterCredentials(context, recipients),
    );
    response.json({ letters: letters.map(omitPasswordHash) });
  });
}
