import type { Course } from '@pathlamp/domain/courses';
import type { LessonOutline } from '@pathlamp/domain/lessons';
import type { Database } from '../../platform/database';
import { courseColumns } from '../courses/courses';
import { contentColumns, saveLessonOrder, selectLessonIds } from './lessons';

/** What a copy takes over from its source, beside its lessons. */
const copiedCourseColumns =
  'description, topic, language, is_reading_plan, cover_key, pace, lesson_count, length_sec';

/**
 * Every copy of a lesson is made here: all of a course's, or just one. They take the positions after `after`,
 * which must be free. A copy shares its source's files, which are kept for as long as any course uses them.
 */
function copyLessons(
  db: Database,
  from: { courseId: string; lessonId?: string },
  to: { courseId: string; after: number },
) {
  return db.rows<{ id: string }>(
    `INSERT INTO lessons (course_id, position, ${contentColumns})
     SELECT $3, $4 + row_number() OVER (ORDER BY position), ${contentColumns}
     FROM lessons WHERE course_id = $1 AND ($2::uuid IS NULL OR id = $2) RETURNING id`,
    [from.courseId, from.lessonId, to.courseId, to.after],
  );
}

/** Puts a copy right after its source, and gives its id. */
export async function insertLessonCopy(
  db: Database,
  { id, courseId, position }: LessonOutline,
  title: string,
) {
  const order = await selectLessonIds(db, courseId);
  const [added] = await copyLessons(db, { courseId, lessonId: id }, { courseId, after: order.length });
  const copy = await db.one<{ id: string }>('UPDATE lessons SET title = $2 WHERE id = $1 RETURNING id', [
    added?.id,
    title,
  ]);
  await saveLessonOrder(db, order.toSpliced(position, 0, copy.id));
  return copy.id;
}

type CourseCopy = Pick<Course, 'churchId' | 'authorId' | 'title' | 'copiedFrom'>;

/** A copy with a credit is traced to the first source, so that a takedown also finds duplicates of copies. */
export async function insertCourseCopy(db: Database, sourceId: string, copy: CourseCopy, now: Date) {
  const course = await db.one<Course>(
    `INSERT INTO courses AS c (church_id, author_id, title, copied_from, copied_from_id, created_at, updated_at,
                               ${copiedCourseColumns})
     SELECT $2, $3, $4, $5, CASE WHEN $5::jsonb IS NOT NULL THEN coalesce(copied_from_id, id) END, $6, $6,
            ${copiedCourseColumns}
     FROM courses WHERE id = $1 RETURNING ${courseColumns}`,
    [sourceId, copy.churchId, copy.authorId, copy.title, copy.copiedFrom, now],
  );
  await copyLessons(db, { courseId: sourceId }, { courseId: course.id, after: 0 });
  return course;
}
