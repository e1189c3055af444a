-- Up Migration

CREATE TABLE cards (
  id uuid PRIMARY KEY,
  sender_id uuid NOT NULL REFERENCES users,
  recipient_id uuid NOT NULL REFERENCES users,
  design smallint NOT NULL CHECK (design BETWEEN 1 AND 6),
  message text NOT NULL,
  language text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('private', 'public')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX cards_wall ON cards (created_at DESC, id DESC) WHERE visibility = 'public';
CREATE INDEX cards_received ON cards (recipient_id, created_at DESC, id DESC);
CREATE INDEX cards_sent ON cards (sender_id, created_at DESC, id DESC);

CREATE FUNCTION visible_cards(viewer_id uuid) RETURNS SETOF cards LANGUAGE sql STABLE AS $$
  SELECT * FROM cards
  WHERE visibility = 'public' OR sender_id = viewer_id OR recipient_id = viewer_id
$$;
