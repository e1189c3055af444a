const GROUP_COLUMNS = `
  id, name, is_everyone,
  (SELECT count(*) FROM group_members
   WHERE group_id = groups.id
     AND NOT EXISTS (SELECT FROM users WHERE id = user_id AND deactivated_at IS NOT NULL)
  ) AS member_count`;

/** Lists the groups whose name contains `search`: Everyone first, then by name. */
export function listGroups(database, { search, page }) {
  return database.queryRows(
    `SELECT ${GROUP_COLUMNS} FROM groups
     WHERE fold_text(name) LIKE contains_pattern($1)
       AND ($2::boolean IS NULL
            OR (NOT is_everyone, fold_text(name), id) > (NOT $2, fold_text($3), $4))
     ORDER BY NOT is_everyone, fold_text(name), id LIMIT $5`,
    [search, ...page.after, page.fetchCount],
  );
}

export function findGroup(database, groupId) {
  return database.queryRow(`SELECT ${GROUP_COLUMNS} FROM groups WHERE id = $1`, [groupId]);
}
