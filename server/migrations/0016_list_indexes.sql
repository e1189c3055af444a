-- Up Migration

-- The order in which the answers to a text question are listed. text_id hashes the random id of the
-- response with the question's id, so neither id nor position links two answers of one person.
CREATE TABLE survey_text_order (
  survey_id uuid NOT NULL REFERENCES surveys ON DELETE CASCADE,
  question_id text NOT NULL,
  text_id text COLLATE "C" NOT NULL,
  response_id uuid NOT NULL,
  PRIMARY KEY (survey_id, question_id, text_id)
);

CREATE FUNCTION text_order_rows(response survey_responses) RETURNS SETOF survey_text_order
LANGUAGE sql STABLE AS $$
  SELECT surveys.id, question.id, md5(response.id::text || question.id), response.id
  FROM surveys, jsonb_to_recordset(questions) AS question (id text, kind text)
  WHERE surveys.id = response.survey_id AND question.kind = 'text' AND response.answers ? question.id
$$;

CREATE FUNCTION index_survey_response() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO survey_text_order SELECT * FROM text_order_rows(NEW);
  RETURN NULL;
END $$;

CREATE TRIGGER survey_responses_order_texts AFTER INSERT ON survey_responses
  FOR EACH ROW EXECUTE FUNCTION index_survey_response();

INSERT INTO survey_text_order
SELECT order_row.* FROM survey_responses, text_order_rows(survey_responses) order_row;

-- Lets the admin console count users without reading their rows.
CREATE INDEX users_by_role ON users (role) WHERE erased_at IS NULL;
