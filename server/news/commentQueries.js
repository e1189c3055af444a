import { selectPeople } from "../people/columns.js";

const COMMENT_COLUMNS = `
  comment.id, comment.post_id, comment.author_id, comment.text, comment.language,
  comment.mentioned_user_ids, comment.created_at, comment.edited_at,
  (SELECT person_json(users) FROM users WHERE id = comment.author_id) AS author,
  ${selectPeople("comment.mentioned_user_ids")} AS mentions`;

export function listComments(database, userId, { postId, page }) {
  return database.queryRows(
    `SELECT ${COMMENT_COLUMNS} FROM visible_comments($1) comment
     WHERE post_id = $2 AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
     ORDER BY created_at DESC, id DESC LIMIT $5`,
    [userId, postId, ...page.after, page.fetchCount],
  );
}

export function findComment(database, userId, { postId, commentId }) {
  return database.queryRow(
    `SELECT ${COMMENT_COLUMNS} FROM visible_comments($1) comment WHERE post_id = $2 AND id = $3`,
    [userId, postId, commentId],
  );
}

export async function upsertComment(transaction, comment) {
  const { id, postId, authorId, text, language, mentionedUserIds } = comment;
  await transaction.queryRows(
    `INSERT INTO comments (id, post_id, author_id, text, language, mentioned_user_ids)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET text = $4, language = $5, mentioned_user_ids = $6,
       edited_at = CASE WHEN comments.text = $4 THEN comments.edited_at ELSE now() END`,
    [id, postId, authorId, text, language, mentionedUserIds],
  );
}

export async function deleteCommentRow(transaction, commentId) {
  await transaction.queryRows("DELETE FROM comments WHERE id = $1", [commentId]);
}
