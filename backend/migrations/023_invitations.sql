-- The link by which a person with no account takes over their record.
CREATE TABLE invitations (
  user_id uuid PRIMARY KEY REFERENCES people ON DELETE CASCADE,
  -- The link's code is a keyed digest of this, so the database alone opens nothing.
  seed uuid NOT NULL,
  code_digest bytea NOT NULL UNIQUE,
  -- It works only while the church still has this code.
  church_code text NOT NULL,
  expires_at timestamptz NOT NULL,
  address_digest bytea,
  mail_language text,
  mail_due_at timestamptz,
  mail_failures integer NOT NULL DEFAULT 0,
  mailed_at timestamptz
);
CREATE INDEX invitations_to_mail ON invitations (mail_due_at) WHERE mail_due_at IS NOT NULL;
CREATE INDEX invitations_by_address ON invitations (address_digest) WHERE mail_due_at IS NOT NULL;

-- Named only by a keyed digest, so that it can outlive every record that held the address.
CREATE TABLE invited_addresses (
  digest bytea PRIMARY KEY,
  mails integer NOT NULL,
  refused boolean NOT NULL DEFAULT false
);

-- How many invitations an account has asked to mail on one UTC day.
ALTER TABLE users ADD invited_on date, ADD invited_count integer NOT NULL DEFAULT 0;
