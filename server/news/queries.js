import { MAX_PAGE_SIZE } from "../../common/validation.js";
import { selectPeople } from "../people/columns.js";
import { CAN_EDIT, hasViewerRow, SUMMARY_COLUMNS } from "./columns.js";

export function findPost(database, userId, postId) {
  return database.queryRow(
    `SELECT ${SUMMARY_COLUMNS}, post.body_html, ${CAN_EDIT} AS can_edit,
            media_list_json(post.attachment_ids) AS attachments,
            (SELECT media_json(file) FROM media_files file WHERE id = post.preview_media_id)
              AS preview_file,
            ${selectPeople("post.mentioned_user_ids")} AS mentions,
            ARRAY(SELECT user_id FROM post_likes WHERE post_id = post.id
                  ORDER BY created_at DESC, user_id DESC LIMIT ${MAX_PAGE_SIZE}) AS like_user_ids,
            ${hasViewerRow("post_acknowledgements")} AS is_acknowledged,
            ${hasViewerRow("post_opens")} AS is_opened
     FROM visible_posts($1) post WHERE post.id = $2`,
    [userId, postId],
  );
}

/** What the routes under a post need to know of it, without its body. */
export function findPostAccess(database, userId, postId) {
  return database.queryRow(
    `SELECT post.id, post.title, post_state(post.state, post.publish_at) AS state, post.must_read,
            post.comments_enabled, post.reminded_at, ${CAN_EDIT} AS can_edit,
            json_build_object('audienceGroupIds', channel.audience_group_ids,
                              'editorIds', channel.editor_ids) AS channel
     FROM visible_posts($1) post JOIN channels channel ON channel.id = post.channel_id
     WHERE post.id = $2`,
    [userId, postId],
  );
}

/** Serializes the writes to a post, and keeps it from being deleted until the commit. */
export async function lockPost(transaction, postId) {
  await transaction.queryRows("SELECT FROM posts WHERE id = $1 FOR NO KEY UPDATE", [postId]);
}

/** The columns that `upsertPost` writes, whoever asks. */
export function findStoredPost(database, postId) {
  return database.queryRow(
    `SELECT id, channel_id, author_id, post_state(state, publish_at) AS state, publish_at, title,
            teaser, body_html, body_text, language, preview_media_id, attachment_ids,
            mentioned_user_ids, pinned_until, must_read, comments_enabled, version,
            edit_session_id, edit_session_base_version
     FROM posts WHERE id = $1`,
    [postId],
  );
}

export async function upsertPost(transaction, post) {
  await transaction.queryRows(
    `INSERT INTO posts (id, author_id, channel_id, state, publish_at, title, teaser, body_html,
                        body_text, language, preview_media_id, attachment_ids, mentioned_user_ids,
                        pinned_until, must_read, comments_enabled, version, edit_session_id,
                        edit_session_base_version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
     ON CONFLICT (id) DO UPDATE SET
       channel_id = $3, state = $4, publish_at = $5, title = $6, teaser = $7, body_html = $8,
       body_text = $9, language = $10, preview_media_id = $11, attachment_ids = $12,
       mentioned_user_ids = $13, pinned_until = $14, must_read = $15, comments_enabled = $16,
       version = $17, edit_session_id = $18, edit_session_base_version = $19, updated_at = now()`,
    [
      post.id,
      post.authorId,
      post.channelId,
      post.state,
      post.publishAt,
      post.title,
      post.teaser,
      post.bodyHtml,
      post.bodyText,
      post.language,
      post.previewMediaId,
      post.attachmentIds,
      post.mentionedUserIds,
      post.pinnedUntil,
      post.mustRead,
      post.commentsEnabled,
      post.version,
      post.editSessionId,
      post.editSessionBaseVersion,
    ],
  );
}

export async function listHeldMediaIds(database, postId) {
  const rows = await database.queryRows(
    "SELECT media_id FROM media_holders WHERE holder_type = 'post' AND holder_id = $1",
    [postId],
  );
  return rows.map((row) => row.mediaId);
}

/** Marks a due scheduled post as published. Returns nothing if that has already happened. */
export function markPostPublished(transaction, postId) {
  return transaction.queryRow(
    `UPDATE posts SET state = 'published'
     WHERE id = $1 AND state = 'scheduled' AND publish_at <= now()
     RETURNING id, channel_id, author_id, title, mentioned_user_ids`,
    [postId],
  );
}

/** Deletes a post with its comments, and returns the texts of those comments. */
export async function deletePostRow(transaction, postId) {
  const { commentTexts } = await transaction.queryRow(
    `DELETE FROM posts WHERE id = $1
     RETURNING ARRAY(SELECT text FROM comments WHERE post_id = $1) AS comment_texts`,
    [postId],
  );
  return commentTexts;
}

/** Truncated, because a publication time that was rounded up would lie in the future. */
export async function getDatabaseTime(database) {
  return (await database.queryRow("SELECT date_trunc('milliseconds', now()) AS now")).now;
}
