const CHANNEL_COLUMNS = `
  channel.id, channel.name, channel.search_name, channel.audience_group_ids, channel.editor_ids,
  channel.id IN (SELECT id FROM editable_channels($1)) AS can_publish`;

const AUDIENCE_COUNT = "count_audience(channel.audience_group_ids)";

const DETAIL_COLUMNS = `
  ${CHANNEL_COLUMNS}, ${AUDIENCE_COUNT} AS audience_count,
  (SELECT coalesce(json_agg(person_json(users) ORDER BY users.search_name), '[]')
   FROM users WHERE users.id = ANY(channel.editor_ids)) AS editors`;

const PAGE_CLAUSES = `
  WHERE ($2 = '' OR name_matches(channel.search_name, $2))
    AND ($3::text IS NULL OR (channel.search_name, channel.id) > ($3, $4))
  ORDER BY channel.search_name, channel.id LIMIT $5`;

/** Counting several groups reads their members, so only a channel's editors get `audienceCount`. */
export function listVisibleChannels(database, userId, { search, page }) {
  return database.queryRows(
    `SELECT ${CHANNEL_COLUMNS},
            CASE WHEN $1 = ANY(channel.editor_ids) THEN ${AUDIENCE_COUNT} END AS audience_count
     FROM visible_channels($1) channel ${PAGE_CLAUSES}`,
    [userId, search, ...page.after, page.fetchCount],
  );
}

export function listAllChannels(database, userId, { search, page }) {
  return database.queryRows(`SELECT ${DETAIL_COLUMNS} FROM channels channel ${PAGE_CLAUSES}`, [
    userId,
    search,
    ...page.after,
    page.fetchCount,
  ]);
}

/** Admins manage every channel, so they find its settings even where they cannot see its posts. */
export function findChannel(database, user, channelId) {
  return database.queryRow(
    `SELECT ${DETAIL_COLUMNS} FROM channels channel
     WHERE channel.id = $2 AND ($3 OR channel.id IN (SELECT id FROM visible_channels($1)))`,
    [user.id, channelId, user.role === "admin"],
  );
}

/** Finds any channel, with `canPublish` for `userId`, and keeps it from being deleted. */
export function findChannelAccess(transaction, userId, channelId) {
  return transaction.queryRow(
    `SELECT ${CHANNEL_COLUMNS} FROM channels channel WHERE channel.id = $2 FOR KEY SHARE`,
    [userId, channelId],
  );
}

export function lockChannel(transaction, channelId) {
  return transaction.queryRow(
    "SELECT id, name, audience_group_ids, editor_ids FROM channels WHERE id = $1 FOR UPDATE",
    [channelId],
  );
}

export async function upsertChannel(transaction, { id, name, audienceGroupIds, editorIds }) {
  await transaction.queryRows(
    `INSERT INTO channels (id, name, audience_group_ids, editor_ids) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET name = $2, audience_group_ids = $3, editor_ids = $4`,
    [id, name, audienceGroupIds, editorIds],
  );
}

/** Returns the deleted row, or undefined when the channel has posts. */
export function deleteEmptyChannel(transaction, channelId) {
  return transaction.queryRow(
    `DELETE FROM channels
     WHERE id = $1 AND NOT EXISTS (SELECT FROM posts WHERE channel_id = $1) RETURNING id`,
    [channelId],
  );
}

export async function countUsersWithEditorRights(database, userIds) {
  const { count } = await database.queryRow(
    "SELECT count(*) FROM users WHERE id = ANY($1) AND role <> 'employee'",
    [userIds],
  );
  return count;
}
