CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  email_verified_at timestamptz,
  password_hash text,
  display_name text,
  shows_name_globally boolean NOT NULL DEFAULT true,
  -- Set by the operator.
  hidden_from_board boolean NOT NULL DEFAULT false,
  total_points integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_digest bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  -- When its holder last showed again that they are the account's owner.
  proven_at timestamptz,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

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

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_digest bytea NOT NULL,
  reply json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- The columns are those that rate-limiter-flexible expects, in its order.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
