-- Up Migration

-- People appear by id alone, so that erasing a user leaves no name here.
CREATE TABLE audit_entries (
  seq bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  actor_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  target_type text,
  target_id uuid,
  -- The target's name at that time, since the target may be deleted later.
  target_name text CHECK (target_name IS NULL OR target_type <> 'user'),
  user_ids uuid[] NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX audit_entries_by_user ON audit_entries USING gin (user_ids);

CREATE INDEX users_username_trigrams ON users USING gin (search_username gin_trgm_ops);
CREATE INDEX users_active_admins ON users (id) WHERE role = 'admin' AND deactivated_at IS NULL;
CREATE INDEX users_deactivated ON users (id) WHERE deactivated_at IS NOT NULL;
