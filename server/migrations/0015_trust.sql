-- Up Migration

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  target_type text NOT NULL CHECK (target_type IN ('comment', 'message', 'card')),
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  written_at timestamptz(3) NOT NULL,
  -- A snapshot of the target, which its author can still edit or delete. Resolving clears it.
  text text NOT NULL,
  language text,
  attachment_ids uuid[] NOT NULL,
  mentioned_user_ids uuid[] NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'removed', 'dismissed')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX reports_open ON reports (created_at, id) WHERE state = 'open';
CREATE INDEX reports_open_by_target ON reports (target_id) WHERE state = 'open';

-- An admin sees a report of their own content only when no other admin could resolve it.
CREATE FUNCTION visible_reports(viewer_id uuid) RETURNS SETOF reports LANGUAGE sql STABLE AS $$
  SELECT * FROM reports
  WHERE state = 'open' AND (SELECT role = 'admin' FROM users WHERE id = viewer_id)
    AND (author_id <> viewer_id OR NOT EXISTS (
      SELECT FROM users WHERE role = 'admin' AND deactivated_at IS NULL AND id <> viewer_id))
$$;

-- A mention holds the name that the user had when it was written, so erasure needs each of them.
CREATE TABLE former_identities (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL,
  username text NOT NULL
);
CREATE INDEX former_identities_by_user ON former_identities (user_id);

CREATE FUNCTION record_former_identity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO former_identities (user_id, display_name, username)
  SELECT OLD.id, OLD.display_name, OLD.username
  EXCEPT SELECT user_id, display_name, username FROM former_identities WHERE user_id = OLD.id;
  RETURN NULL;
END $$;
CREATE TRIGGER users_record_former_identity AFTER UPDATE ON users FOR EACH ROW
  WHEN (NEW.erased_at IS NULL
        AND (OLD.display_name, OLD.username) <> (NEW.display_name, NEW.username))
  EXECUTE FUNCTION record_former_identity();
