import { ADMIN_ERRORS } from "../../common/admin.js";
import { ApiError } from "../../common/errors.js";
import { requireFound } from "../lib/errors.js";
import {
  deleteGroupRow,
  findGroup,
  findGroupByName,
  insertGroups,
  updateGroupName,
} from "./groupQueries.js";
import { setGroupMembers } from "./memberships.js";
import { createConflictError } from "./staffChange.js";
import { requireUsers } from "./users.js";

async function requireUnusedName(transaction, { id, name }) {
  const group = await findGroupByName(transaction, name);
  if (group && group.id !== id) throw createConflictError(ADMIN_ERRORS.group_name_taken, "name");
}

async function requireEditableGroup(transaction, groupId) {
  const group = requireFound(await findGroup(transaction, groupId));
  if (group.isEveryone) throw new ApiError(ADMIN_ERRORS.everyone_group_fixed);
  return group;
}

async function replaceMembers(context, groupId, memberIds) {
  await requireUsers(context.transaction, memberIds, "memberIds");
  await setGroupMembers(context, groupId, memberIds);
}

/** Creates `groups`, each a `{ id, name }` whose name the caller has checked to be unused. */
export async function createGroups(context, groups) {
  await insertGroups(context.transaction, groups);
  for (const { id, name } of groups) {
    await context.recordAction({ action: "groupCreated", target: { type: "group", id, name } });
  }
}

export async function createGroup(context, { id, name, memberIds }) {
  await requireUnusedName(context.transaction, { id, name });
  await createGroups(context, [{ id, name }]);
  if (memberIds) await replaceMembers(context, id, memberIds);
}

export async function updateGroup(context, { id, name, memberIds }) {
  const group = await requireEditableGroup(context.transaction, id);
  if (name !== undefined && name !== group.name) {
    await requireUnusedName(context.transaction, { id, name });
    await updateGroupName(context.transaction, id, name);
    await context.recordAction({
      action: "groupRenamed",
      target: { type: "group", id, name },
      details: { previousName: group.name },
    });
  }
  if (memberIds) await replaceMembers(context, id, memberIds);
}

export async function deleteGroup({ transaction, realtime, recordAction }, id) {
  const { name } = await requireEditableGroup(transaction, id);
  const userIds = await deleteGroupRow(transaction, id);
  await recordAction({ action: "groupDeleted", target: { type: "group", id, name }, userIds });
  transaction.afterCommit(() => realtime.updateGroupMembers(id, { removedUserIds: userIds }));
}
