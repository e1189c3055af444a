// The names of the other users whom the row mentions. $1 is the erased user.
const OTHER_NAMES = `
  ARRAY(SELECT display_name FROM users WHERE users.id = ANY(mentioned_user_ids) AND users.id <> $1)
    AS other_names`;

/** Locks the posts that mention `userId`. */
export function lockMentioningPosts(transaction, userId) {
  return transaction.queryRows(
    `SELECT id, teaser, body_html, ${OTHER_NAMES} FROM posts
     WHERE $1 = ANY(mentioned_user_ids) FOR NO KEY UPDATE`,
    [userId],
  );
}

/** The new version keeps an editor's open copy of the post from restoring the name unnoticed. */
export async function updatePostBody(transaction, { id, bodyHtml, bodyText, teaser }) {
  await transaction.queryRows(
    `UPDATE posts SET body_html = $2, body_text = $3, teaser = $4, version = version + 1,
                      edit_session_id = NULL, edit_session_base_version = version
     WHERE id = $1`,
    [id, bodyHtml, bodyText, teaser],
  );
}

/** Locks the rows of `table`, "comments" or "reports", that mention `userId`. */
export function lockMentioningRows(transaction, table, userId) {
  return transaction.queryRows(
    `SELECT id, text, ${OTHER_NAMES} FROM ${table}
     WHERE $1 = ANY(mentioned_user_ids) FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Stores the `text` of each of `rows` in `table`, without marking it as edited. */
export async function updateTexts(transaction, table, rows) {
  await transaction.queryRows(
    `UPDATE ${table} SET text = changed.text
     FROM unnest($1::uuid[], $2::text[]) changed (id, text) WHERE ${table}.id = changed.id`,
    [rows.map(({ id }) => id), rows.map(({ text }) => text)],
  );
}

/** Scans for the messages that `userId` sent or is mentioned in. An index would slow each send. */
export async function listRelatedMessageIds(database, userId) {
  const rows = await database.queryRows(
    "SELECT id FROM messages WHERE sender_id = $1 OR $1 = ANY(mentioned_user_ids)",
    [userId],
  );
  return rows.map(({ id }) => id);
}

/** Locks the chats of `messageIds` in id order, as sending does. */
export async function lockMessageChats(transaction, messageIds) {
  await transaction.queryRows(
    `SELECT FROM chats WHERE id IN (SELECT chat_id FROM messages WHERE id = ANY($1))
     ORDER BY id FOR NO KEY UPDATE`,
    [messageIds],
  );
}

/** Lists those of `messageIds` that mention `userId`. */
export function listMentioningMessages(database, userId, messageIds) {
  return database.queryRows(
    `SELECT id, text, ${OTHER_NAMES} FROM messages
     WHERE id = ANY($2) AND $1 = ANY(mentioned_user_ids)`,
    [userId, messageIds],
  );
}

/** Gives each of `messageIds` a new rev, so that apps and the search index read it again. */
export async function advanceMessageRevs(transaction, messageIds) {
  await transaction.queryRows(
    `WITH numbered AS (
       SELECT messages.id, chat_id,
              chats.rev + row_number() OVER (PARTITION BY chat_id ORDER BY seq) AS new_rev
       FROM messages JOIN chats ON chats.id = chat_id WHERE messages.id = ANY($1)),
     updated_chats AS (
       UPDATE chats SET rev = last_rev
       FROM (SELECT chat_id, max(new_rev) AS last_rev FROM numbered GROUP BY chat_id) totals
       WHERE chats.id = chat_id)
     UPDATE messages SET rev = new_rev FROM numbered WHERE messages.id = numbered.id`,
    [messageIds],
  );
}

export async function deleteMessageWords(transaction, messageIds) {
  await transaction.queryRows("DELETE FROM message_words WHERE id = ANY($1)", [messageIds]);
}
