const BATCH_SIZE = 2000;

function buildStaleChatsStatement(chatSource) {
  return `SELECT id, rev, coalesce(indexed_rev, 0) AS indexed_rev
          FROM ${chatSource} chat LEFT JOIN indexed_chats ON chat_id = chat.id
          WHERE rev > coalesce(indexed_rev, 0)`;
}

async function indexChats(database, chats) {
  for (const chat of chats) {
    const batchCount = Math.ceil((chat.rev - chat.indexedRev) / BATCH_SIZE);
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
      await database.queryRow("SELECT index_chat_changes($1, $2)", [chat.id, BATCH_SIZE]);
    }
  }
}

/** Indexes what changed in the chats of `userId` since the last run of the job. */
export async function indexOwnMessages(database, userId) {
  const statement = buildStaleChatsStatement("visible_chats($1)");
  await indexChats(database, await database.queryRows(statement, [userId]));
}

export async function indexAllMessages(database) {
  await indexChats(database, await database.queryRows(buildStaleChatsStatement("chats")));
  // Each search scans the pending list of a GIN index in full.
  await database.queryRow("SELECT gin_clean_pending_list('message_words_by_word')");
}
