-- Up Migration

CREATE TABLE media_files (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  storage_key text NOT NULL UNIQUE,
  uploaded_by uuid NOT NULL REFERENCES users,
  width integer,
  height integer,
  duration_seconds real,
  has_thumbnail boolean NOT NULL DEFAULT false,
  -- From the first attachment on, only the holders decide who reads the file.
  was_attached boolean NOT NULL DEFAULT false,
  -- When the file was uploaded or last lost a holder; starts the retention of an unheld file.
  released_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE media_holders (
  holder_type text NOT NULL,
  holder_id uuid NOT NULL,
  media_id uuid NOT NULL REFERENCES media_files,
  PRIMARY KEY (holder_id, holder_type, media_id)
);
CREATE INDEX media_holders_by_media ON media_holders (media_id);

ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES media_files;

CREATE FUNCTION visible_media_files(viewer_id uuid) RETURNS SETOF media_files
LANGUAGE sql STABLE AS $$
  SELECT * FROM media_files file
  WHERE (file.uploaded_by = viewer_id AND NOT file.was_attached)
     OR EXISTS (SELECT FROM media_holders holder
                WHERE holder.media_id = file.id
                  AND can_see(viewer_id, holder.holder_type, holder.holder_id))
$$;

CREATE FUNCTION media_json(file media_files) RETURNS json LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN file.id IS NOT NULL THEN json_build_object(
    'id', file.id, 'name', file.name, 'mimeType', file.mime_type, 'sizeBytes', file.size_bytes,
    'width', file.width, 'height', file.height, 'durationSeconds', file.duration_seconds,
    'hasThumbnail', file.has_thumbnail) END
$$;

-- The files of `media_ids`, in that order, as a JSON array.
CREATE FUNCTION media_list_json(media_ids uuid[]) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF cardinality(media_ids) = 0 THEN RETURN '[]'; END IF;
  RETURN (SELECT coalesce(json_agg(media_json(file) ORDER BY listed.position), '[]')
          FROM unnest(media_ids) WITH ORDINALITY listed (id, position)
          JOIN media_files file USING (id));
END $$;
