-- How many days have passed since the member's activity before this, up to 7. Null for a former member.
-- In a run of up to seven days, each learner has exactly one day whose gap reaches back beyond the run's start.
ALTER TABLE activity_days ADD gap smallint;

UPDATE activity_days d SET gap = spaced.gap
FROM (SELECT church_id, user_id, day, least(7, day - lag(day) OVER (PARTITION BY church_id, user_id ORDER BY day)) AS gap
      FROM activity_days JOIN memberships USING (church_id, user_id) WHERE left_at IS NULL) spaced
WHERE (d.church_id, d.user_id, d.day) = (spaced.church_id, spaced.user_id, spaced.day);

-- A church's activity_days, counted by day and gap. A count is its one settled row, plus the changes since.
CREATE TABLE activity_tallies (
  church_id uuid NOT NULL,
  day date NOT NULL,
  gap smallint NOT NULL,
  people integer NOT NULL,
  settled boolean NOT NULL DEFAULT false
) WITH (fillfactor = 80);
CREATE UNIQUE INDEX activity_tallies_settled ON activity_tallies (church_id, day, gap) WHERE settled;
CREATE INDEX activity_tallies_unsettled ON activity_tallies (church_id) WHERE NOT settled;

INSERT INTO activity_tallies (church_id, day, gap, people, settled)
SELECT church_id, day, gap, count(*), true FROM activity_days WHERE gap IS NOT NULL GROUP BY 1, 2, 3 ORDER BY 1, 2, 3;
