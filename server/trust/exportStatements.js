const selectName = (column) => `(SELECT display_name FROM users WHERE users.id = ${column})`;

/** The title of an entity that is not the user's own is exported only while they can see it. */
const selectTitle = (visibleFunction, column) =>
  `(SELECT title FROM ${visibleFunction}($1) entity WHERE entity.id = ${column})`;

/**
 * The rows of each JSON file of a data export, by file name. $1 is the user. Columns are listed, so
 * that no hash, token or digest is exported.
 */
export const EXPORT_STATEMENTS = {
  "account/profile": `
    SELECT id, username, display_name, photo_id, role, preferred_language, always_translate, email,
           email_confirmed_at, first_signed_in_at, created_at,
           ARRAY(SELECT name FROM groups JOIN group_members ON group_id = groups.id
                 WHERE user_id = $1 ORDER BY name) AS groups,
           ARRAY(SELECT name FROM editable_channels($1) ORDER BY name) AS editor_of_channels,
           (SELECT settings FROM notice_settings WHERE user_id = $1) AS notification_settings
    FROM users WHERE id = $1`,
  "account/former-names": "SELECT display_name, username FROM former_identities WHERE user_id = $1",
  "account/sessions": `
    SELECT device_name, user_agent, keep_signed_in, created_at, last_used_at
    FROM sessions WHERE user_id = $1 ORDER BY created_at`,
  "account/failed-sign-ins": `
    SELECT failure_count, last_failed_at, locked_until
    FROM login_failures JOIN users USING (username_key) WHERE id = $1`,
  "account/mail-requests": "SELECT purpose, email, expires_at FROM mail_codes WHERE user_id = $1",
  "account/notifications": `
    SELECT kind, target_type, target_id, created_at, read_at,
           CASE WHEN can_see($1, source_type, source_id) THEN title END AS title
    FROM notifications WHERE user_id = $1 ORDER BY created_at`,
  // A dismissed report is omitted: in a direct chat, its existence would identify the reporter.
  "account/admin-actions": `
    SELECT action, ${selectName("actor_id")} AS admin, target_type, target_name, details, created_at
    FROM audit_entries
    WHERE actor_id = $1 OR (user_ids @> ARRAY[$1::uuid] AND action <> 'reportDismissed')
    ORDER BY seq`,
  "account/reports": `
    SELECT target_type, target_id, reason, state, created_at
    FROM reports WHERE reporter_id = $1 ORDER BY created_at`,

  "news/posts": `
    SELECT id, title, body_html, post_state(state, publish_at) AS state, publish_at,
           preview_media_id, attachment_ids, created_at, updated_at
    FROM posts WHERE author_id = $1 ORDER BY created_at`,
  "news/comments": `
    SELECT id, post_id, ${selectTitle("visible_posts", "post_id")}, text, created_at, edited_at
    FROM comments WHERE author_id = $1 ORDER BY created_at`,
  "news/likes": `
    SELECT post_id, ${selectTitle("visible_posts", "post_id")}, created_at
    FROM post_likes WHERE user_id = $1 ORDER BY created_at`,
  "news/acknowledgements": `
    SELECT post_id, ${selectTitle("visible_posts", "post_id")}, created_at
    FROM post_acknowledgements WHERE user_id = $1 ORDER BY created_at`,
  "news/opened-posts": `
    SELECT post_id, ${selectTitle("visible_posts", "post_id")} FROM post_opens WHERE user_id = $1`,

  "chats/memberships": `
    SELECT chat_id, kind, title, is_admin, is_muted, read_seq, joined_at,
           (SELECT display_name FROM chat_members partner JOIN users ON users.id = partner.user_id
            WHERE kind = 'direct' AND partner.chat_id = chats.id AND users.id <> $1) AS partner
    FROM chat_members JOIN chats ON chats.id = chat_id WHERE user_id = $1 ORDER BY joined_at`,
  "chats/messages": `
    SELECT id, chat_id, seq, text, attachment_ids, sent_at, edited_at, withdrawn_at
    FROM messages WHERE sender_id = $1 ORDER BY chat_id, seq`,
  "chats/reactions": "SELECT message_id, emoji FROM message_reactions WHERE user_id = $1",

  "planner/events": `
    SELECT id, title, description, location, all_day, starts_at, ends_at, created_at
    FROM events WHERE author_id = $1 ORDER BY starts_at`,
  "planner/event-answers": `
    SELECT event_id, ${selectTitle("visible_events", "event_id")}, answer, answered_at
    FROM event_answers WHERE user_id = $1 ORDER BY answered_at`,
  "planner/bookings": `
    SELECT bookings.id, name AS resource, title, description, starts_at, ends_at, state, created_at
    FROM bookings JOIN resources ON resources.id = resource_id WHERE user_id = $1 ORDER BY starts_at`,

  "documents/folders": "SELECT id, name, deleted_at FROM folders WHERE created_by = $1",
  "documents/documents": `
    SELECT id, folder_id, title, updated_at, deleted_at FROM documents WHERE created_by = $1`,
  "documents/versions": `
    SELECT document_id, ${selectTitle("visible_documents", "document_id")}, version, media_id,
           created_at
    FROM document_versions WHERE created_by = $1 ORDER BY created_at`,

  "surveys/created": `
    SELECT id, title, description, questions, anonymous, closes_at, created_at
    FROM surveys WHERE author_id = $1 ORDER BY created_at`,
  // An anonymous response has no user_id, so its survey is listed without answers or a time.
  "surveys/answered": `
    SELECT survey_id, title, anonymous, questions, answers, answered_at
    FROM survey_participants JOIN surveys ON surveys.id = survey_id
    LEFT JOIN survey_responses USING (survey_id, user_id) WHERE user_id = $1 ORDER BY survey_id`,

  "forms/created-or-owned": `
    SELECT id, title, description, fields, state, created_at
    FROM forms WHERE $1 IN (author_id, owner_id) ORDER BY created_at`,
  "forms/entries": `
    SELECT id, title, fields, answers, photo_ids, state, reply, handled_at, created_at
    FROM form_entries entry
    JOIN form_versions form ON (form.form_id, version) = (entry.form_id, form_version)
    WHERE user_id = $1 ORDER BY created_at`,
  "forms/replies": `
    SELECT id AS entry_id, reply, handled_at
    FROM form_entries WHERE handler_id = $1 ORDER BY handled_at`,

  cards: `
    SELECT id, ${selectName("sender_id")} AS sender, ${selectName("recipient_id")} AS recipient,
           design, message, visibility, created_at
    FROM cards WHERE sender_id = $1 OR recipient_id = $1 ORDER BY created_at`,
  files: `
    SELECT id, name, mime_type, size_bytes, created_at
    FROM media_files WHERE uploaded_by = $1 ORDER BY created_at`,
};
