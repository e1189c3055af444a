-- Up Migration

CREATE TABLE channels (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  search_name text NOT NULL GENERATED ALWAYS AS (fold_text(name)) STORED,
  audience_group_ids uuid[] NOT NULL,
  editor_ids uuid[] NOT NULL
);
CREATE INDEX channels_by_name ON channels (search_name, id);
CREATE TRIGGER groups_leave_channels AFTER DELETE ON groups
  FOR EACH ROW EXECUTE FUNCTION remove_group_from_audiences('channels');

CREATE TABLE posts (
  id uuid PRIMARY KEY,
  channel_id uuid NOT NULL REFERENCES channels,
  author_id uuid NOT NULL REFERENCES users,
  -- "scheduled" stays stored until the publication job has run; readers use post_state().
  state text NOT NULL CHECK (state IN ('draft', 'scheduled', 'published', 'archived')),
  publish_at timestamptz(3),
  title text NOT NULL,
  teaser text NOT NULL,
  body_html text NOT NULL,
  body_text text NOT NULL,
  language text NOT NULL,
  preview_media_id uuid REFERENCES media_files,
  attachment_ids uuid[] NOT NULL DEFAULT '{}',
  mentioned_user_ids uuid[] NOT NULL DEFAULT '{}',
  pinned_until timestamptz(3),
  must_read boolean NOT NULL DEFAULT false,
  comments_enabled boolean NOT NULL DEFAULT true,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 1,
  -- Every version after edit_session_base_version was written by edit_session_id.
  edit_session_id uuid,
  edit_session_base_version integer NOT NULL DEFAULT 0,
  reminded_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (state IN ('draft', 'archived') OR publish_at IS NOT NULL)
);
CREATE INDEX posts_feed ON posts (channel_id, publish_at DESC, id DESC)
  WHERE state IN ('scheduled', 'published');
CREATE INDEX posts_must_read ON posts (channel_id, publish_at, id)
  WHERE must_read AND state IN ('scheduled', 'published');
CREATE INDEX posts_pinned ON posts (channel_id, pinned_until) WHERE pinned_until IS NOT NULL;
CREATE INDEX posts_by_state ON posts (channel_id, state, updated_at DESC, id DESC);
CREATE INDEX posts_by_author ON posts (author_id);
CREATE INDEX posts_by_preview ON posts (preview_media_id) WHERE preview_media_id IS NOT NULL;

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  language text NOT NULL,
  mentioned_user_ids uuid[] NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  edited_at timestamptz(3)
);
CREATE INDEX comments_by_post ON comments (post_id, created_at DESC, id DESC);
CREATE INDEX comments_by_author ON comments (author_id);

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX post_likes_by_post ON post_likes (post_id, created_at DESC, user_id DESC);

CREATE TABLE post_acknowledgements (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX post_acknowledgements_by_post ON post_acknowledgements (post_id, user_id);

-- Counts each reader once. It has no timestamp, and no route returns another user's rows.
CREATE TABLE post_opens (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);

-- A trigger function that maintains the counter column of posts that its argument names.
CREATE FUNCTION update_post_counter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('UPDATE posts SET %1$I = %1$I + $1 WHERE id = $2', TG_ARGV[0])
    USING CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END, coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
CREATE TRIGGER post_likes_update_count AFTER INSERT OR DELETE ON post_likes
  FOR EACH ROW EXECUTE FUNCTION update_post_counter('like_count');
CREATE TRIGGER comments_update_count AFTER INSERT OR DELETE ON comments
  FOR EACH ROW EXECUTE FUNCTION update_post_counter('comment_count');

CREATE FUNCTION is_post_published(state text, publish_at timestamptz) RETURNS boolean
LANGUAGE sql STABLE AS $$
  SELECT state IN ('scheduled', 'published') AND publish_at <= now()
$$;

CREATE FUNCTION post_state(state text, publish_at timestamptz) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN is_post_published(state, publish_at) THEN 'published' ELSE state END
$$;

-- A user who is demoted to employee stays in editor_ids and loses the rights.
CREATE FUNCTION editable_channels(viewer_id uuid) RETURNS SETOF channels LANGUAGE sql STABLE AS $$
  SELECT * FROM channels
  WHERE viewer_id = ANY(editor_ids) AND (SELECT role <> 'employee' FROM users WHERE id = viewer_id)
$$;

CREATE FUNCTION audience_channels(viewer_id uuid) RETURNS SETOF channels LANGUAGE sql STABLE AS $$
  SELECT * FROM channels WHERE audience_group_ids && (SELECT user_group_ids(viewer_id))
$$;

CREATE FUNCTION visible_channels(viewer_id uuid) RETURNS SETOF channels LANGUAGE sql STABLE AS $$
  SELECT * FROM channels
  WHERE id IN (SELECT id FROM audience_channels(viewer_id))
     OR id IN (SELECT id FROM editable_channels(viewer_id))
$$;

CREATE FUNCTION visible_posts(viewer_id uuid) RETURNS SETOF posts LANGUAGE sql STABLE AS $$
  SELECT * FROM posts
  WHERE (is_post_published(state, publish_at)
         AND channel_id IN (SELECT id FROM audience_channels(viewer_id)))
     OR author_id = viewer_id
     OR channel_id IN (SELECT id FROM editable_channels(viewer_id))
$$;

CREATE FUNCTION visible_comments(viewer_id uuid) RETURNS SETOF comments LANGUAGE sql STABLE AS $$
  SELECT * FROM comments
  WHERE EXISTS (SELECT FROM visible_posts(viewer_id) post WHERE post.id = comments.post_id)
$$;
