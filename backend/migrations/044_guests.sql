-- Added at a meeting or by a group's leader, and not corrected by the church's leaders since.
ALTER TABLE people ADD is_guest boolean NOT NULL DEFAULT false;

-- A meeting's guest was made and marked at one moment.
UPDATE people p SET is_guest = true FROM memberships m
WHERE m.church_id = p.church_id AND m.user_id = p.user_id AND p.added_by_import IS NULL
  AND EXISTS (SELECT FROM attendance a WHERE a.user_id = p.user_id AND a.marked_at = m.joined_at);

CREATE INDEX people_guests ON people (church_id) WHERE is_guest;
