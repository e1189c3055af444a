-- Up Migration

-- Compares digit sequences by value, so that "Week 9" sorts before "Week 10".
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

CREATE TABLE folders (
  id uuid PRIMARY KEY,
  parent_id uuid REFERENCES folders,
  -- The ids from the top-level folder down to this one, inclusive.
  path_ids uuid[] NOT NULL,
  name text NOT NULL,
  -- Truncated, like the sort key of documents, because it travels in the page cursor.
  sort_name text COLLATE natural_order NOT NULL GENERATED ALWAYS AS (left(name, 200)) STORED,
  audience_group_ids uuid[] NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  -- A deleted folder keeps its row, because its audience still applies to its files in the bin.
  -- All rows that one request deletes have the same timestamp, which is how a restore finds them.
  deleted_at timestamptz(3)
);
CREATE INDEX folders_by_parent ON folders (parent_id);
CREATE INDEX folders_by_name ON folders (sort_name, id);
CREATE TRIGGER groups_leave_folders AFTER DELETE ON groups
  FOR EACH ROW EXECUTE FUNCTION remove_group_from_audiences('folders');

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  folder_id uuid NOT NULL REFERENCES folders,
  -- The file of the newest version.
  media_id uuid NOT NULL REFERENCES media_files,
  version integer NOT NULL DEFAULT 1,
  kind text NOT NULL,
  title text NOT NULL,
  search_title text NOT NULL GENERATED ALWAYS AS (fold_text(title)) STORED,
  -- Truncated, because a B-tree entry is limited to 2,704 bytes.
  sort_title text COLLATE natural_order NOT NULL GENERATED ALWAYS AS (left(title, 200)) STORED,
  created_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE INDEX documents_by_folder_title ON documents (folder_id, sort_title, id);
CREATE INDEX documents_by_folder_update ON documents (folder_id, updated_at, id);
CREATE INDEX documents_by_update ON documents (updated_at, id) WHERE deleted_at IS NULL;
CREATE INDEX documents_by_deletion ON documents (deleted_at, id) WHERE deleted_at IS NOT NULL;
CREATE INDEX documents_title_trigrams ON documents USING gin (search_title gin_trgm_ops);

CREATE TABLE document_versions (
  id uuid PRIMARY KEY,
  document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
  version integer NOT NULL,
  media_id uuid NOT NULL REFERENCES media_files,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (document_id, version)
);

-- These serve the foreign key checks when a media file is deleted.
CREATE INDEX documents_by_media ON documents (media_id);
CREATE INDEX document_versions_by_media ON document_versions (media_id);

-- The folders whose files the viewer may read: each folder on the path either has the viewer in its
-- audience or was created by them. A subfolder's audience can therefore only narrow its parent's.
CREATE FUNCTION readable_folders(viewer_id uuid) RETURNS SETOF folders LANGUAGE sql STABLE AS $$
  SELECT * FROM folders folder
  WHERE NOT EXISTS (
    SELECT FROM unnest(folder.path_ids) ancestor_id
    WHERE NOT (SELECT created_by = viewer_id
                      OR audience_group_ids && (SELECT user_group_ids(viewer_id))
               FROM folders WHERE id = ancestor_id))
$$;

-- For editors and admins, this function and the next include the bin. They join
-- readable_folders, because an EXISTS is planned as a hash of every folder even for one page.
CREATE FUNCTION visible_folders(viewer_id uuid) RETURNS SETOF folders LANGUAGE sql STABLE AS $$
  SELECT folder.* FROM folders folder LEFT JOIN readable_folders(viewer_id) readable USING (id)
  WHERE (folder.created_by = viewer_id OR readable.id IS NOT NULL)
    AND (folder.deleted_at IS NULL OR (SELECT role <> 'employee' FROM users WHERE id = viewer_id))
$$;

CREATE FUNCTION visible_documents(viewer_id uuid) RETURNS SETOF documents LANGUAGE sql STABLE AS $$
  SELECT document.* FROM documents document
  LEFT JOIN readable_folders(viewer_id) readable ON readable.id = document.folder_id
  WHERE (document.created_by = viewer_id OR readable.id IS NOT NULL)
    AND (document.deleted_at IS NULL OR (SELECT role <> 'employee' FROM users WHERE id = viewer_id))
$$;

-- One LIKE pattern for each word of `search`; it matches anywhere in folded text.
CREATE FUNCTION contains_patterns(search text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT array_agg(public.contains_pattern(word) ORDER BY length(word) DESC)
  FROM regexp_split_to_table(search, '\s+') word
$$;

-- Whether `folded_text` contains each word of `search`. The first condition follows from the second
-- and lets a trigram index apply to the longest word.
CREATE FUNCTION contains_words(folded_text text, search text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT folded_text LIKE (public.contains_patterns(search))[1]
    AND folded_text LIKE ALL (public.contains_patterns(search))
$$;
