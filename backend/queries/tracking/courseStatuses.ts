// Each of these is about the church `$1`, with the idle cutoff `$2`.

/** Whether the membership `m` has one of the three statuses. */
export const HAS_STATUS = '(m.last_activity_at IS NOT NULL OR m.has_account)';

/** The same for a row `m` of a list, with no need to work the status out. All who have a place in a course have one. */
export const hasStatusIn = ({ courseId }: { courseId?: string }) => (courseId ? 'true' : HAS_STATUS);

export const isForEveryone = (course: string, asOf = `'infinity'`) =>
  `(SELECT ${course}::uuid = ANY(published_courses($1, ${asOf}, for_everyone => true)))`;

/** Whether the membership `m` is meant to take a course, and hasn't enrolled. */
export const isYetToStart = (course: string) => `${HAS_STATUS}
  AND (${isForEveryone(course)} OR m.user_id IN (SELECT people_chosen_for($1, ${course})))
  AND NOT EXISTS (SELECT FROM enrollments WHERE user_id = m.user_id AND course_id = ${course} AND church_id = $1)`;

/** A course's learners, as far as their enrollments tell of them. */
export const learnersOf = (course: string) => `(
  SELECT user_id, last_activity_at, active_on, course_status(completed_at, last_activity_at <= $2) AS status,
         id AS enrollment_id, completed_at, completed_digest
  FROM enrollments WHERE course_id = ${course} AND church_id = $1)`;

/** Whether someone is waiting for a follow-up goes by their status in the church, so `flag` takes in the whole reason. */
const IN_CHURCH = `role, folded_name, joined_at, followed_up_at, check_again_on, quiet_since, has_account, completed_course_ids,
  indexed_follow_up, first_reason(flag, lapsed, m.status) AS flag, false AS lapsed`;

const lookedUp = (rows: string, by: string) =>
  `LATERAL (SELECT * FROM ${rows} own WHERE own.user_id = ${by}.user_id OFFSET 0)`;

/**
 * Those rows of `member_statuses` that are among a course's `learners`, with their status and last activity in it.
 * The side that is read `first` keeps its order, and each of its people is looked up in the other.
 */
export function learnerStatuses(statuses: string, learners: string, first?: 'members' | 'learners') {
  const joined = {
    members: `${statuses} m, ${lookedUp(learners, 'm')} e`,
    learners: `${learners} e, ${lookedUp(statuses, 'e')} m`,
    either: `${statuses} m JOIN ${learners} e USING (user_id)`,
  };
  return `(SELECT e.*, ${IN_CHURCH} FROM ${joined[first ?? 'either']})`;
}

/** The same for those who have finished it. A statement that asks for none of an enrollment's columns reads none. */
export const finisherStatuses = (statuses: string, course: string) => `(
  SELECT m.user_id, e.last_activity_at, 'done'::member_status AS status, e.id AS enrollment_id, completed_at,
         completed_digest, ${IN_CHURCH}
  FROM ${statuses} m LEFT JOIN enrollments e ON e.user_id = m.user_id AND e.course_id = ${course}
  WHERE ${course} = ANY(completed_course_ids))`;

/** The same for those who are yet to start it. */
export const unstartedStatuses = (statuses: string, course: string) => `(
  SELECT user_id, NULL::timestamptz AS last_activity_at, ${IN_CHURCH},
         course_status(NULL, ${course} = ANY(assigned.to_everyone) OR assigned.may_have_more AND EXISTS (
           SELECT FROM courses_for_member($1, m.user_id, $2, once_begun => true) id WHERE id = ${course})) AS status
  FROM ${statuses} m, assigned_courses($1, m.user_id, m.joined_at, as_of => $2) assigned WHERE ${isYetToStart(course)})`;
