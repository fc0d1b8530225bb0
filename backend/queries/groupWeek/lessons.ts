import type { GroupLesson, LessonInCourse } from '@pathlamp/domain/groupWeek';
import type { GroupCourse, LessonPlace } from '@pathlamp/domain/groupWeek/course';
import type { Database } from '../../platform/database';

interface GroupKey {
  churchId: string;
  /** Without one, the church's meetings that are of no group stand in for a group's. */
  groupId: string | undefined;
}

// A new start begins the course afresh, so the meetings before it no longer count.
const furthestMeetings = `
  SELECT DISTINCT ON (m.course_id) m.course_id,
         json_build_object('position', coalesce(l.position, 0), 'on', m.held_on, 'at', iso(m.marked_at)) AS met
  FROM meetings_followed($1, $2) m
  LEFT JOIN LATERAL (SELECT position FROM lessons WHERE id = m.lesson_id OFFSET 0) l ON true
  LEFT JOIN group_starts s ON s.course_id = m.course_id AND s.group_id = $2
  WHERE m.held_on <= $3 AND (m.held_on >= s.starts_on OR m.marked_at > s.chosen_at) IS NOT FALSE
  ORDER BY m.course_id, l.position DESC NULLS LAST, m.held_on`;

const pathwayPlaces = `
  SELECT DISTINCT ON (s.course_id) s.course_id, p.id, p.created_at, s.position
  FROM pathways p JOIN pathway_steps s ON s.pathway_id = p.id
  WHERE p.church_id = $1 AND (p.audience <> 'groups' OR $2 = ANY(p.group_ids))
  ORDER BY s.course_id, p.audience <> 'groups', p.created_at, p.id`;

const plan = `
  CASE WHEN coalesce(s.pace, c.pace) IS NOT NULL AND coalesce(s.starts_on, c.starts_on) IS NOT NULL THEN json_build_object(
    'every', coalesce(s.pace, c.pace), 'startsOn', coalesce(s.starts_on, c.starts_on), 'gaps', coalesce(s.plan_gaps, c.plan_gaps),
    'chosen', CASE WHEN s.chosen_at IS NOT NULL THEN json_build_object('on', church_day($1, s.chosen_at), 'at', iso(s.chosen_at)) END)
  END`;

/** The courses that a group has taken up or could, with its meetings until `metBy`. */
export function selectGroupCourses(db: Database, { churchId, groupId }: GroupKey, metBy: string) {
  return db.rows<GroupCourse>(
    `WITH furthest AS MATERIALIZED (${furthestMeetings}), path AS MATERIALIZED (${pathwayPlaces})
     SELECT c.id AS "courseId", c.title, c.lesson_count AS "lessonCount", path.id AS "pathwayId",
            r.since IS NOT NULL AS "forGroup", furthest.met, ${plan} AS plan
     FROM courses c LEFT JOIN furthest ON furthest.course_id = c.id LEFT JOIN path ON path.course_id = c.id
     LEFT JOIN group_starts s ON s.course_id = c.id AND s.group_id = $2
     LEFT JOIN course_reach r ON r.course_id = c.id AND r.group_id = $2
     WHERE c.church_id = $1 AND c.visibility <> 'draft'
       AND num_nonnulls(furthest.met, path.id, s.starts_on, r.since, c.for_everyone_since) > 0
     ORDER BY path.created_at, path.id, path.position, c.published_at, c.id`,
    [churchId, groupId, metBy],
  );
}

/** For the lesson `l` in the course `c`. */
export const lessonInCourseColumns = `
  l.id, l.title, l.position, l.pass_mark IS NOT NULL AS "isTest",
  c.id AS "courseId", c.title AS "courseTitle", c.lesson_count AS "lessonCount"`;

const lessonsInCourses = 'lessons l JOIN courses c ON c.id = l.course_id';

export async function selectLessonAt(db: Database, place: LessonPlace | undefined) {
  const sql = `SELECT ${lessonInCourseColumns} FROM ${lessonsInCourses} WHERE c.id = $1 AND l.position = $2`;
  return (place && (await db.maybe<LessonInCourse>(sql, [place.courseId, place.position]))) ?? null;
}

/** A lesson of one of the church's published courses. */
export function selectGroupLesson(db: Database, group: GroupKey, which: LessonPlace | { lessonId: string }) {
  const [condition, ...values] =
    'lessonId' in which
      ? ['l.id = $3', which.lessonId]
      : ['c.id = $3 AND l.position = $4', which.courseId, which.position];
  return db.maybe<GroupLesson>(
    `SELECT ${lessonInCourseColumns}, l.leader_notes AS "leaderNotes", l.question_count AS "questionCount",
            (SELECT id FROM lessons WHERE course_id = c.id AND position = l.position - 1) AS "previousId",
            (SELECT id FROM lessons WHERE course_id = c.id AND position = l.position + 1) AS "nextId",
            to_json(ARRAY(SELECT gm.user_id FROM group_members gm WHERE gm.group_id = $2 AND (
              SELECT completed_at IS NOT NULL FROM lesson_progress WHERE lesson_id = l.id AND enrollment_id = (
                SELECT id FROM enrollments WHERE user_id = gm.user_id AND course_id = c.id)) ORDER BY 1)) AS "doneIds"
     FROM ${lessonsInCourses} WHERE c.church_id = $1 AND c.visibility <> 'draft' AND ${condition}`,
    [group.churchId, group.groupId, ...values],
  );
}
