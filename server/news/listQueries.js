import { POST_STATES } from "../../common/news.js";
import { BASE_COLUMNS, SUMMARY_COLUMNS } from "./columns.js";

const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";
const FEED_PRIORITIES = { mustRead: 2, pinned: 1, regular: 0 };

// LIMIT keeps the planner from merging the lookup into a join over all posts.
const JOIN_PAGE_POSTS = `
  CROSS JOIN LATERAL (SELECT * FROM visible_posts($1) WHERE id = page.id LIMIT 1) post`;

/**
 * Lists unacknowledged must-read posts, then pinned posts, then all others, each newest first.
 * It reads one page from each channel's index, so the cost does not grow with the archive.
 */
export function listFeed(database, userId, { channelId, page }) {
  const [priority, publishAt, id] = page.after;
  const regularCursor =
    priority === FEED_PRIORITIES.regular ? [publishAt, id] : ["infinity", MAX_UUID];
  return database.queryRows(
    `WITH channel AS (SELECT id FROM visible_channels($1) WHERE $2::uuid IS NULL OR id = $2),
     featured AS (
       SELECT max(priority) AS priority, post.publish_at, post.id FROM channel, LATERAL (
         SELECT ${FEED_PRIORITIES.mustRead} AS priority, publish_at, id FROM posts
         WHERE channel_id = channel.id AND is_post_published(state, publish_at) AND must_read
           AND channel.id IN (SELECT id FROM audience_channels($1))
           AND id NOT IN (SELECT post_id FROM post_acknowledgements WHERE user_id = $1)
         UNION ALL
         SELECT ${FEED_PRIORITIES.pinned}, publish_at, id FROM posts
         WHERE channel_id = channel.id AND is_post_published(state, publish_at)
           AND pinned_until > now()) post
       GROUP BY post.publish_at, post.id),
     page AS (
       SELECT * FROM featured
       WHERE $3::integer IS NULL OR (priority, publish_at, id) < ($3, $4, $5)
       UNION ALL
       SELECT ${FEED_PRIORITIES.regular}, post.* FROM channel, LATERAL (
         SELECT publish_at, id FROM posts
         WHERE channel_id = channel.id AND is_post_published(state, publish_at)
           AND publish_at <= $6 AND (publish_at, id) < ($6, $7)
           AND id NOT IN (SELECT id FROM featured)
         ORDER BY publish_at DESC, id DESC LIMIT $8) post
       ORDER BY priority DESC, publish_at DESC, id DESC LIMIT $8)
     SELECT ${BASE_COLUMNS}, page.priority,
            page.priority = ${FEED_PRIORITIES.mustRead} AS needs_acknowledgement
     FROM page ${JOIN_PAGE_POSTS}
     ORDER BY page.priority DESC, page.publish_at DESC, page.id DESC`,
    [userId, channelId, ...page.after, ...regularCursor, page.fetchCount],
  );
}

/** Lists the posts in `state` of the channels that `userId` edits, most recently changed first. */
export function listEditorialPosts(database, userId, { state, channelId, page }) {
  const [updatedAt, id] = page.after;
  const storedStates = state === "published" ? ["published", "scheduled"] : [state];
  // The planner expects almost no row to equal an expression, and would sort instead of scanning.
  const otherStates = POST_STATES.filter((otherState) => otherState !== state);
  return database.queryRows(
    `WITH page AS (
       SELECT post.* FROM editable_channels($1) channel, unnest($4::text[]) stored_state, LATERAL (
         SELECT updated_at, id FROM posts
         WHERE channel_id = channel.id AND state = stored_state
           AND post_state(state, publish_at) <> ALL($3) AND (updated_at, id) < ($5, $6)
         ORDER BY updated_at DESC, id DESC LIMIT $7) post
       WHERE $2::uuid IS NULL OR channel.id = $2
       ORDER BY post.updated_at DESC, post.id DESC LIMIT $7)
     SELECT ${SUMMARY_COLUMNS} FROM page ${JOIN_PAGE_POSTS}
     ORDER BY page.updated_at DESC, page.id DESC`,
    [
      userId,
      channelId,
      otherStates,
      storedStates,
      updatedAt ?? "infinity",
      id ?? MAX_UUID,
      page.fetchCount,
    ],
  );
}
