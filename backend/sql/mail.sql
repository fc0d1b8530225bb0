-- Counts one more mail, unless the last hour has had its `most`. A tally far ahead means that the clock was set back.
CREATE FUNCTION take_mail_slot(moment timestamptz, most integer) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  PERFORM take_lock('mail slots', '');
  IF (SELECT sum(mails) FROM mail_tallies WHERE expires_at > moment AND minute < moment + interval '5 minutes') >= most THEN
    RETURN false;
  END IF;
  INSERT INTO mail_tallies AS t (minute, mails, expires_at) VALUES (date_trunc('minute', moment), 1, moment + interval '1 hour')
  ON CONFLICT (minute) DO UPDATE SET mails = t.mails + 1, expires_at = greatest(t.expires_at, excluded.expires_at);
  RETURN true;
END $$;
