ALTER TABLE users ADD time_zone text;

ALTER TABLE churches
  ADD time_zone text,
  ADD sends_mail boolean NOT NULL DEFAULT true,
  -- Since when it has had both a time zone and its mail on. Nobody is mailed about what happened earlier.
  ADD mail_since timestamptz;
