ALTER TABLE lessons
  ADD questions jsonb NOT NULL DEFAULT '[]',
  ADD question_count integer NOT NULL DEFAULT 0,
  -- The lesson's version when its multiple-choice questions last changed.
  ADD choices_version integer NOT NULL DEFAULT 1,
  ADD pass_mark integer CHECK (pass_mark BETWEEN 1 AND 100),
  ADD must_play boolean NOT NULL DEFAULT false,
  ADD leader_notes text NOT NULL DEFAULT '';

-- Where a learner stands among a lesson's questions. Both maps are {question: {revision, optionIds}}.
CREATE TABLE worksheets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  step text,
  ticks jsonb NOT NULL DEFAULT '{}',
  occurred_at timestamptz NOT NULL DEFAULT '-infinity',
  -- What they chose before any feedback.
  first_choices jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (user_id, lesson_id)
) WITH (fillfactor = 85);
CREATE INDEX worksheets_by_lesson ON worksheets (lesson_id);

-- An attempt outlives its lesson, so it has no foreign key to it.
CREATE TABLE attempts (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  lesson_id uuid NOT NULL,
  lesson_title text NOT NULL,
  right_count integer NOT NULL,
  total integer NOT NULL,
  pass_mark integer NOT NULL,
  passed boolean NOT NULL,
  -- The wording and the choices, with the key only if it passed.
  questions json NOT NULL,
  on_paper boolean NOT NULL,
  entered_by uuid REFERENCES users ON DELETE SET NULL,
  made_at timestamptz NOT NULL
);
CREATE INDEX attempts_by_learner ON attempts (user_id, lesson_id);
CREATE INDEX attempts_by_lesson ON attempts (course_id, lesson_id);
CREATE INDEX attempts_by_leader ON attempts (entered_by) WHERE entered_by IS NOT NULL;

-- What a person wrote outlives its question, lesson and course, so it repeats their wording and has no key to them.
CREATE TABLE answers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL,
  lesson_id uuid NOT NULL,
  -- The lesson's own id, for the note on the lesson.
  question_id uuid NOT NULL,
  course_title text NOT NULL,
  lesson_title text NOT NULL,
  lesson_position integer NOT NULL,
  position integer NOT NULL,
  prompt text NOT NULL,
  text text NOT NULL,
  version integer NOT NULL,
  -- The sitting that wrote last, the number of that write in it, and the part of the text that it hadn't seen.
  edit_id uuid,
  edit_number integer,
  unseen_text text NOT NULL,
  -- Both are null while it is private.
  shared_with uuid REFERENCES churches,
  shared_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (user_id, lesson_id, question_id)
) WITH (fillfactor = 80);
CREATE INDEX answers_shared ON answers (lesson_id, question_id) WHERE shared_with IS NOT NULL;

-- Those who led one of the writer's groups when an answer was shared.
CREATE TABLE answer_readers (
  answer_id uuid NOT NULL REFERENCES answers ON DELETE CASCADE,
  leader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (answer_id, leader_id)
);
CREATE INDEX answer_readers_by_leader ON answer_readers (leader_id);

-- "Ask my leader". A question waits until closed_at, with or without a reply.
CREATE TABLE asks (
  id uuid PRIMARY KEY,
  church_id uuid NOT NULL REFERENCES churches,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL,
  lesson_id uuid NOT NULL,
  course_title text NOT NULL,
  lesson_title text,
  text text NOT NULL,
  group_left_out boolean NOT NULL,
  asked_at timestamptz NOT NULL,
  reply text,
  closed_by uuid REFERENCES users ON DELETE SET NULL,
  closed_at timestamptz,
  -- Orders questions that share a moment.
  sequence bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX asks_by_learner ON asks (user_id, lesson_id);
CREATE INDEX asks_waiting ON asks (church_id) WHERE closed_at IS NULL;
CREATE INDEX asks_by_leader ON asks (closed_by);

-- The group leaders whom a question was put to.
CREATE TABLE ask_readers (
  ask_id uuid NOT NULL REFERENCES asks ON DELETE CASCADE,
  leader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (ask_id, leader_id)
);
CREATE INDEX ask_readers_by_leader ON ask_readers (leader_id);

CREATE INDEX memberships_of_leaders ON memberships (church_id) WHERE role <> 'disciple';
