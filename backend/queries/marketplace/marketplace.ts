import type { Course, Topic } from '@pathlamp/domain/courses';
import type { Database } from '../../platform/database';
import { courseColumns } from '../courses/courses';
import { contentColumns } from '../lessons/lessons';

interface Search {
  viewerId: string;
  query?: string;
  topic?: Topic;
  after?: [tier: number, learnerCount: number, id: string];
  limit: number;
}

export function selectPublicCourses(db: Database, { viewerId, query, topic, after, limit }: Search) {
  return db.rows<Course & { tier: number }>(
    `SELECT ${courseColumns}, hit.tier
     FROM search_courses($1, $2, $3, $4, $5, $6, $7) WITH ORDINALITY hit JOIN courses c ON c.id = hit.course_id
     ORDER BY hit.ordinality`,
    [viewerId, query, topic, after?.[0], after?.[1], after?.[2], limit],
  );
}

/** The copy shares its source's files, which are kept for as long as any course uses them. */
export function insertCopy(
  db: Database,
  source: Course,
  owner: { churchId: string; authorId: string },
  now: Date,
) {
  const credit: Course['copiedFrom'] = { title: source.title, author: source.churchName };
  return db.one<Course>(
    `WITH c AS (
       INSERT INTO courses (church_id, author_id, copied_from, created_at, updated_at,
                            copied_from_id, title, description, topic, cover_key, lesson_count, length_sec)
       SELECT $2, $3, $4, $5, $5, id, title, description, topic, cover_key, lesson_count, length_sec
       FROM courses WHERE id = $1 RETURNING *),
     copied_lessons AS (
       INSERT INTO lessons (course_id, position, ${contentColumns})
       SELECT (SELECT id FROM c), position, ${contentColumns} FROM lessons WHERE course_id = $1)
     SELECT ${courseColumns} FROM c`,
    [source.id, owner.churchId, owner.authorId, credit, now],
  );
}
