-- Up Migration

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  location text NOT NULL DEFAULT '',
  language text,
  -- An all-day event stores its dates as midnight UTC, so that they hold in every time zone.
  all_day boolean NOT NULL DEFAULT false,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  period tstzrange NOT NULL GENERATED ALWAYS AS (tstzrange(starts_at, ends_at)) STORED,
  audience_group_ids uuid[] NOT NULL,
  -- Counts changes. Calendar programs use it to replace an earlier import of the .ics file.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX events_by_period ON events USING gist (period);
CREATE INDEX events_by_start ON events (starts_at, id);
CREATE INDEX events_by_author ON events (author_id);
CREATE TRIGGER groups_leave_event_audiences AFTER DELETE ON groups
  FOR EACH ROW EXECUTE FUNCTION remove_group_from_audiences('events');

CREATE TABLE event_answers (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  answer text NOT NULL CHECK (answer IN ('going', 'maybe', 'notGoing')),
  answered_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX event_answers_by_event ON event_answers (event_id, answer, answered_at, user_id);

-- The answers of people who are still active and can still see the event.
CREATE VIEW current_event_answers AS
  SELECT event_answers.* FROM event_answers
  JOIN events ON events.id = event_id
  JOIN users ON users.id = user_id AND deactivated_at IS NULL
  WHERE user_id = author_id
     OR EXISTS (SELECT FROM group_members member
                WHERE member.user_id = users.id AND group_id = ANY(audience_group_ids));

CREATE TABLE resources (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  search_name text NOT NULL GENERATED ALWAYS AS (fold_text(name)) STORED,
  capacity integer CHECK (capacity > 0),
  -- A removed resource keeps its row, so that its past bookings keep their name.
  removed_at timestamptz(3)
);
CREATE INDEX resources_by_name ON resources (search_name, id) WHERE removed_at IS NULL;

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  resource_id uuid NOT NULL REFERENCES resources,
  user_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  period tstzrange NOT NULL GENERATED ALWAYS AS (tstzrange(starts_at, ends_at)) STORED,
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'cancelled')),
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT bookings_do_not_overlap
    EXCLUDE USING gist (period WITH &&, resource_id WITH =) WHERE (state = 'active')
);
CREATE INDEX bookings_by_start ON bookings (starts_at, id) WHERE state = 'active';
CREATE INDEX bookings_by_resource ON bookings (resource_id, ends_at) WHERE state = 'active';
CREATE INDEX bookings_by_user ON bookings (user_id);

CREATE FUNCTION visible_events(viewer_id uuid) RETURNS SETOF events LANGUAGE sql STABLE AS $$
  SELECT * FROM events
  WHERE author_id = viewer_id OR audience_group_ids && (SELECT user_group_ids(viewer_id))
$$;

CREATE FUNCTION visible_bookings(viewer_id uuid) RETURNS SETOF bookings LANGUAGE sql STABLE AS $$
  SELECT * FROM bookings
$$;
