CREATE TABLE pathways (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  church_id uuid NOT NULL REFERENCES churches,
  title text NOT NULL,
  audience audience NOT NULL DEFAULT 'everyone',
  group_ids uuid[] NOT NULL DEFAULT '{}',
  due_on date,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL
);
CREATE INDEX pathways_by_church ON pathways (church_id);

-- A real-life step belongs to the church, so that its ticks outlive any pathway.
CREATE TABLE milestones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  church_id uuid NOT NULL REFERENCES churches,
  title text NOT NULL,
  lower_title text NOT NULL,
  UNIQUE (church_id, lower_title)
);

CREATE TABLE milestones_reached (
  milestone_id uuid NOT NULL REFERENCES milestones,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  marked_by uuid REFERENCES users ON DELETE SET NULL,
  marked_at timestamptz NOT NULL,
  PRIMARY KEY (milestone_id, user_id)
);
CREATE INDEX milestones_reached_by_user ON milestones_reached (user_id);
CREATE INDEX milestones_reached_by_marker ON milestones_reached (marked_by);

CREATE TABLE pathway_steps (
  pathway_id uuid NOT NULL REFERENCES pathways ON DELETE CASCADE,
  position integer NOT NULL,
  course_id uuid REFERENCES courses ON DELETE CASCADE,
  milestone_id uuid REFERENCES milestones,
  id uuid NOT NULL GENERATED ALWAYS AS (coalesce(course_id, milestone_id)) STORED,
  PRIMARY KEY (pathway_id, position),
  CHECK (num_nonnulls(course_id, milestone_id) = 1)
);
CREATE INDEX pathway_steps_by_course ON pathway_steps (course_id);
