-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  -- The entity that caused the notification, such as a comment of the target post. The
  -- notification is visible only while this entity is.
  source_type text NOT NULL,
  source_id uuid NOT NULL,
  -- Distinguishes repeatable notifications of one kind and source, such as reminders.
  occurrence text NOT NULL,
  actor_id uuid REFERENCES users,
  title text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  read_at timestamptz(3),
  UNIQUE (source_id, source_type, kind, occurrence, user_id)
);
CREATE INDEX notifications_inbox ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;

CREATE FUNCTION visible_notifications(viewer_id uuid) RETURNS SETOF notifications
LANGUAGE sql STABLE AS $$
  SELECT * FROM notifications
  WHERE user_id = viewer_id AND can_see(viewer_id, source_type, source_id)
$$;

CREATE TABLE notice_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  settings jsonb NOT NULL
);
