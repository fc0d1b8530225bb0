import type { Home } from '@pathlamp/domain/home';
import type { Database } from '../../platform/database';
import { listOf, objectOf, selectJson } from '../common/json';
import { courseColumns, courseColumnsOf } from '../courses/courses';
import { enrollmentColumns } from '../enrollments/enrollments';
import { noticeColumns } from '../notices/notices';
import { planColumn } from '../pace/pace';
import { isPublished, stepsOf } from '../pathways/pathways';
import { shutOut } from '../permissions/access';

const resumePoint = `
  SELECT to_json(next) FROM (
    SELECT l.id AS "lessonId", l.title, l.position, coalesce(p.position_sec, 0) AS "positionSec",
           l.duration_sec AS "durationSec"
    FROM current_lesson(e.id, e.course_id) l
    LEFT JOIN lesson_progress p ON p.enrollment_id = e.id AND p.lesson_id = l.id) next`;

const chosenChurch = 'm.user_id = $1 AND m.church_id = coalesce($2, m.church_id) AND m.left_at IS NULL';

// `own` is the person's enrollments. They are sorted before each is given its course, which makes a row long.
const continueLearning = `
  SELECT ${enrollmentColumns}, ${objectOf(courseColumns)} AS course, (${resumePoint}) AS resume,
         CASE WHEN c.id = ANY(me.assigned) THEN c.due_on END AS "dueOn", ${planColumn}
  FROM (SELECT * FROM own WHERE completed_at IS NULL ORDER BY last_activity_at DESC, id) e,
       LATERAL (SELECT * FROM courses c WHERE c.id = e.course_id AND NOT ${shutOut} OFFSET 0) c
  ORDER BY e.last_activity_at DESC, e.id`;

const unstarted = `
  SELECT ${courseColumnsOf('church.name')}, c.due_on AS "dueOn", ${planColumn}
  FROM (SELECT id, name FROM churches WHERE id = ANY(me.churches) OFFSET 0) church JOIN courses c ON c.church_id = church.id
  WHERE c.id <> ALL(ARRAY(SELECT course_id FROM own))
    AND (c.id = ANY(me.assigned) OR c.audience = 'optional' AND ${isPublished})
  ORDER BY c.due_on, c.published_at, c.id`;

const offered = `
  SELECT coalesce(json_agg(course) FILTER (WHERE id = ANY(me.assigned)), '[]') AS assigned,
         coalesce(json_agg(course) FILTER (WHERE id <> ALL(me.assigned)), '[]') AS optional
  FROM (${unstarted}) course`;

const stepIsDone = `
  s.id = ANY(ARRAY(SELECT course_id FROM enrollments WHERE user_id = $1 AND completed_at IS NOT NULL
                   UNION ALL SELECT milestone_id FROM milestones_reached WHERE user_id = $1))`;

const pathways = `
  SELECT p.id, p.title, p.due_on AS "dueOn", p.audience = 'optional' AS optional, shown.steps
  FROM pathways p, LATERAL ${stepsOf(`${stepIsDone} AS done`, isPublished)} shown (steps)
  WHERE p.church_id = ANY(me.churches) AND json_array_length(shown.steps) > 0
    AND (p.audience <> 'groups' OR p.group_ids && ARRAY(SELECT group_id FROM group_members WHERE user_id = $1))
  ORDER BY optional, p.created_at, p.id`;

/** The pathways of the person `$1` in `me.churches`. */
export const ownPathways = listOf(pathways);

const home = `
  WITH own AS MATERIALIZED (SELECT * FROM enrollments WHERE user_id = $1), me AS MATERIALIZED (
    SELECT total_points,
           ARRAY(SELECT church_id FROM memberships m WHERE ${chosenChurch}) AS churches,
           ARRAY(SELECT unnest(to_everyone || to_member)
                 FROM memberships m, assigned_courses(m.church_id, m.user_id, m.joined_at) WHERE ${chosenChurch}) AS assigned
    FROM users WHERE id = $1)
  SELECT ${listOf(continueLearning)} AS "continueLearning",
         offered.assigned, offered.optional,
         ${ownPathways} AS pathways,
         (SELECT ${objectOf(noticeColumns)} FROM notices n WHERE n.church_id = ANY(me.churches)
          ORDER BY n.posted_at DESC LIMIT 1) AS notice,
         (SELECT count(*) FROM certificates WHERE user_id = $1) AS "certificateCount",
         total_points AS points
  FROM me, LATERAL (${offered}) offered`;

/** Without a church, it holds what all the person's churches offer, and the latest of their notices. */
export function selectHome(db: Database, userId: string, churchId: string | undefined) {
  return selectJson<Home>(db, home, [userId, churchId]);
}
