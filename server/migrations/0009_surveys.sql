-- Up Migration

CREATE TABLE surveys (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  description text NOT NULL,
  language text NOT NULL,
  questions jsonb NOT NULL,
  audience_group_ids uuid[] NOT NULL,
  anonymous boolean NOT NULL,
  show_results boolean NOT NULL,
  is_draft boolean NOT NULL,
  -- Closing early moves this to the present, so it alone tells open from closed.
  closes_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX surveys_by_closing_time ON surveys (closes_at, id);
CREATE TRIGGER groups_leave_surveys AFTER DELETE ON groups
  FOR EACH ROW EXECUTE FUNCTION remove_group_from_audiences('surveys');

-- Who has answered. It has no time and shares no key with the two tables below.
CREATE TABLE survey_participants (
  survey_id uuid NOT NULL REFERENCES surveys ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  -- SHA-256 of the request's id, if it had one, to recognise a repeat. The id is stored nowhere.
  request_digest bytea UNIQUE,
  PRIMARY KEY (survey_id, user_id)
);

-- The anonymous answers that are not yet responses, as one array that each write reshuffles. A row
-- for each answer would have the xmin and the ctid order of its participant's row.
CREATE TABLE survey_answer_buffers (
  survey_id uuid PRIMARY KEY REFERENCES surveys ON DELETE CASCADE,
  answer_sets jsonb NOT NULL
);

CREATE TABLE survey_responses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  survey_id uuid NOT NULL REFERENCES surveys ON DELETE CASCADE,
  answers jsonb NOT NULL,
  -- Both are NULL when the survey is anonymous.
  user_id uuid REFERENCES users,
  answered_at timestamptz(3)
);
CREATE INDEX survey_responses_by_survey ON survey_responses (survey_id, answered_at, id);
CREATE INDEX survey_responses_by_user ON survey_responses (user_id) WHERE user_id IS NOT NULL;

-- now() would be the start of the transaction, which may have waited for a lock since.
CREATE FUNCTION survey_state(survey surveys) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN survey.is_draft THEN 'draft'
              WHEN survey.closes_at > statement_timestamp() THEN 'open'
              ELSE 'closed' END
$$;

CREATE FUNCTION visible_surveys(viewer_id uuid) RETURNS SETOF surveys LANGUAGE sql STABLE AS $$
  SELECT * FROM surveys
  WHERE author_id = viewer_id
     OR (NOT is_draft AND audience_group_ids && (SELECT user_group_ids(viewer_id)))
$$;
