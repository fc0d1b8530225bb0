/** The status of an unfinished course, in which nothing has happened since a moment. */
export const openStatus = (since: string, cutoff: string) =>
  `CASE WHEN ${since} <= ${cutoff} THEN 'idle' ELSE 'on-track' END`;

/** The status of one course, from the enrollment `e`, whose row is missing if they never started. */
export function courseStatus(assignedAt: string, cutoff: string) {
  return `CASE WHEN e.completed_at IS NOT NULL THEN 'done'
               ELSE ${openStatus(`coalesce(e.last_activity_at, ${assignedAt})`, cutoff)} END`;
}

/** The ids of the lessons that the enrollment `e` has completed. */
export const lessonsDone =
  'ARRAY(SELECT lesson_id FROM lesson_progress WHERE enrollment_id = e.id AND completed_at IS NOT NULL)';

export const firstLessonLeft = (course: string, done: string) =>
  `(SELECT l.id FROM lessons l WHERE l.course_id = ${course} AND l.id <> ALL(${done}) ORDER BY l.position LIMIT 1)`;

/** The id of the first lesson that the enrollment `e` has not completed. */
export const currentLesson = firstLessonLeft('e.course_id', lessonsDone);
