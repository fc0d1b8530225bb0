import type { Course, Topic } from '@pathlamp/domain/courses';
import type { Database } from '../../platform/database';
import { courseColumns } from '../courses/courses';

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
