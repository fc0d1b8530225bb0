-- A logo is small and belongs to its church, so it is kept here and not among one account's uploads.
CREATE TABLE church_logos (
  church_id uuid PRIMARY KEY REFERENCES churches,
  -- A digest of the church and the picture.
  key text NOT NULL UNIQUE,
  aspect double precision NOT NULL,
  png bytea NOT NULL
);
