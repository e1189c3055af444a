const MAX_EMBEDDED_MEMBER_IDS = 5000;

const GROUP_COLUMNS = "id, name, is_everyone, member_count";

// Everyone first, then by name. The subquery keeps the counts to the rows of one page.
const FROM_GROUP_PAGE = `
  FROM (SELECT * FROM groups
        WHERE search_name LIKE contains_pattern($1)
          AND ($2::boolean IS NULL
               OR (NOT is_everyone, search_name, id) > (NOT $2, fold_text($3), $4))
        ORDER BY NOT is_everyone, search_name, id LIMIT $5) groups
  ORDER BY NOT is_everyone, search_name, id`;

export function listGroups(database, { search, page }) {
  return database.queryRows(`SELECT ${GROUP_COLUMNS} ${FROM_GROUP_PAGE}`, [
    search,
    ...page.after,
    page.fetchCount,
  ]);
}

/** Like `listGroups`, with the number of active members who have signed in. */
export function listGroupAdoption(database, { search, page }) {
  return database.queryRows(
    `SELECT ${GROUP_COLUMNS},
            (SELECT count(*) FROM group_members
             WHERE group_id = groups.id
               AND user_id NOT IN (SELECT id FROM users
                                   WHERE deactivated_at IS NOT NULL OR first_signed_in_at IS NULL)
            ) AS signed_in_count
     ${FROM_GROUP_PAGE}`,
    [search, ...page.after, page.fetchCount],
  );
}

export function findGroup(database, groupId) {
  return database.queryRow(`SELECT ${GROUP_COLUMNS} FROM groups WHERE id = $1`, [groupId]);
}

/** Like `findGroup`, with `memberIds`, which is null above MAX_EMBEDDED_MEMBER_IDS. */
export function findGroupWithMembers(database, groupId) {
  return database.queryRow(
    `SELECT ${GROUP_COLUMNS},
            (SELECT coalesce(array_agg(user_id), '{}') FROM group_members
             WHERE group_id = groups.id HAVING count(*) <= $2) AS member_ids
     FROM groups WHERE id = $1`,
    [groupId, MAX_EMBEDDED_MEMBER_IDS],
  );
}

export function findGroupByName(database, name) {
  return database.queryRow("SELECT id FROM groups WHERE fold_username(name) = fold_username($1)", [
    name,
  ]);
}

export function listAllGroups(database) {
  return database.queryRows("SELECT id, name, is_everyone FROM groups");
}

export async function insertGroups(transaction, groups) {
  await transaction.queryRows(
    "INSERT INTO groups (id, name) SELECT * FROM unnest($1::uuid[], $2::text[])",
    [groups.map(({ id }) => id), groups.map(({ name }) => name)],
  );
}

export async function updateGroupName(transaction, groupId, name) {
  await transaction.queryRows("UPDATE groups SET name = $2 WHERE id = $1", [groupId, name]);
}

/** Returns the ids of the deleted group's members. */
export async function deleteGroupRow(transaction, groupId) {
  const members = await transaction.queryRows(
    "DELETE FROM group_members WHERE group_id = $1 RETURNING user_id",
    [groupId],
  );
  await transaction.queryRows("DELETE FROM groups WHERE id = $1", [groupId]);
  return members.map(({ userId }) => userId);
}
