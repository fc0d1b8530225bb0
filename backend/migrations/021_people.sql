-- A person with no account is a user who has no way to sign in, with one membership and a row in `people`.
ALTER TABLE memberships ADD has_account boolean NOT NULL DEFAULT true, ADD CHECK (has_account OR role = 'disciple');

DROP INDEX memberships_by_rank;
CREATE INDEX memberships_by_rank ON memberships (church_id, points DESC, joined_at, user_id)
WHERE left_at IS NULL AND has_account;

CREATE TABLE people (
  user_id uuid PRIMARY KEY,
  church_id uuid NOT NULL,
  email text,
  phone text,
  -- The account that holds this address has said that it isn't this person.
  disowned boolean NOT NULL DEFAULT false,
  FOREIGN KEY (church_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX people_by_email ON people (email) WHERE email IS NOT NULL;

-- Whom a record became, so that a list that was open during the merge still reaches them.
CREATE TABLE merged_people (
  former_id uuid PRIMARY KEY,
  church_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- Digests of the record's name and contact, by which an import knows the row that made it.
  fingerprints text[] NOT NULL,
  merged_at timestamptz NOT NULL,
  FOREIGN KEY (church_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX merged_people_by_member ON merged_people (church_id, user_id);

-- What was printed for a record whose member held the same course's certificate already.
CREATE TABLE merged_certificates (
  serial text PRIMARY KEY,
  certificate_id uuid NOT NULL REFERENCES certificates ON DELETE CASCADE,
  course_title text NOT NULL,
  holder_name text NOT NULL,
  church_name text,
  issued_on date NOT NULL
);
CREATE INDEX merged_certificates_by_certificate ON merged_certificates (certificate_id);
