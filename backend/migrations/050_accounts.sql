-- When its holder last showed again that they are the account's owner.
ALTER TABLE sessions ADD COLUMN proven_at timestamptz;

CREATE TABLE identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple's, kept only to be revoked. It is useless without the operator's private key.
  refresh_token text,
  linked_at timestamptz NOT NULL,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_by_user ON identities (user_id);

CREATE TABLE spent_id_tokens (
  nonce text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- One live code for each purpose and address, which only a keyed digest names.
CREATE TABLE emailed_codes (
  slot bytea PRIMARY KEY,
  code_digest bytea NOT NULL,
  link_digest bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  tries_today integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- Taken before any other lock: shared by a person's keyed writes, and exclusive while their account is deleted.
CREATE FUNCTION lock_account(account uuid, exclusive boolean) RETURNS void LANGUAGE sql
RETURN CASE WHEN exclusive THEN pg_advisory_xact_lock(50, uuid_hash(account))
            ELSE pg_advisory_xact_lock_shared(50, uuid_hash(account)) END;
