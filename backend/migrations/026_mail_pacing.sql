-- How many paced mails all servers sent in each minute.
CREATE TABLE mail_tallies (
  minute timestamptz PRIMARY KEY,
  mails integer NOT NULL,
  -- An hour after the last of them.
  expires_at timestamptz NOT NULL
);
