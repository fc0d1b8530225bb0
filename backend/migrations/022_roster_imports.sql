CREATE TABLE roster_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  church_id uuid NOT NULL REFERENCES churches,
  -- Of what it set out to do, by which a retry is known.
  digest text NOT NULL,
  added integer NOT NULL,
  updated integer NOT NULL,
  new_group_ids uuid[] NOT NULL,
  imported_at timestamptz NOT NULL,
  undone_at timestamptz,
  -- Those of its people whom the undoing left, because they had done something since.
  kept integer
);
CREATE INDEX roster_imports_by_church ON roster_imports (church_id, imported_at);

-- What each import did, so that it can be undone.
ALTER TABLE group_members ADD added_by_import uuid;
ALTER TABLE people ADD added_by_import uuid, ADD changed_by_import uuid, ADD former_email text, ADD former_phone text;
