-- Null is "not asked". Until now Yes was the default, so it was nobody's answer.
ALTER TABLE users RENAME shows_name_globally TO showed_name;
ALTER TABLE users ADD shows_name_globally boolean;
UPDATE users SET shows_name_globally = false WHERE NOT showed_name;
ALTER TABLE users DROP showed_name;

-- The address to which the mail server has taken a confirmation code that is still live.
CREATE TABLE email_confirmations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Lets a device learn that its account was deleted. It names nobody.
CREATE TABLE deleted_account_sessions (
  token_digest bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Room in an account's quota for an upload that is under way. One that a killed server left runs out.
CREATE TABLE upload_reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  bytes integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE FUNCTION ids_in(reply json) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(SELECT part FROM string_to_table(reply::text, '"') part WHERE part LIKE '________-____-____-____-____________');

CREATE INDEX idempotency_keys_by_mention ON idempotency_keys USING gin (ids_in(reply)) WITH (fastupdate = off);
