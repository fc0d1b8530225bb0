import type { Course } from '@pathlamp/domain/courses';
import type { Database } from '../../platform/database';

/** For a list whose courses share a church, so that its name is found once. */
export const courseColumnsOf = (churchName: string) => `
  c.id, c.church_id AS "churchId", ${churchName} AS "churchName",
  c.author_id AS "authorId", c.title, c.description, c.topic, c.cover_key AS "coverKey", c.visibility,
  c.allows_copies AS "allowsCopies", c.copied_from AS "copiedFrom", c.archived_at IS NOT NULL AS archived,
  c.lesson_count AS "lessonCount", c.length_sec AS "lengthSec", c.learner_count AS "learnerCount", c.version,
  c.language, c.is_reading_plan AS "isReadingPlan",
  c.pace, iso(c.published_at) AS "publishedAt", iso(c.updated_at) AS "updatedAt"`;

export const courseColumns = courseColumnsOf('(SELECT name FROM churches WHERE id = c.church_id)');

type NewCourse = Pick<Course, 'churchId' | 'authorId' | 'title' | 'description' | 'topic' | 'coverKey'> & {
  language?: string;
};

export function insertCourse(db: Database, course: NewCourse, now: Date) {
  return db.one<Course>(
    `INSERT INTO courses AS c (church_id, author_id, title, description, topic, cover_key, language,
                               created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8) RETURNING ${courseColumns}`,
    [
      course.churchId,
      course.authorId,
      course.title,
      course.description,
      course.topic,
      course.coverKey,
      course.language ?? 'en',
      now,
    ],
  );
}

/** Takes the course's lock and reads the course as it stands under it. */
export async function lockCourse(db: Database, courseId: string, mode: 'shared' | 'exclusive') {
  await db.run('SELECT lock_course($1, $2)', [courseId, mode === 'exclusive']);
  return db.maybe<Course>(`SELECT ${courseColumns} FROM courses c WHERE c.id = $1`, [courseId]);
}

/** Publishing an archived course brings it back. */
export function saveCourse(db: Database, course: Course, now: Date) {
  return db.one<Course>(
    `UPDATE courses c
     SET title = $2, description = $3, topic = $4, cover_key = $5, allows_copies = $6,
         visibility = $7::course_visibility, language = $9,
         published_at = CASE WHEN visibility = 'draft' AND $7 <> 'draft' THEN $8 ELSE published_at END,
         archived_at = CASE WHEN $7 = 'draft' THEN archived_at END,
         updated_at = $8, version = version + 1
     WHERE c.id = $1 RETURNING ${courseColumns}`,
    [
      course.id,
      course.title,
      course.description,
      course.topic,
      course.coverKey,
      course.allowsCopies,
      course.visibility,
      now,
      course.language,
    ],
  );
}

const archive = `
  UPDATE courses c
  SET visibility = 'draft', archived_at = coalesce(archived_at, $2), updated_at = $2, version = version + 1`;

export function archiveCourse(db: Database, courseId: string, now: Date) {
  return db.one<Course>(`${archive} WHERE c.id = $1 RETURNING ${courseColumns}`, [courseId, now]);
}

export async function archiveChurchCourses(db: Database, churchId: string, now: Date) {
  await db.run(`${archive} WHERE c.church_id = $1`, [churchId, now]);
}

export async function deleteCourse(db: Database, courseId: string) {
  await db.run('DELETE FROM courses WHERE id = $1', [courseId]);
}

export async function recountCourse(db: Database, courseId: string, now: Date) {
  await db.run('SELECT recount_course($1, $2)', [courseId, now]);
}
