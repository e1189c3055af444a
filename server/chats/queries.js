const MAX_LISTED_MEMBER_IDS = 20;

const CHAT_COLUMNS = `
  chat.id, chat.kind, chat.title, chat.photo_id, chat.member_count, chat.last_seq, chat.rev,
  chat.active_at, member.is_muted, member.read_seq,
  chat.last_seq - member.read_count AS unread_count,
  (SELECT person_json(users) FROM chat_members JOIN users ON users.id = user_id
   WHERE chat.kind = 'direct' AND chat_id = chat.id AND user_id <> member.user_id) AS partner,
  (SELECT message_preview_json(messages, users) FROM messages JOIN users ON users.id = sender_id
   WHERE chat_id = chat.id AND seq = chat.last_seq) AS last_message`;

const MEMBER_IDS = "ARRAY(SELECT user_id FROM chat_members WHERE chat_id = chat.id)";

// Any member manages a group whose admins are all deactivated; otherwise nobody could.
const CAN_MANAGE = `
  chat.kind = 'group' AND (member.is_admin OR NOT EXISTS (
    SELECT FROM chat_members JOIN users ON users.id = user_id
    WHERE chat_id = chat.id AND is_admin AND deactivated_at IS NULL))`;

export function listChats(database, userId, page) {
  return database.queryRows(
    `SELECT ${CHAT_COLUMNS},
            CASE WHEN chat.member_count <= $5 THEN ${MEMBER_IDS} END AS member_ids
     FROM (SELECT * FROM visible_chats($1)
           WHERE $2::timestamptz IS NULL OR (active_at, id) < ($2, $3)
           ORDER BY active_at DESC, id DESC LIMIT $4) chat
     JOIN chat_members member ON member.chat_id = chat.id AND member.user_id = $1
     ORDER BY chat.active_at DESC, chat.id DESC`,
    [userId, ...page.after, page.fetchCount, MAX_LISTED_MEMBER_IDS],
  );
}

export function findChat(database, userId, chatId) {
  return database.queryRow(
    `SELECT ${CHAT_COLUMNS}, ${MEMBER_IDS} AS member_ids, ${CAN_MANAGE} AS can_manage,
            (SELECT coalesce(max(read_seq), 0) FROM chat_members
             WHERE chat_id = chat.id AND user_id <> $1) AS seen_seq
     FROM visible_chats($1) chat
     JOIN chat_members member ON member.chat_id = chat.id AND member.user_id = $1
     WHERE chat.id = $2`,
    [userId, chatId],
  );
}

export function findChatRev(database, userId, chatId) {
  return database.queryRow("SELECT rev FROM visible_chats($1) WHERE id = $2", [userId, chatId]);
}

export async function findChatTitle(database, chatId) {
  return (await database.queryRow("SELECT title FROM chats WHERE id = $1", [chatId])).title;
}

/** Serialises changes to a chat. It precedes any lock on the chat's members or messages. */
export async function lockChat(transaction, chatId) {
  await transaction.queryRows("SELECT FROM chats WHERE id = $1 FOR NO KEY UPDATE", [chatId]);
}

/** Returns undefined when a chat with `id` exists. */
export function insertChat(transaction, { id, kind, title }) {
  return transaction.queryRow(
    "INSERT INTO chats (id, kind, title) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING id",
    [id, kind, title],
  );
}

export async function updateChat(transaction, chatId, { title, photoId }) {
  await transaction.queryRows(
    `UPDATE chats SET title = CASE WHEN $2 THEN $3 ELSE title END,
                      photo_id = CASE WHEN $4 THEN $5::uuid ELSE photo_id END
     WHERE id = $1`,
    [chatId, title !== undefined, title, photoId !== undefined, photoId],
  );
}
