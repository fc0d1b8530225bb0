CREATE TABLE bibles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  language text NOT NULL,
  notice text,
  -- As OSIS names them.
  books text[] NOT NULL,
  -- Its own names for them, where Pathlamp has none in its language.
  book_names jsonb NOT NULL,
  verse_count integer NOT NULL,
  added_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX bibles_by_name ON bibles (lower(name));

CREATE TABLE bible_verses (
  bible_id uuid NOT NULL REFERENCES bibles ON DELETE CASCADE,
  book text COLLATE "C" NOT NULL,
  -- A place is chapter * 1000 + verse. The two differ where verses are joined.
  first_place integer NOT NULL,
  last_place integer NOT NULL,
  length integer NOT NULL,
  -- The largest unit that begins with this verse, for ending a plan's days.
  opens text,
  -- As the API gives it.
  content json NOT NULL,
  PRIMARY KEY (bible_id, book, last_place, first_place)
);

-- What was found in a lesson when it was last read. A row that is missing or outdated is made again.
CREATE TABLE lesson_references (
  lesson_id uuid PRIMARY KEY REFERENCES lessons ON DELETE CASCADE,
  version integer NOT NULL,
  language text NOT NULL,
  found json NOT NULL
);

ALTER TABLE users ADD bible_id uuid REFERENCES bibles ON DELETE SET NULL;

ALTER TABLE courses
  ADD language text NOT NULL DEFAULT 'en',
  ADD is_reading_plan boolean NOT NULL DEFAULT false;
