// Above this count, a scan of all users by name soon finds a page of viewers.
const MAX_CANDIDATE_COUNT = 1000;

const selectChannelUsers = (channelId) => `
  SELECT user_id FROM channels JOIN group_members ON group_id = ANY(audience_group_ids)
  WHERE channels.id = ${channelId}
  UNION ALL SELECT unnest(editor_ids) FROM channels WHERE id = ${channelId}`;

const CANDIDATE_STATEMENTS = {
  chat: "SELECT user_id FROM chat_members WHERE chat_id = $1",
  channel: selectChannelUsers("$1"),
  post: `${selectChannelUsers("(SELECT channel_id FROM posts WHERE id = $1)")}
         UNION ALL SELECT author_id FROM posts WHERE id = $1`,
};

/**
 * Returns a superset of the users who can see `entity`, or undefined when it is large. It grants
 * nothing: it only spares `can_see` a call for each user of the company.
 */
export async function findViewerCandidateIds(database, entity) {
  const row = await database.queryRow(
    `SELECT coalesce(json_agg(user_id), '[]') AS user_ids
     FROM (${CANDIDATE_STATEMENTS[entity.type]} LIMIT ${MAX_CANDIDATE_COUNT + 1}) candidate
     HAVING count(*) <= ${MAX_CANDIDATE_COUNT}`,
    [entity.id],
  );
  return row?.userIds;
}
