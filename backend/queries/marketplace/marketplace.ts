import type { Course, Topic } from '@pathlamp/domain/courses';
import type { Database } from '../../platform/database';
import { courseColumns } from '../courses/courses';

interface Search {
  viewerId: string;
  query?: string;
  topic?: Topic;
  language?: string;
  /** Its courses come first, unless the viewer's account has a language. */
  requestLanguage: string;
  smallWords: string;
  topicsByName: Record<string, Topic>;
  after?: [tier: number, learnerCount: number, id: string];
  limit: number;
}

export function selectPublicCourses(db: Database, search: Search) {
  const { viewerId, query, topic, language, requestLanguage, smallWords, topicsByName, after, limit } =
    search;
  const [tier, count, id] = after ?? [];
  return db.rows<Course & { tier: number }>(
    `SELECT ${courseColumns}, hit.tier
     FROM search_courses($1, $2, $3, $4, coalesce((SELECT locale FROM users WHERE id = $1), $5), $6, $7, $8, $9, $10, $11)
       WITH ORDINALITY hit
     JOIN courses c ON c.id = hit.course_id ORDER BY hit.ordinality`,
    [viewerId, query, topic, language, requestLanguage, smallWords, topicsByName, tier, count, id, limit],
  );
}
