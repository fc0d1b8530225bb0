-- Whether the person has mail that is worthless if late: a reminder of their own, or a leader's summary.
ALTER TABLE mail_looks ADD timely boolean NOT NULL DEFAULT false;

DROP INDEX mail_looks_by_time;
CREATE INDEX mail_looks_by_turn ON mail_looks (timely, look_at) WHERE look_at IS NOT NULL;
