import { selectPeople } from "../people/columns.js";

const TARGET = "json_build_object('type', target_type, 'id', target_id) AS target";

// Each selects the snapshot columns of reports from what the user $1 can see.
const SNAPSHOT_BY_TYPE = {
  comment: `author_id, created_at, text, language, '{}'::uuid[], mentioned_user_ids
            FROM visible_comments($1)`,
  message: `sender_id, sent_at, text, language, attachment_ids, mentioned_user_ids
            FROM visible_messages($1)`,
  card: `sender_id, created_at, message, language, '{}'::uuid[], '{}'::uuid[]
         FROM visible_cards($1)`,
};

/** Returns undefined unless the reporter can see `target`. */
export function insertReport(transaction, { id, reporterId, target, reason }) {
  return transaction.queryRow(
    `INSERT INTO reports (reporter_id, id, reason, target_type, target_id, author_id, written_at,
                          text, language, attachment_ids, mentioned_user_ids)
     SELECT $1, $2, $3, $4, id, ${SNAPSHOT_BY_TYPE[target.type]} WHERE id = $5
     RETURNING attachment_ids`,
    [reporterId, id, reason, target.type, target.id],
  );
}

export function findOwnReport(database, reporterId, reportId) {
  return database.queryRow(
    `SELECT id, ${TARGET}, reason, state, created_at FROM reports
     WHERE reporter_id = $1 AND id = $2`,
    [reporterId, reportId],
  );
}

/** Lists open reports, oldest first. It omits the reporter and the target's post or chat. */
export function listReports(database, adminId, page) {
  return database.queryRows(
    `SELECT id, ${TARGET}, reason, state, created_at, written_at, text, language,
            (SELECT person_json(users) FROM users WHERE id = report.author_id) AS author,
            ${selectPeople("report.mentioned_user_ids")} AS mentions,
            media_list_json(attachment_ids) AS attachments
     FROM visible_reports($1) report
     WHERE $2::timestamptz IS NULL OR (created_at, id) > ($2, $3)
     ORDER BY created_at, id LIMIT $4`,
    [adminId, ...page.after, page.fetchCount],
  );
}

export function findOpenReport(database, adminId, reportId) {
  return database.queryRow(
    `SELECT ${TARGET}, author_id, text FROM visible_reports($1) WHERE id = $2`,
    [adminId, reportId],
  );
}

/** Closes the report `reportId` and, when `state` is "removed", all others of `targetId`. */
export function closeReports(transaction, { reportId, targetId, state }) {
  return transaction.queryRows(
    `UPDATE reports SET state = $3, text = '', language = NULL, attachment_ids = '{}',
                        mentioned_user_ids = '{}'
     WHERE state = 'open' AND target_id = $2 AND (id = $1 OR $3 = 'removed')
     RETURNING id, reporter_id`,
    [reportId, targetId, state],
  );
}

export async function listAdminIds(database) {
  const admins = await database.queryRows(
    "SELECT id FROM users WHERE role = 'admin' AND deactivated_at IS NULL",
  );
  return admins.map(({ id }) => id);
}

/** Reads a comment with its post and channel, without an access check. */
export function findStoredComment(database, commentId) {
  return database.queryRow(
    `SELECT comments.id, text, post_id,
            json_build_object('audienceGroupIds', audience_group_ids, 'editorIds', editor_ids)
              AS channel
     FROM comments JOIN posts ON posts.id = post_id JOIN channels ON channels.id = channel_id
     WHERE comments.id = $1`,
    [commentId],
  );
}
