// These fragments expect the viewer's id in $1 and the post under the alias "post".

// A scalar subquery stays one index probe, whereas EXISTS may hash all of the viewer's rows.
export const hasViewerRow = (table) =>
  `((SELECT true FROM ${table} WHERE post_id = post.id AND user_id = $1) IS NOT NULL)`;

// Parsing and serializing these as Dates took an eighth of the server's time for a feed page.
const formatTimestampColumn = (column) =>
  `to_char(post.${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${column}`;

export const CAN_EDIT = "post.channel_id IN (SELECT id FROM editable_channels($1))";

export const BASE_COLUMNS = `
  post.id, post.channel_id, post.author_id, post.title, post.teaser, post.language,
  post_state(post.state, post.publish_at) AS state, post.version,
  ${formatTimestampColumn("publish_at")}, ${formatTimestampColumn("updated_at")},
  post.attachment_ids, post.mentioned_user_ids, post.like_count, post.comment_count,
  post.comments_enabled, post.must_read, post.pinned_until,
  coalesce(post.pinned_until > now(), false) AS is_pinned,
  (SELECT name FROM channels WHERE id = post.channel_id) AS channel_name,
  (SELECT person_json(users) FROM users WHERE id = post.author_id) AS author,
  (SELECT json_build_object('kind', split_part(mime_type, '/', 1), 'mediaId', id)
   FROM media_files WHERE post.preview_media_id IS NOT NULL AND id = post.preview_media_id)
    AS preview,
  ${hasViewerRow("post_likes")} AS is_liked`;

export const SUMMARY_COLUMNS = `${BASE_COLUMNS},
  post.must_read AND is_post_published(post.state, post.publish_at)
    AND post.channel_id IN (SELECT id FROM audience_channels($1))
    AND NOT ${hasViewerRow("post_acknowledgements")} AS needs_acknowledgement`;
