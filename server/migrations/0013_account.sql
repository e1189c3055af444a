-- Up Migration

-- The model that the phone app reports. A browser is described by its user agent.
ALTER TABLE sessions ADD COLUMN device_name text;

-- One row a user and purpose, so a new request replaces the previous code. The row outlives its
-- code, because it also counts the day's requests.
CREATE TABLE mail_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('emailConfirmation', 'passwordReset')),
  request_id uuid NOT NULL UNIQUE,
  -- The recipient; NULL once the code is used or revoked.
  email text,
  language text NOT NULL,
  -- NULL until the mail job generates the code.
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  request_count integer NOT NULL DEFAULT 1,
  request_count_resets_at timestamptz(3) NOT NULL DEFAULT now() + interval '1 day',
  PRIMARY KEY (user_id, purpose)
);

-- A code must not outlive the password or the address under which it was requested, whichever
-- route or command changes them.
CREATE FUNCTION revoke_mail_codes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE mail_codes SET email = NULL, code_hash = NULL WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER users_revoke_mail_codes AFTER UPDATE ON users FOR EACH ROW
  WHEN ((OLD.password_hash, OLD.email, OLD.email_confirmed_at, OLD.deactivated_at) IS DISTINCT FROM
        (NEW.password_hash, NEW.email, NEW.email_confirmed_at, NEW.deactivated_at))
  EXECUTE FUNCTION revoke_mail_codes();
