-- Up Migration

-- The distinct words of `value` without letter case and accents. PostgreSQL's own parser is not
-- used, because it keeps "plan.pdf" and "early/late" as single tokens. The two truncations keep a
-- word and the vector within the size limits of tsvector.
CREATE FUNCTION search_words(value text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  -- unaccent keeps Arabic vowel marks and the tatweel.
  folded_text text := regexp_replace(public.fold_text(normalize(value, NFKD)),
                                     '[\u0640\u064B-\u065F\u0670]', '', 'g');
  spaced_text text := regexp_replace(left(folded_text, 250000) COLLATE "und-x-icu",
                                     '[^[:alnum:] ]+', ' ', 'g');
BEGIN
  RETURN array_to_tsvector(ARRAY(
    SELECT left(word, 60) FROM unnest(string_to_array(spaced_text, ' ')) word WHERE word <> ''));
END $$;

-- The words are kept beside their entities, so that those rows stay small for lists. Each table
-- has a GIN index for rare words and a B-tree by time for common ones. toast_tuple_target keeps
-- typical vectors uncompressed, because a scan by time reads each of them.
CREATE TABLE post_words (
  id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  sort_at timestamptz(3) NOT NULL,
  words tsvector NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX post_words_by_time ON post_words (sort_at, id);
CREATE INDEX post_words_by_word ON post_words USING gin (words) WITH (gin_pending_list_limit = 256);

CREATE FUNCTION index_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO post_words (id, sort_at, words)
  VALUES (NEW.id, NEW.publish_at, search_words(NEW.title || ' ' || NEW.body_text))
  ON CONFLICT (id) DO UPDATE SET sort_at = excluded.sort_at, words = excluded.words;
  RETURN NULL;
END $$;
CREATE TRIGGER posts_update_words AFTER INSERT OR UPDATE OF title, body_text, publish_at ON posts
  FOR EACH ROW WHEN (NEW.publish_at IS NOT NULL) EXECUTE FUNCTION index_post();

CREATE TABLE event_words (
  id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  sort_at timestamptz(3) NOT NULL,
  words tsvector NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX event_words_by_time ON event_words (sort_at, id);
CREATE INDEX event_words_by_word ON event_words USING gin (words)
  WITH (gin_pending_list_limit = 256);

CREATE FUNCTION index_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO event_words (id, sort_at, words)
  VALUES (NEW.id, NEW.starts_at,
          search_words(concat_ws(' ', NEW.title, NEW.location, NEW.description)))
  ON CONFLICT (id) DO UPDATE SET sort_at = excluded.sort_at, words = excluded.words;
  RETURN NULL;
END $$;
CREATE TRIGGER events_update_words
  AFTER INSERT OR UPDATE OF title, location, description, starts_at ON events
  FOR EACH ROW EXECUTE FUNCTION index_event();

-- The extracted text of a file in short parts, so that a snippet loads one part only.
CREATE TABLE file_passages (
  media_id uuid NOT NULL REFERENCES media_files ON DELETE CASCADE,
  passage_index integer NOT NULL,
  text text NOT NULL,
  words tsvector NOT NULL,
  PRIMARY KEY (media_id, passage_index)
);

CREATE TABLE document_words (
  id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
  sort_at timestamptz(3) NOT NULL,
  words tsvector NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX document_words_by_time ON document_words (sort_at, id);
CREATE INDEX document_words_by_word ON document_words USING gin (words)
  WITH (gin_pending_list_limit = 256);

-- The words of a file in order of first occurrence, as many as fit into the 1 MB of a tsvector.
CREATE FUNCTION file_words(file_id uuid) RETURNS tsvector LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN array_to_tsvector(ARRAY(
    SELECT word FROM (
      SELECT word, sum(octet_length(word)) OVER (ORDER BY min(passage_index), word) AS total_bytes
      FROM file_passages, unnest(tsvector_to_array(words)) word
      WHERE media_id = file_id GROUP BY word) distinct_words
    WHERE total_bytes <= 900000));
END $$;

CREATE FUNCTION store_document_words(document documents) RETURNS void LANGUAGE sql AS $$
  INSERT INTO document_words (id, sort_at, words)
  VALUES (document.id, document.updated_at,
          search_words(document.title) || file_words(document.media_id))
  ON CONFLICT (id) DO UPDATE SET sort_at = excluded.sort_at, words = excluded.words
$$;

CREATE FUNCTION index_document() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM store_document_words(NEW);
  RETURN NULL;
END $$;
CREATE TRIGGER documents_update_words AFTER INSERT OR UPDATE OF title, media_id, updated_at
  ON documents FOR EACH ROW EXECUTE FUNCTION index_document();

-- Search adds no index, trigger or foreign key to messages, so sending does no work for it. Each
-- chat is indexed up to a rev; a job and each search index the changes after it.
CREATE TABLE indexed_chats (
  chat_id uuid PRIMARY KEY REFERENCES chats ON DELETE CASCADE,
  indexed_rev bigint NOT NULL DEFAULT 0
);

CREATE TABLE message_words (
  id uuid PRIMARY KEY,
  chat_id uuid NOT NULL REFERENCES indexed_chats ON DELETE CASCADE,
  sort_at timestamptz(3) NOT NULL,
  words tsvector NOT NULL
);
CREATE INDEX message_words_by_time ON message_words (chat_id, sort_at, id);
CREATE INDEX message_words_by_word ON message_words USING gin (words);

-- Indexes the next `batch_size` changes of a chat.
CREATE FUNCTION index_chat_changes(target_chat_id uuid, batch_size integer) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  start_rev bigint;
  end_rev bigint;
BEGIN
  -- A commit lost in a crash also loses its indexed_rev, so the batch is simply repeated.
  SET LOCAL synchronous_commit = off;
  INSERT INTO indexed_chats (chat_id) SELECT id FROM chats WHERE id = target_chat_id
  ON CONFLICT DO NOTHING;
  SELECT indexed_rev INTO start_rev FROM indexed_chats WHERE chat_id = target_chat_id FOR UPDATE;
  SELECT least(rev, start_rev + batch_size) INTO end_rev FROM chats WHERE id = target_chat_id;

  INSERT INTO message_words (id, chat_id, sort_at, words)
  SELECT id, chat_id, sent_at, search_words(text) FROM messages
  WHERE chat_id = target_chat_id AND rev > start_rev AND rev <= end_rev
  ON CONFLICT (id) DO UPDATE SET words = excluded.words WHERE message_words.words <> excluded.words;

  UPDATE indexed_chats SET indexed_rev = end_rev WHERE chat_id = target_chat_id;
END $$;
