import type { Reader } from '@pathlamp/domain/reminders/reader';
import type { Database } from '../../platform/database';
import { listOf } from '../common/json';
import { planColumn } from '../pace/pace';
import { ledGroups, shutOut } from '../permissions/access';
import { type Chosen, withDefaults } from './settings';

/** The churches of the person `$1` that have their mail on. */
const mailingChurches = `
  SELECT m.church_id, m.role, ch.name, ch.time_zone, ch.mail_since, ARRAY(${ledGroups}) AS led,
         today.to_everyone || today.to_member AS assigned, earlier.to_everyone || earlier.to_member AS assigned_earlier
  FROM memberships m JOIN churches ch ON ch.id = m.church_id,
       assigned_courses(m.church_id, m.user_id, m.joined_at) today,
       assigned_courses(m.church_id, m.user_id, m.joined_at,
                        as_of => ch.mail_since - interval '1 microsecond', once_begun => false) earlier
  WHERE m.user_id = $1 AND m.left_at IS NULL AND ch.mail_since IS NOT NULL`;

/** What their pathways say of the course `c`. Its turn comes when the courses before it are finished. */
const onPathways = `
  SELECT min(p.due_on) AS due_on, bool_or(NOT EXISTS (
    SELECT FROM pathway_steps earlier JOIN courses other ON other.id = earlier.course_id
    WHERE earlier.pathway_id = p.id AND earlier.position < s.position AND other.visibility <> 'draft'
      AND other.id <> ALL(ARRAY(SELECT course_id FROM enrollments WHERE user_id = $1 AND completed_at IS NOT NULL)))) AS in_turn
  FROM pathway_steps s JOIN pathways p ON p.id = s.pathway_id
  WHERE s.course_id = c.id
    AND (p.audience = 'everyone' OR p.group_ids && ARRAY(SELECT group_id FROM group_members WHERE user_id = $1))`;

// A church's switch covers its members, present and past. What a stranger takes from the marketplace is their own.
const mailSince = `
  CASE WHEN c.visibility = 'draft' THEN NULL
       WHEN c.church_id = ANY(ARRAY(SELECT church_id FROM memberships WHERE user_id = $1)) THEN mine.mail_since
       ELSE e.started_at END`;

const courses = `
  SELECT c.id, c.title, mine.name AS "churchName", mine.time_zone AS "churchZone", iso(${mailSince}) AS "mailSince",
         iso(e.last_activity_at) AS "lastActivityAt", c.lesson_count - coalesce(e.completed_lessons, 0) AS "lessonsLeft",
         (c.id = ANY(mine.assigned) AND c.id <> ALL(mine.assigned_earlier)) IS TRUE AS "assignedSinceMail",
         CASE WHEN c.id = ANY(mine.assigned) THEN coalesce(c.due_on, path.due_on) END AS "dueOn", paced.plan
  FROM courses c
  LEFT JOIN enrollments e ON e.user_id = $1 AND e.course_id = c.id
  LEFT JOIN mine ON mine.church_id = c.church_id,
  LATERAL (${onPathways}) path, LATERAL (SELECT ${planColumn} OFFSET 0) paced
  WHERE c.id = ANY(ARRAY(SELECT course_id FROM enrollments WHERE user_id = $1 UNION ALL SELECT unnest(assigned) FROM mine))
    AND e.completed_at IS NULL AND c.lesson_count > 0 AND NOT ${shutOut}
    AND (path.in_turn IS NOT FALSE OR num_nonnulls(e.id, c.audience, c.due_on, paced.plan) > 0)
  ORDER BY e.last_activity_at DESC NULLS LAST, c.published_at, c.id`;

const leads = `
  SELECT church_id AS "churchId", name AS "churchName", iso(mail_since) AS "mailSince",
         CASE WHEN role = 'disciple' THEN led END AS "groupIds"
  FROM mine WHERE role <> 'disciple' OR led <> '{}'`;

const stamps = `
  SELECT kind, subject_id AS "subjectId", occasion, iso(stamped_at) AS "stampedAt" FROM mail_stamps WHERE user_id = $1`;

const lists = Object.entries({ courses, leads, stamps }).map(([name, rows]) => `${listOf(rows)} AS ${name}`);

const reader = `
  WITH mine AS MATERIALIZED (${mailingChurches})
  SELECT u.id, u.email, u.locale, person_zone(u.id) AS zone, s.choices, s.reminder_set_at AS "reminderSetAt", ${lists.join()}
  FROM users u LEFT JOIN mail_settings s ON s.user_id = u.id
  WHERE u.id = $1 AND u.email IS NOT NULL AND u.email_verified_at IS NOT NULL`;

/** Gives nothing for someone who has no verified address. */
export async function selectReader(db: Database, userId: string): Promise<Reader | undefined> {
  const row = await db.maybe<Omit<Reader, 'settings'> & Chosen>(reader, [userId]);
  return row && { ...row, settings: withDefaults(row) };
}

export interface LessonToOpen {
  id: string;
  courseId: string;
  title: string;
  position: number;
  total: number;
}

/** For each course, the lesson at a position or, without one, the person's first incomplete lesson. */
export function selectLessonsToOpen(
  db: Database,
  userId: string,
  wanted: { courseId: string; position?: number }[],
) {
  return db.rows<LessonToOpen>(
    `SELECT l.id, c.id AS "courseId", l.title, l.position, c.lesson_count AS total
     FROM unnest($2::uuid[], $3::integer[]) wanted (id, position) JOIN courses c USING (id)
     LEFT JOIN enrollments e ON e.user_id = $1 AND e.course_id = c.id,
     LATERAL (SELECT * FROM lessons WHERE course_id = c.id
              AND position = coalesce(wanted.position, (SELECT position FROM current_lesson(e.id, c.id))) OFFSET 0) l`,
    [userId, wanted.map(({ courseId }) => courseId), wanted.map(({ position }) => position)],
  );
}
