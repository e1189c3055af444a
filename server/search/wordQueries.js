// A GIN index returns all matches unordered, which is fast for rare words only. A scan from the
// newest row stops at a full page, which is fast for common words only. Each search therefore
// samples the newest rows first, and then uses the method that suits its words.
//
// The statements share these parameters:
//   $1 the tsquery of all words, $2 and $3 the cursor, $4 the number of rows to return.

// A search is common when at least one in this many sampled rows matches it.
const ENTITY_SAMPLE_FACTOR = 25;
const MESSAGE_SAMPLE_FACTOR = 200;
// The minimum for each chat, however many chats share the sample.
const MIN_CHAT_SAMPLE_FACTOR = 5;

const NEWEST_FIRST = "ORDER BY sort_at DESC, id DESC";
const IS_AFTER_CURSOR = "($2::timestamptz IS NULL OR (sort_at, id) < ($2, $3))";
// The function behind the @@ operator. Unlike the operator, it never uses the GIN index.
const HAS_ALL_WORDS = "ts_match_vq(words, $1)";

/** Converts `text` to one prefix tsquery for each word. Words hold letters and digits only. */
export async function parseTerms(database, text) {
  const { words } = await database.queryRow("SELECT tsvector_to_array(search_words($1)) AS words", [
    text,
  ]);
  return words.map((word) => `'${word}':*`);
}

function getSharedValues({ terms, page }) {
  return [terms.join(" & "), ...page.after, page.fetchCount];
}

/**
 * Returns `cutoff`, the time by which the sample holds a full page of matches, or else null; and
 * `indexQuery`, which omits the common terms because GIN would read all of their matches.
 */
async function measureSample(database, search, sampleSql, sampleValues) {
  const { cutoff, rareTerms } = await database.queryRow(
    `WITH sample AS MATERIALIZED (${sampleSql})
     SELECT (SELECT sort_at FROM sample WHERE ${HAS_ALL_WORDS}
             ORDER BY sort_at DESC OFFSET $4 - 1 LIMIT 1) AS cutoff,
            ARRAY(SELECT term::text FROM unnest($5::text[]::tsquery[]) term
                  WHERE NOT EXISTS (SELECT FROM sample WHERE words @@ term OFFSET $4 - 1))
              AS rare_terms`,
    [...getSharedValues(search), search.terms, ...sampleValues],
  );
  return { cutoff, indexQuery: (rareTerms.length > 0 ? rareTerms : search.terms).join(" & ") };
}

/**
 * Returns the newest candidates for which `resultSql` finds a row. `resultSql` can refer to
 * `candidate.id`, to the viewer's id as $5, and to `input.search_text`.
 */
function selectResults(database, search, { resultSql, candidateSql, candidateValues = [] }) {
  const values = [...getSharedValues(search), search.userId, ...candidateValues, search.text];
  return database.queryRows(
    `SELECT candidate.id, sort_at AS sort_key, result.*
     FROM (SELECT $${values.length}::text AS search_text) input,
          (${candidateSql}) candidate,
          LATERAL (${resultSql} LIMIT 1) result
     ${NEWEST_FIRST} LIMIT $4`,
    values,
  );
}

/** OFFSET 0 hides the outer ORDER BY from the planner, which would otherwise scan by time. */
function buildIndexLookup(table, scopeCondition = "true") {
  return `SELECT * FROM (
            SELECT id, sort_at FROM ${table}
            WHERE words @@ $6::tsquery AND ${scopeCondition} AND ${HAS_ALL_WORDS}
              AND ${IS_AFTER_CURSOR} OFFSET 0) match
          ${NEWEST_FIRST}`;
}

/** Searches `table`, which is post_words, event_words or document_words. */
export async function searchEntityWords(database, search, { table, resultSql }) {
  const { cutoff, indexQuery } = await measureSample(
    database,
    search,
    `SELECT sort_at, words FROM ${table} WHERE ${IS_AFTER_CURSOR} ${NEWEST_FIRST} LIMIT $6`,
    [search.page.fetchCount * ENTITY_SAMPLE_FACTOR],
  );
  if (cutoff === null) {
    const candidateSql = buildIndexLookup(table);
    return selectResults(database, search, {
      resultSql,
      candidateSql,
      candidateValues: [indexQuery],
    });
  }
  // The scan goes on past `cutoff`, because the sample includes rows that the viewer cannot see.
  const candidateSql = `SELECT id, sort_at FROM ${table} WHERE ${HAS_ALL_WORDS} AND ${IS_AFTER_CURSOR}`;
  return selectResults(database, search, { resultSql, candidateSql });
}

/** The newest `limit` rows that satisfy `condition` in each of the chats in $6. */
function buildChatScan(condition, limit) {
  return `SELECT message.* FROM unnest($6::uuid[]) own_chat_id, LATERAL (
            SELECT id, sort_at, words FROM message_words
            WHERE chat_id = own_chat_id AND ${IS_AFTER_CURSOR} AND ${condition}
            ${NEWEST_FIRST} LIMIT ${limit}) message`;
}

export async function searchMessageWords(database, search, { chats, resultSql }) {
  const chatIds = chats.map((chat) => chat.id);
  // Short chats cannot fill their share of the sample, so the long ones divide it.
  const minChatSampleSize = search.page.fetchCount * MIN_CHAT_SAMPLE_FACTOR;
  const longChatCount = chats.filter((chat) => chat.lastSeq > minChatSampleSize).length;
  const chatFactor = Math.max(
    Math.ceil(MESSAGE_SAMPLE_FACTOR / Math.max(longChatCount, 1)),
    MIN_CHAT_SAMPLE_FACTOR,
  );
  const { cutoff, indexQuery } = await measureSample(
    database,
    search,
    buildChatScan("true", "$7"),
    [chatIds, search.page.fetchCount * chatFactor],
  );
  if (cutoff === null) {
    return selectResults(database, search, {
      resultSql,
      candidateSql: buildIndexLookup("message_words", "chat_id = ANY($7)"),
      candidateValues: [indexQuery, chatIds],
    });
  }
  const chatScan = buildChatScan(`sort_at >= $7 AND ${HAS_ALL_WORDS}`, "$4");
  return selectResults(database, search, {
    resultSql,
    candidateSql: `${chatScan} ${NEWEST_FIRST}`,
    candidateValues: [chatIds, cutoff],
  });
}
