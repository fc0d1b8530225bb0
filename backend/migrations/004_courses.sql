CREATE TYPE media_type AS ENUM ('none', 'image', 'video', 'audio', 'pdf');
CREATE TYPE course_topic AS ENUM ('foundations', 'baptism', 'leadership', 'theology', 'family', 'other');
CREATE TYPE course_visibility AS ENUM ('draft', 'church', 'public');
CREATE TYPE audience AS ENUM ('everyone', 'groups', 'optional');

CREATE TABLE media (
  key text PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  media_type media_type NOT NULL,
  bytes integer NOT NULL,
  duration_sec integer,
  created_at timestamptz NOT NULL,
  -- Until a file has been saved in a course, only a draft on its owner's device points to it.
  was_attached boolean NOT NULL DEFAULT false,
  -- Since when no course or lesson has used it, as far as the hourly sweep has seen.
  unused_since timestamptz
);
CREATE INDEX media_by_owner ON media (owner_id);
CREATE INDEX media_unused ON media (unused_since) WHERE unused_since IS NOT NULL;

CREATE TABLE courses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  church_id uuid REFERENCES churches,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL,
  description text NOT NULL,
  topic course_topic NOT NULL,
  cover_key text REFERENCES media,
  visibility course_visibility NOT NULL DEFAULT 'draft',
  allows_copies boolean NOT NULL DEFAULT false,
  -- The credit on a copy is a snapshot, so that it outlives the source.
  copied_from jsonb,
  -- No foreign key: the operator can trace copies after their source is deleted.
  copied_from_id uuid,
  -- Null until a leader chooses: the course then follows its pathways or, with none, is for everyone.
  audience audience,
  group_ids uuid[] NOT NULL DEFAULT '{}',
  due_on date,
  -- This and course_reach hold whom those choices reach, and since when. Null if not everyone.
  for_everyone_since timestamptz DEFAULT '-infinity',
  title_words tsvector NOT NULL GENERATED ALWAYS AS (words_of(title)) STORED,
  all_words tsvector NOT NULL GENERATED ALWAYS AS (words_of(title || ' ' || description)) STORED,
  lesson_count integer NOT NULL DEFAULT 0,
  length_sec integer NOT NULL DEFAULT 0,
  learner_count integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  -- When it last stopped being a draft.
  published_at timestamptz,
  archived_at timestamptz,
  CHECK (visibility = 'draft' OR (archived_at IS NULL AND published_at IS NOT NULL))
);
CREATE INDEX courses_by_church ON courses (church_id);
CREATE INDEX courses_by_author ON courses (author_id);
CREATE INDEX courses_by_cover ON courses (cover_key) WHERE cover_key IS NOT NULL;
CREATE INDEX courses_by_source ON courses (copied_from_id) WHERE copied_from_id IS NOT NULL;

CREATE TABLE lessons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  position integer NOT NULL,
  title text NOT NULL,
  media_key text REFERENCES media,
  media_type media_type NOT NULL DEFAULT 'none',
  media_bytes integer NOT NULL DEFAULT 0,
  duration_sec integer,
  text_length integer NOT NULL,
  -- Reading is reckoned at 900 characters a minute.
  length_sec integer NOT NULL GENERATED ALWAYS AS (coalesce(duration_sec, greatest(60, text_length / 15))) STORED,
  version integer NOT NULL DEFAULT 1,
  body_html text NOT NULL,
  UNIQUE (course_id, position) DEFERRABLE
);
CREATE INDEX lessons_by_media ON lessons (media_key) WHERE media_key IS NOT NULL;

-- Lets a queued write for a lesson that has gone succeed.
CREATE TABLE deleted_lessons (
  id uuid PRIMARY KEY,
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE
);
CREATE INDEX deleted_lessons_by_course ON deleted_lessons (course_id);
