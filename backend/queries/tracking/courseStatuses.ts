// Each of these is about the church `$1`, with the idle cutoff `$2`.
// PostgreSQL plans for the average church and course, which on a server of many is tiny. Left to join a large church's
// members to a course's learners, it would read the whole course again for each of them. So these leave it no choice.

/** Whether the membership `m` has one of the three statuses. */
export const HAS_STATUS = '(m.last_activity_at IS NOT NULL OR m.has_account)';

/** The same for a row `m` of a list, with no need to work the status out. All who have a place in a course have one. */
export const hasStatusIn = ({ courseId }: { courseId?: string }) => (courseId ? 'true' : HAS_STATUS);

export const isForEveryone = (course: string, asOf = `'infinity'`) =>
  `(SELECT ${course}::uuid = ANY(published_courses($1, ${asOf}, for_everyone => true)))`;

const IN_COURSE = `last_activity_at, active_on, course_status(completed_at, last_activity_at <= $2) AS status,
  id AS enrollment_id, completed_at, completed_digest`;

const allIn = (course: string) => `enrollments WHERE course_id = ${course} AND church_id = $1`;

/** The enrollment of the membership `m`. IS TRUE keeps the church's indexes out of it. */
export const ownIn = (course: string) =>
  `enrollments WHERE user_id = m.user_id AND course_id = ${course} AND (church_id = $1) IS TRUE OFFSET 0`;

/** Whether the membership `m` is meant to take a course, and hasn't enrolled. */
export const isYetToStart = (course: string, oneByOne: boolean) => `${HAS_STATUS}
  AND (${isForEveryone(course)} OR m.user_id IN (SELECT people_chosen_for($1, ${course})))
  AND ${oneByOne ? `NOT EXISTS (SELECT FROM ${ownIn(course)})` : `m.user_id NOT IN (SELECT user_id FROM ${allIn(course)})`}`;

/** A course's learners, as far as their enrollments tell of them. */
export const learnersOf = (course: string) => `(SELECT user_id, ${IN_COURSE} FROM ${allIn(course)})`;

/** Whether someone is waiting for a follow-up goes by their status in the church, so `flag` takes in the whole reason. */
const IN_CHURCH = `role, folded_name, joined_at, followed_up_at, check_again_on, quiet_since, has_account, completed_course_ids,
  indexed_follow_up, first_reason(flag, lapsed, m.status) AS flag, false AS lapsed`;

/** Those rows of `member_statuses` that are a course's learners, in their order, with their status and last activity in it. */
export const membersLearning = (statuses: string, course: string) =>
  `(SELECT m.user_id, e.*, ${IN_CHURCH} FROM ${statuses} m, LATERAL (SELECT ${IN_COURSE} FROM ${ownIn(course)}) e)`;

/** The same, found from the `learners` and in their order. */
export const learnerStatuses = (statuses: string, learners: string) => `(
  SELECT e.*, ${IN_CHURCH} FROM ${learners} e, LATERAL (SELECT * FROM ${statuses} WHERE user_id = e.user_id OFFSET 0) m)`;

/** The same for those who have finished it. Only their last activity needs a look at an enrollment. */
export const finisherStatuses = (statuses: string, course: string) => `(
  SELECT user_id, (SELECT last_activity_at FROM ${ownIn(course)}) AS last_activity_at, 'done'::member_status AS status, ${IN_CHURCH}
  FROM ${statuses} m WHERE ${course} = ANY(completed_course_ids))`;

/** The same for those who are yet to start it. */
export const unstartedStatuses = (statuses: string, course: string, oneByOne: boolean) => `(
  SELECT user_id, NULL::timestamptz AS last_activity_at, ${IN_CHURCH},
         course_status(NULL, ${course} = ANY(assigned.to_everyone) OR assigned.may_have_more AND EXISTS (
           SELECT FROM courses_for_member($1, m.user_id, $2, once_begun => true) id WHERE id = ${course})) AS status
  FROM ${statuses} m, assigned_courses($1, m.user_id, m.joined_at, as_of => $2) assigned WHERE ${isYetToStart(course, oneByOne)})`;
