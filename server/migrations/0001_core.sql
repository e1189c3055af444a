-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Removes letter case and accents. Names are schema-qualified because pg_restore rebuilds indexes
-- with an empty search_path; the ICU collation makes lower() independent of the database's locale.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT lower(public.unaccent('public.unaccent', value) COLLATE "und-x-icu") COLLATE "default"
$$;

-- The LIKE pattern that matches folded text containing `value` literally.
CREATE FUNCTION contains_pattern(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT '%' || regexp_replace(public.fold_text(value), '[\\%_]', '\\\&', 'g') || '%'
$$;

-- One LIKE pattern for each word of `search`; it matches where that word follows a space.
CREATE FUNCTION word_prefix_patterns(search text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT array_agg(public.contains_pattern(' ' || word))
  FROM regexp_split_to_table(search, '[\s-]+') word
$$;

-- Whether a folded name contains `search`, or has a word that starts with each word of it. The
-- first condition follows from either and lets a trigram index apply.
CREATE FUNCTION name_matches(folded_name text, search text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT folded_name LIKE public.contains_pattern((regexp_split_to_array(search, '[\s-]+'))[1])
    AND (folded_name LIKE public.contains_pattern(search)
         OR ' ' || replace(folded_name, '-', ' ') LIKE ALL (public.word_prefix_patterns(search)))
$$;

CREATE FUNCTION fold_username(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT lower(value COLLATE "und-x-icu") COLLATE "default"
$$;

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  default_language text NOT NULL,
  time_zone text NOT NULL
);
CREATE UNIQUE INDEX companies_single_row ON companies ((true));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  username text NOT NULL,
  username_key text NOT NULL GENERATED ALWAYS AS (fold_username(username)) STORED UNIQUE,
  search_username text NOT NULL GENERATED ALWAYS AS (fold_text(username)) STORED,
  display_name text NOT NULL,
  search_name text NOT NULL GENERATED ALWAYS AS (fold_text(display_name)) STORED,
  photo_id uuid,
  role text NOT NULL DEFAULT 'employee' CHECK (role IN ('employee', 'editor', 'admin')),
  preferred_language text,
  always_translate boolean NOT NULL DEFAULT false,
  email text,
  email_confirmed_at timestamptz(3),
  -- NULL until a password is issued; such a user cannot sign in.
  password_hash text,
  -- NOT NULL while the password is temporary.
  password_expires_at timestamptz(3),
  first_signed_in_at timestamptz(3),
  deactivated_at timestamptz(3),
  erased_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX users_by_name ON users (search_name, id);
CREATE INDEX users_name_trigrams ON users USING gin (search_name gin_trgm_ops);

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  search_name text NOT NULL GENERATED ALWAYS AS (fold_text(name)) STORED,
  is_everyone boolean NOT NULL DEFAULT false,
  -- The active members. Triggers maintain it, so that no list has to count a whole company.
  member_count integer NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX groups_name_key ON groups (fold_username(name));
CREATE UNIQUE INDEX groups_single_everyone ON groups (is_everyone) WHERE is_everyone;
INSERT INTO groups (name, is_everyone) VALUES ('Everyone', true);

CREATE TABLE group_members (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  PRIMARY KEY (user_id, group_id)
);
CREATE INDEX group_members_by_group ON group_members (group_id, user_id);

-- Everyone has ordinary membership rows, so no audience check needs a special case.
CREATE FUNCTION add_users_to_everyone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO group_members (user_id, group_id)
  SELECT new_users.id, groups.id FROM new_users, groups WHERE groups.is_everyone;
  RETURN NULL;
END $$;
CREATE TRIGGER users_join_everyone AFTER INSERT ON users
  REFERENCING NEW TABLE AS new_users EXECUTE FUNCTION add_users_to_everyone();

CREATE FUNCTION recount_members(group_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- A statement of its own, so that the count sees what the previous holder of the lock committed.
  PERFORM FROM groups WHERE id = ANY(group_ids) ORDER BY id FOR NO KEY UPDATE;
  UPDATE groups SET member_count = (
    SELECT count(*) FROM group_members
    WHERE group_id = groups.id
      AND user_id NOT IN (SELECT id FROM users WHERE deactivated_at IS NOT NULL))
  WHERE id = ANY(group_ids);
END $$;

CREATE FUNCTION recount_changed_groups() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_members(ARRAY(SELECT DISTINCT group_id FROM changed_members));
  RETURN NULL;
END $$;
CREATE TRIGGER group_members_count_inserts AFTER INSERT ON group_members
  REFERENCING NEW TABLE AS changed_members EXECUTE FUNCTION recount_changed_groups();
CREATE TRIGGER group_members_count_deletes AFTER DELETE ON group_members
  REFERENCING OLD TABLE AS changed_members EXECUTE FUNCTION recount_changed_groups();

CREATE FUNCTION recount_all_groups() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_members(ARRAY(SELECT id FROM groups));
  RETURN NULL;
END $$;
CREATE TRIGGER users_count_deactivations AFTER UPDATE OF deactivated_at ON users
  EXECUTE FUNCTION recount_all_groups();

-- The number of active users in any of `group_ids`.
CREATE FUNCTION count_audience(group_ids uuid[]) RETURNS integer LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN coalesce(
    (SELECT member_count FROM groups
     WHERE id = ANY(group_ids) AND (is_everyone OR cardinality(group_ids) = 1)),
    (SELECT count(DISTINCT user_id) FROM group_members
     WHERE group_id = ANY(group_ids)
       AND user_id NOT IN (SELECT id FROM users WHERE deactivated_at IS NOT NULL)));
END $$;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  keep_signed_in boolean NOT NULL,
  user_agent text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Keyed by username, not user, so that an unknown username locks like a known one.
CREATE TABLE login_failures (
  username_key text PRIMARY KEY,
  failure_count integer NOT NULL,
  locked_until timestamptz(3),
  last_failed_at timestamptz(3) NOT NULL DEFAULT now()
);

-- Ids that clients have used in create requests. Rows outlive the entity, so that a replayed
-- request cannot recreate a deleted one.
CREATE TABLE claimed_ids (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity_type text NOT NULL
);

-- Wrap calls in a subquery, `audience_group_ids && (SELECT user_group_ids(viewer_id))`, so that
-- PostgreSQL evaluates the function once per statement instead of once per row.
CREATE FUNCTION user_group_ids(member_id uuid) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(SELECT group_id FROM group_members WHERE user_id = member_id);
END $$;

-- What any colleague may know of a user; `personSchema` describes the same object.
CREATE FUNCTION person_json(person users) RETURNS json LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN person.id IS NOT NULL THEN json_build_object(
    'id', person.id, 'displayName', person.display_name, 'photoId', person.photo_id,
    'isErased', person.erased_at IS NOT NULL) END
$$;

CREATE FUNCTION visible_users(viewer_id uuid) RETURNS SETOF users LANGUAGE sql STABLE AS $$
  SELECT * FROM users
$$;

-- Dispatches to the `visible_*` function that each area's migration defines. It serves tables that
-- refer to entities of several types: media holders, notifications and reports.
CREATE FUNCTION can_see(viewer_id uuid, entity_type text, entity_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  CASE entity_type
    WHEN 'user' THEN PERFORM FROM visible_users(viewer_id) WHERE id = entity_id;
    WHEN 'channel' THEN PERFORM FROM visible_channels(viewer_id) WHERE id = entity_id;
    WHEN 'post' THEN PERFORM FROM visible_posts(viewer_id) WHERE id = entity_id;
    WHEN 'comment' THEN PERFORM FROM visible_comments(viewer_id) WHERE id = entity_id;
    WHEN 'chat' THEN PERFORM FROM visible_chats(viewer_id) WHERE id = entity_id;
    WHEN 'message' THEN PERFORM FROM visible_messages(viewer_id) WHERE id = entity_id;
    WHEN 'event' THEN PERFORM FROM visible_events(viewer_id) WHERE id = entity_id;
    WHEN 'booking' THEN PERFORM FROM visible_bookings(viewer_id) WHERE id = entity_id;
    WHEN 'folder' THEN PERFORM FROM visible_folders(viewer_id) WHERE id = entity_id;
    WHEN 'document' THEN PERFORM FROM visible_documents(viewer_id) WHERE id = entity_id;
    WHEN 'survey' THEN PERFORM FROM visible_surveys(viewer_id) WHERE id = entity_id;
    WHEN 'form' THEN PERFORM FROM visible_forms(viewer_id) WHERE id = entity_id;
    WHEN 'formEntry' THEN PERFORM FROM visible_form_entries(viewer_id) WHERE id = entity_id;
    WHEN 'card' THEN PERFORM FROM visible_cards(viewer_id) WHERE id = entity_id;
    WHEN 'report' THEN PERFORM FROM visible_reports(viewer_id) WHERE id = entity_id;
  END CASE;
  RETURN FOUND;
END $$;

-- A trigger function for groups. It removes a deleted group from `audience_group_ids` of the table
-- that its argument names.
CREATE FUNCTION remove_group_from_audiences() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('UPDATE %I SET audience_group_ids = array_remove(audience_group_ids, $1)
                  WHERE $1 = ANY(audience_group_ids)', TG_ARGV[0]) USING OLD.id;
  RETURN NULL;
END $$;
