-- Up Migration

CREATE TABLE translations (
  -- Covers the text, its format, its source language and the mentioned names in it.
  source_hash text COLLATE "C" NOT NULL,
  target_language text NOT NULL,
  -- Covers the text alone, so that deleting a text finds all of its translations.
  text_hash text COLLATE "C" NOT NULL,
  text text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (source_hash, target_language)
);
CREATE INDEX translations_by_text ON translations (text_hash);
CREATE INDEX translations_by_expiry ON translations (expires_at);
