const SELECT_CHANGED_GROUPS = `
  SELECT id, name, array_agg(user_id) AS user_ids
  FROM changed JOIN groups ON groups.id = changed.group_id GROUP BY id ORDER BY name`;

/** Every combination of `userIds` and `groupIds`, as `{ userId, groupId }`. */
export function combineMemberships(userIds, groupIds) {
  return userIds.flatMap((userId) => groupIds.map((groupId) => ({ userId, groupId })));
}

function toColumnArrays(memberships) {
  return [memberships.map(({ userId }) => userId), memberships.map(({ groupId }) => groupId)];
}

async function publishChanges({ transaction, realtime, recordAction }, action, groups) {
  for (const { id, name, userIds } of groups) {
    await recordAction({ action, target: { type: "group", id, name }, userIds });
    const change =
      action === "membersAdded" ? { addedUserIds: userIds } : { removedUserIds: userIds };
    transaction.afterCommit(() => realtime.updateGroupMembers(id, change));
  }
}

/** Adds those of `memberships`, each a `{ userId, groupId }`, that do not exist yet. */
export async function addMemberships(context, memberships) {
  const groups = await context.transaction.queryRows(
    `WITH changed AS (
       INSERT INTO group_members (user_id, group_id) SELECT * FROM unnest($1::uuid[], $2::uuid[])
       ON CONFLICT DO NOTHING RETURNING user_id, group_id)
     ${SELECT_CHANGED_GROUPS}`,
    toColumnArrays(memberships),
  );
  await publishChanges(context, "membersAdded", groups);
}

/** Removes `memberships`, except those of Everyone. */
export async function removeMemberships(context, memberships) {
  const groups = await context.transaction.queryRows(
    `WITH changed AS (
       DELETE FROM group_members
       WHERE (user_id, group_id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))
         AND group_id <> (SELECT id FROM groups WHERE is_everyone)
       RETURNING user_id, group_id)
     ${SELECT_CHANGED_GROUPS}`,
    toColumnArrays(memberships),
  );
  await publishChanges(context, "membersRemoved", groups);
}

/** Makes `groupIds` the complete set of groups for each of `users`, a `{ id, groupIds }`. */
export async function setUserGroups(context, users) {
  const memberships = users.flatMap((user) => combineMemberships([user.id], user.groupIds));
  const obsoleteMemberships = await context.transaction.queryRows(
    `SELECT user_id, group_id FROM group_members WHERE user_id = ANY($3)
     EXCEPT SELECT * FROM unnest($1::uuid[], $2::uuid[])`,
    [...toColumnArrays(memberships), users.map(({ id }) => id)],
  );
  await removeMemberships(context, obsoleteMemberships);
  await addMemberships(context, memberships);
}

/** Makes `memberIds` the complete set of members of `groupId`. */
export async function setGroupMembers(context, groupId, memberIds) {
  const obsoleteMemberships = await context.transaction.queryRows(
    `SELECT user_id, group_id FROM group_members WHERE group_id = $1
     EXCEPT SELECT unnest($2::uuid[]), $1`,
    [groupId, memberIds],
  );
  await removeMemberships(context, obsoleteMemberships);
  await addMemberships(context, combineMemberships(memberIds, [groupId]));
}
