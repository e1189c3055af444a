const MESSAGE_COLUMNS = `
  message.id, message.chat_id, message.seq, message.rev, message.sender_id, message.text,
  message.language, message.sent_at, message.edited_at, message.reaction_counts, 'sent' AS state,
  message.attachment_ids, message.mentioned_user_ids,
  message.withdrawn_at IS NOT NULL AS is_withdrawn,
  media_list_json(message.attachment_ids) AS attachments,
  (SELECT person_json(users) FROM users WHERE id = message.sender_id) AS sender,
  CASE WHEN message.mentioned_user_ids = '{}' THEN '[]' ELSE (
    SELECT json_agg(person_json(users)) FROM users WHERE id = ANY(message.mentioned_user_ids))
  END AS mentions,
  (SELECT message_preview_json(quoted, users)
   FROM messages quoted JOIN users ON users.id = quoted.sender_id
   WHERE message.reply_to_id IS NOT NULL AND quoted.id = message.reply_to_id) AS reply_to`;

// $1 is the viewer and $2 the chat.
const SELECT_CHAT_MESSAGES = `
  SELECT ${MESSAGE_COLUMNS},
         (SELECT emoji FROM message_reactions
          WHERE message.reaction_counts <> '{}' AND message_id = message.id AND user_id = $1)
         AS own_reaction
  FROM messages message
  WHERE message.chat_id = $2 AND EXISTS (SELECT FROM visible_chats($1) WHERE id = $2)`;

// seq has no gaps, so a page has two bounds and stays cheap under any plan. $4 is the row limit.
const RANGE_CLAUSES = {
  beforeSeq: `seq < $3 AND seq >= least($3, (SELECT last_seq + 1 FROM chats WHERE id = $2)) - $4
              ORDER BY seq DESC`,
  sinceSeq: "seq > $3 AND seq <= $3 + $4 ORDER BY seq",
  sinceRev: "rev > $3 ORDER BY rev",
  attachmentsBeforeSeq: "attachment_ids <> '{}' AND seq < $3 ORDER BY seq DESC",
};

/** `rangeName` is a key of RANGE_CLAUSES, and `bound` its exclusive seq or rev. */
export function listMessages(database, { userId, chatId, rangeName, bound, fetchCount }) {
  return database.queryRows(`${SELECT_CHAT_MESSAGES} AND ${RANGE_CLAUSES[rangeName]} LIMIT $4`, [
    userId,
    chatId,
    bound,
    fetchCount,
  ]);
}

export function findMessage(database, { userId, chatId, messageId }) {
  return database.queryRow(`${SELECT_CHAT_MESSAGES} AND message.id = $3`, [
    userId,
    chatId,
    messageId,
  ]);
}

/** Reads a message without an access check. */
export function findStoredMessage(database, messageId) {
  return database.queryRow(
    "SELECT chat_id, sender_id, text, language, withdrawn_at FROM messages WHERE id = $1",
    [messageId],
  );
}

/**
 * Stores `sends`, for any number of chats, in one statement and in their order. Returns the new
 * messages; a send is skipped when its id is taken or its sender is not a member. Chats are locked
 * in id order, so that the statements of several processes cannot deadlock.
 */
export function insertMessages(database, sends) {
  return database.queryRows(
    `WITH accepted AS (
       SELECT send.*, chats.last_seq, chats.rev
       FROM ROWS FROM (json_to_recordset($1) AS (
         "clientId" uuid, "chatId" uuid, "senderId" uuid, text text, language text,
         "attachmentIds" uuid[], "mentionedUserIds" uuid[], "replyToId" uuid)) WITH ORDINALITY send
       JOIN chats ON chats.id = "chatId"
       JOIN chat_members ON chat_id = "chatId" AND user_id = "senderId"
       WHERE find_message_chat_id("clientId") IS NULL
       ORDER BY chats.id FOR NO KEY UPDATE OF chats, chat_members),
     numbered AS (
       SELECT *, row_number() OVER (PARTITION BY "chatId" ORDER BY ordinality) AS send_number,
              count(*) OVER (PARTITION BY "chatId") AS send_count
       FROM accepted),
     updated_chats AS (
       UPDATE chats SET last_seq = numbered.last_seq + send_count, rev = numbered.rev + send_count,
                        active_at = now()
       FROM numbered WHERE chats.id = "chatId" AND send_number = send_count),
     updated_senders AS (
       UPDATE chat_members
       SET read_count = read_count + own_count,
           read_seq = CASE WHEN read_count + own_count = last_seq THEN last_seq ELSE read_seq END
       FROM (SELECT "chatId", "senderId", count(*) AS own_count,
                    max(last_seq + send_count) AS last_seq
             FROM numbered GROUP BY "chatId", "senderId") sender
       WHERE chat_id = "chatId" AND user_id = "senderId"),
     message AS (
       INSERT INTO messages (id, chat_id, seq, rev, sender_id, text, language, attachment_ids,
                             mentioned_user_ids, reply_to_id)
       SELECT "clientId", "chatId", last_seq + send_number, rev + send_number, "senderId", text,
              language, "attachmentIds", "mentionedUserIds", "replyToId"
       FROM numbered RETURNING *)
     SELECT ${MESSAGE_COLUMNS} FROM message`,
    [JSON.stringify(sends)],
  );
}

/** Gives a changed message its chat's next rev, and returns the message. */
export function advanceMessageRev(transaction, { chatId, messageId }) {
  return transaction.queryRow(
    `WITH chat AS (UPDATE chats SET rev = rev + 1 WHERE id = $1 RETURNING rev)
     UPDATE messages message SET rev = chat.rev FROM chat WHERE message.id = $2
     RETURNING ${MESSAGE_COLUMNS}`,
    [chatId, messageId],
  );
}

export async function updateMessageText(transaction, { id, text, language, mentionedUserIds }) {
  await transaction.queryRows(
    `UPDATE messages SET text = $2, language = $3, mentioned_user_ids = $4, edited_at = now()
     WHERE id = $1`,
    [id, text, language, mentionedUserIds],
  );
}

export async function clearMessageContent(transaction, messageId) {
  await transaction.queryRows(
    `WITH deleted_reactions AS (DELETE FROM message_reactions WHERE message_id = $1)
     UPDATE messages SET text = '', language = NULL, attachment_ids = '{}', reply_to_id = NULL,
                         mentioned_user_ids = '{}', reaction_counts = '{}', withdrawn_at = now()
     WHERE id = $1`,
    [messageId],
  );
}

/** Replaces the reaction of `userId`; a null `emoji` removes it. */
export async function replaceReaction(transaction, { messageId, userId, emoji }) {
  await transaction.queryRows(
    "DELETE FROM message_reactions WHERE message_id = $1 AND user_id = $2",
    [messageId, userId],
  );
  if (emoji) {
    await transaction.queryRows(
      "INSERT INTO message_reactions (message_id, user_id, emoji) VALUES ($1, $2, $3)",
      [messageId, userId, emoji],
    );
  }
  await transaction.queryRows(
    `UPDATE messages SET reaction_counts = (
       SELECT coalesce(jsonb_object_agg(emoji, count), '{}')
       FROM (SELECT emoji, count(*) FROM message_reactions WHERE message_id = $1 GROUP BY emoji) totals)
     WHERE id = $1`,
    [messageId],
  );
}
