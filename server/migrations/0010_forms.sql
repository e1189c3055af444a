-- Up Migration

CREATE TABLE forms (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  owner_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  description text NOT NULL,
  language text NOT NULL,
  fields jsonb NOT NULL,
  version integer NOT NULL DEFAULT 1,
  audience_group_ids uuid[] NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'closed')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX forms_by_title ON forms (fold_text(title), id);
CREATE INDEX forms_by_owner ON forms (owner_id);
CREATE TRIGGER groups_leave_forms AFTER DELETE ON groups
  FOR EACH ROW EXECUTE FUNCTION remove_group_from_audiences('forms');

-- An immutable copy of each version's wording. An entry refers to the one that its sender saw.
CREATE TABLE form_versions (
  form_id uuid NOT NULL REFERENCES forms ON DELETE CASCADE,
  version integer NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  fields jsonb NOT NULL,
  PRIMARY KEY (form_id, version)
);

CREATE TABLE form_entries (
  id uuid PRIMARY KEY,
  form_id uuid NOT NULL,
  form_version integer NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  answers jsonb NOT NULL,
  -- The language of the free-text answers.
  language text,
  photo_ids uuid[] NOT NULL,
  state text NOT NULL DEFAULT 'submitted' CHECK (state IN ('submitted', 'handled')),
  reply text NOT NULL DEFAULT '',
  reply_language text,
  handler_id uuid REFERENCES users,
  handled_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (form_id, form_version) REFERENCES form_versions
);
CREATE INDEX form_entries_by_form ON form_entries (form_id, created_at, id);
CREATE INDEX form_entries_by_state ON form_entries (form_id, state, created_at, id);
CREATE INDEX form_entries_by_user ON form_entries (user_id, created_at, id);

-- An admin sees a form whose owner is deactivated in order to hand it over, but not its entries.
CREATE FUNCTION visible_forms(viewer_id uuid) RETURNS SETOF forms LANGUAGE sql STABLE AS $$
  SELECT * FROM forms
  WHERE viewer_id IN (owner_id, author_id)
     OR audience_group_ids && (SELECT user_group_ids(viewer_id))
     OR ((SELECT role = 'admin' FROM users WHERE id = viewer_id)
         AND (SELECT deactivated_at IS NOT NULL FROM users WHERE id = owner_id))
$$;

CREATE FUNCTION visible_form_entries(viewer_id uuid) RETURNS SETOF form_entries
LANGUAGE sql STABLE AS $$
  SELECT * FROM form_entries
  WHERE user_id = viewer_id OR form_id IN (SELECT id FROM forms WHERE owner_id = viewer_id)
$$;
