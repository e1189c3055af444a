const MIN_REPORTED_GROUP_SIZE = 5;

/** The active users in the audience of the post whose id is $1. */
const AUDIENCE_USERS = `
  SELECT * FROM users
  WHERE deactivated_at IS NULL AND id IN (
    SELECT user_id FROM group_members
    WHERE group_id IN (SELECT unnest(audience_group_ids) FROM channels
                       WHERE id = (SELECT channel_id FROM posts WHERE id = $1)))`;

const REACH_COUNTS = `
  count(*) AS audience, count(*) FILTER (WHERE has_opened) AS opened,
  count(*) FILTER (WHERE has_acknowledged) AS acknowledged`;

/** Does nothing unless the post is published. */
export async function insertOpen(database, userId, postId) {
  await database.queryRows(
    `INSERT INTO post_opens (user_id, post_id)
     SELECT $1, id FROM posts WHERE id = $2 AND is_post_published(state, publish_at) FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [userId, postId],
  );
}

export async function insertAcknowledgement(transaction, userId, postId) {
  await transaction.queryRows(
    "INSERT INTO post_acknowledgements (user_id, post_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [userId, postId],
  );
}

/** Counts the current audience in total, and for each group with enough members in it. */
export function countReach(database, postId) {
  return database.queryRow(
    `WITH reader AS (
       SELECT member.id,
              member.id IN (SELECT user_id FROM post_opens WHERE post_id = $1) AS has_opened,
              member.id IN (SELECT user_id FROM post_acknowledgements WHERE post_id = $1)
                AS has_acknowledged
       FROM (${AUDIENCE_USERS}) member),
     group_reach AS (
       SELECT groups.id, groups.name, ${REACH_COUNTS}
       FROM reader JOIN group_members ON user_id = reader.id JOIN groups ON groups.id = group_id
       WHERE NOT groups.is_everyone
       GROUP BY groups.id HAVING count(*) >= ${MIN_REPORTED_GROUP_SIZE})
     SELECT ${REACH_COUNTS},
            (SELECT coalesce(json_agg(group_reach ORDER BY fold_text(name)), '[]') FROM group_reach)
              AS groups
     FROM reader`,
    [postId],
  );
}

/** Lists by name the audience members who have, or have not, acknowledged the post. */
export function listAcknowledgements(database, postId, { isAcknowledged, page }) {
  return database.queryRows(
    `SELECT member.id, member.display_name, member.photo_id, member.search_name,
            acknowledgement.created_at AS acknowledged_at
     FROM (${AUDIENCE_USERS}) member
     LEFT JOIN post_acknowledgements acknowledgement ON post_id = $1 AND user_id = member.id
     WHERE (acknowledgement.user_id IS NOT NULL) = $2
       AND ($3::text IS NULL OR (member.search_name, member.id) > ($3, $4))
     ORDER BY member.search_name, member.id LIMIT $5`,
    [postId, isAcknowledged, ...page.after, page.fetchCount],
  );
}

export async function listUnacknowledgedUserIds(database, postId) {
  const rows = await database.queryRows(
    `SELECT id FROM (${AUDIENCE_USERS}) member
     EXCEPT SELECT user_id FROM post_acknowledgements WHERE post_id = $1`,
    [postId],
  );
  return rows.map((row) => row.id);
}

/** Returns nothing if the previous reminder is less than an hour old. */
export function markPostReminded(transaction, postId) {
  return transaction.queryRow(
    `UPDATE posts SET reminded_at = now()
     WHERE id = $1 AND (reminded_at IS NULL OR reminded_at < now() - interval '1 hour')
     RETURNING id`,
    [postId],
  );
}
