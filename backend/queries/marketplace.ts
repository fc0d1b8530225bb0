import type { Course, Topic } from '@pathlamp/domain/courses';
import type { Database } from '../platform/database';
import { courseColumns } from './courses';

export function selectMostTaken(
  db: Database,
  topic: Topic | undefined,
  after: [number, string] | undefined,
  limit: number,
) {
  return db.rows<Course>(
    `SELECT ${courseColumns} FROM courses c
     WHERE c.visibility = 'public' AND ($1::course_topic IS NULL OR c.topic = $1)
       AND ($2::integer IS NULL OR (c.learner_count, c.id) < ($2, $3::uuid))
     ORDER BY c.learner_count DESC, c.id DESC LIMIT $4`,
    [topic, after?.[0], after?.[1], limit],
  );
}
