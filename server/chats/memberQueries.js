export async function listChatIds(database, userId) {
  const rows = await database.queryRows("SELECT chat_id FROM chat_members WHERE user_id = $1", [
    userId,
  ]);
  return rows.map((row) => row.chatId);
}

/** Lists active members by name. With `message`, lists those who have read it or reacted to it. */
export function listMembers(database, { chatId, message, page }) {
  return database.queryRows(
    `SELECT users.id, display_name, photo_id, search_name, is_admin, reaction.emoji AS reaction
     FROM chat_members member JOIN users ON users.id = member.user_id
     LEFT JOIN message_reactions reaction ON message_id = $2 AND reaction.user_id = users.id
     WHERE chat_id = $1 AND deactivated_at IS NULL
       AND ($2 IS NULL OR reaction.emoji IS NOT NULL OR (read_seq >= $3 AND users.id <> $4))
       AND ($5::text IS NULL OR (search_name, users.id) > ($5, $6))
     ORDER BY search_name, users.id LIMIT $7`,
    [chatId, message?.id, message?.seq, message?.senderId, ...page.after, page.fetchCount],
  );
}

export async function countActiveUsers(database, userIds) {
  const { count } = await database.queryRow(
    "SELECT count(*) FROM users WHERE id = ANY($1) AND deactivated_at IS NULL",
    [userIds],
  );
  return count;
}

/** Adds those of `userIds` who are not members yet, with nothing unread. */
export async function insertMembers(transaction, { chatId, userIds, adminId }) {
  await transaction.queryRows(
    `INSERT INTO chat_members (chat_id, user_id, is_admin, read_seq, read_count)
     SELECT id, user_id, user_id IS NOT DISTINCT FROM $3::uuid, last_seq, last_seq
     FROM chats, unnest($2::uuid[]) user_id WHERE id = $1 ON CONFLICT DO NOTHING`,
    [chatId, userIds, adminId],
  );
}

/** Returns undefined when none of `userIds` was a member. */
export function deleteMembers(transaction, chatId, userIds) {
  return transaction.queryRow(
    "DELETE FROM chat_members WHERE chat_id = $1 AND user_id = ANY($2) RETURNING user_id",
    [chatId, userIds],
  );
}

export async function updateMemberCount(transaction, chatId) {
  const { memberCount } = await transaction.queryRow(
    `UPDATE chats SET member_count = (SELECT count(*) FROM chat_members WHERE chat_id = $1)
     WHERE id = $1 RETURNING member_count`,
    [chatId],
  );
  return memberCount;
}

export function updateMember(database, { chatId, userId, isAdmin, isMuted }) {
  return database.queryRow(
    `UPDATE chat_members SET is_admin = coalesce($3, is_admin), is_muted = coalesce($4, is_muted)
     WHERE chat_id = $1 AND user_id = $2 RETURNING user_id`,
    [chatId, userId, isAdmin, isMuted],
  );
}

/** Promotes the longest-standing active member of a group that has no active admin. */
export async function ensureGroupAdmin(transaction, chatId) {
  await transaction.queryRows(
    `UPDATE chat_members SET is_admin = true
     WHERE chat_id = $1 AND NOT is_admin AND user_id = (
       SELECT user_id FROM chat_members JOIN users ON users.id = user_id
       WHERE chat_id = $1 AND deactivated_at IS NULL
       ORDER BY is_admin DESC, joined_at, user_id LIMIT 1)`,
    [chatId],
  );
}

/**
 * Moves a member's read marker forward to `seq`, at most to the last message. Returns the payload
 * of the `unread` event, or undefined when the marker did not move.
 */
export function advanceReadMarker(database, { chatId, userId, seq }) {
  return database.queryRow(
    `UPDATE chat_members member
     SET read_seq = chat.marker_seq,
         read_count = read_count + (chat.marker_seq - read_seq) - (
           SELECT count(*) FROM messages
           WHERE member.read_count > member.read_seq AND chat_id = $1 AND sender_id = $2
             AND seq > member.read_seq AND seq <= chat.marker_seq)
     FROM (SELECT last_seq, least($3, last_seq) AS marker_seq FROM chats WHERE id = $1) chat
     WHERE chat_id = $1 AND user_id = $2 AND read_seq < chat.marker_seq
     RETURNING chat_id, last_seq - read_count AS count, last_seq, read_seq`,
    [chatId, userId, seq],
  );
}

/** The `unread` payloads of `chatIds`, each with the `userIds` of the members who share it. */
export function listUnreadCounts(database, chatIds) {
  return database.queryRows(
    `SELECT id AS chat_id, last_seq - read_count AS count, last_seq, read_seq, user_ids
     FROM chats, LATERAL (
       SELECT read_count, read_seq, json_agg(user_id) AS user_ids FROM chat_members
       WHERE chat_id = chats.id AND read_count < last_seq GROUP BY read_count, read_seq) members
     WHERE id = ANY($1)`,
    [chatIds],
  );
}
