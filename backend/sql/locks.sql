-- Every transaction locks in this order: account, church, assignments, merging, meetings, course, learner, enrollments,
-- users by id, memberships by user, the course's counters. A group's row is locked under its church's lock, or else last.

-- A lock on one thing of a named kind, held until the transaction ends.
CREATE FUNCTION take_lock(kind text, subject text, exclusive boolean DEFAULT true) RETURNS void LANGUAGE sql AS $$
  SELECT CASE WHEN exclusive THEN pg_advisory_xact_lock(hashtext(kind), hashtext(subject))
              ELSE pg_advisory_xact_lock_shared(hashtext(kind), hashtext(subject)) END
$$;

-- For work that one transaction does on behalf of all. False if another is at it.
CREATE FUNCTION try_lock(kind text) RETURNS boolean LANGUAGE sql AS $$
  SELECT pg_try_advisory_xact_lock(hashtext(kind), 0)
$$;

-- Shared by a person's keyed writes, and exclusive while their account is deleted.
CREATE FUNCTION lock_account(account uuid, exclusive boolean) RETURNS void LANGUAGE sql AS $$
  SELECT take_lock('account', account::text, exclusive)
$$;

-- For changing whom a church's courses are for, and for deleting a group that they may name.
CREATE FUNCTION lock_assignments(church uuid) RETURNS void LANGUAGE sql AS $$
  SELECT take_lock('assignments', church::text)
$$;

-- Shared for learners' writes, exclusive for changes to the course or its lessons.
CREATE FUNCTION lock_course(course uuid, exclusive boolean) RETURNS void LANGUAGE sql AS $$
  SELECT take_lock('course', course::text, exclusive)
$$;

-- Keeps a person's enrolling from crossing with their joining or leaving a church.
CREATE FUNCTION lock_learner(learner uuid) RETURNS void LANGUAGE sql AS $$
  SELECT take_lock('learner', learner::text)
$$;

-- Takes every row that paying these people will change, so that none is locked out of turn later.
CREATE FUNCTION lock_earners(church uuid, earners uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id IN (SELECT unnest(earners)) ORDER BY id FOR NO KEY UPDATE;
  PERFORM FROM memberships WHERE church_id = church AND user_id IN (SELECT unnest(earners))
  ORDER BY user_id FOR NO KEY UPDATE;
END $$;
