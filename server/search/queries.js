import { listPeople } from "../people/queries.js";
import { searchEntityWords, searchMessageWords } from "./wordQueries.js";

// Each function takes `search`, a `{ userId, text, terms, page }`, and returns rows with `id`,
// `title`, `sortKey` and the `text` that the snippet is cut from.

export async function searchPeople(database, { text, page }) {
  const people = await listPeople(database, { search: text, page });
  return people.map(({ id, displayName, photoId, groupNames, sortKey }) => ({
    id,
    title: displayName,
    text: groupNames.join(" · "),
    person: { id, displayName, photoId },
    sortKey,
  }));
}

export function searchPosts(database, search) {
  return searchEntityWords(database, search, {
    table: "post_words",
    resultSql: `SELECT title, body_text AS text, publish_at AS date FROM visible_posts($5)
                WHERE id = candidate.id AND is_post_published(state, publish_at)`,
  });
}

export function searchEvents(database, search) {
  return searchEntityWords(database, search, {
    table: "event_words",
    resultSql: `SELECT title, starts_at AS date, all_day,
                       concat_ws(' · ', nullif(location, ''), nullif(description, '')) AS text
                FROM visible_events($5) WHERE id = candidate.id`,
  });
}

export async function searchMessages(database, search) {
  const chats = await database.queryRows("SELECT id, last_seq FROM visible_chats($1)", [
    search.userId,
  ]);
  if (chats.length === 0) return [];
  return searchMessageWords(database, search, {
    chats,
    // A direct chat has no title and is named after the other member.
    resultSql: `
      SELECT text, sent_at AS date, chat_id, person_json(sender) AS person,
             coalesce(chats.title,
                      (SELECT display_name FROM chat_members JOIN users ON users.id = user_id
                       WHERE chat_id = chats.id AND user_id <> $5 LIMIT 1),
                      sender.display_name) AS title
      FROM visible_messages($5) message
      JOIN chats ON chats.id = chat_id JOIN users sender ON sender.id = sender_id
      WHERE message.id = candidate.id`,
  });
}

/** Adds each document's `file`, and as `text` its first passage with the most of `terms`. */
async function addFileDetails(database, documents, terms) {
  if (documents.length === 0) return [];
  const details = await database.queryRows(
    `SELECT media_json(file) AS file, coalesce((
              SELECT text FROM file_passages WHERE media_id = file.id
              ORDER BY (SELECT count(*) FROM unnest($2::tsquery[]) term WHERE words @@ term) DESC,
                       passage_index
              LIMIT 1), '') AS text
     FROM unnest($1::uuid[]) WITH ORDINALITY listed (id, position)
     JOIN media_files file USING (id) ORDER BY position`,
    [documents.map((document) => document.mediaId), terms],
  );
  return documents.map((document, index) => ({ ...document, ...details[index] }));
}

/** Matches any part of a word, like the search in the Documents tab. */
export async function searchDocumentTitles(database, { userId, text, terms, page }) {
  const documents = await database.queryRows(
    `SELECT id, title, media_id, updated_at AS date, updated_at AS sort_key
     FROM visible_documents($1)
     WHERE deleted_at IS NULL AND contains_words(search_title, $2)
       AND ($3::timestamptz IS NULL OR (updated_at, id) < ($3, $4))
     ORDER BY updated_at DESC, id DESC LIMIT $5`,
    [userId, text, ...page.after, page.fetchCount],
  );
  return addFileDetails(database, documents, terms);
}

/** Omits the documents that `searchDocumentTitles` finds. */
export async function searchDocumentContents(database, search) {
  const documents = await searchEntityWords(database, search, {
    table: "document_words",
    resultSql: `SELECT title, media_id, updated_at AS date FROM visible_documents($5)
                WHERE id = candidate.id AND deleted_at IS NULL
                  AND NOT contains_words(search_title, input.search_text)`,
  });
  return addFileDetails(database, documents, search.terms);
}
