import { idleCutoff, type MemberPlace } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { listOf } from '../common/json';
import { type MemberScope, THE_CHURCH } from './memberScope';

const ON_PAGE = 'user_id = ANY((SELECT ids FROM page)::uuid[])';

const groups = `
  SELECT user_id AS "userId", g.id, g.name FROM group_members JOIN groups g ON g.id = group_id
  WHERE ${ON_PAGE} AND g.church_id = ${THE_CHURCH} ORDER BY g.name`;

const studies = `
  SELECT id, user_id, course_id, percent, last_activity_at, completed_at FROM enrollments
  WHERE ${ON_PAGE} AND church_id = ${THE_CHURCH}`;

const latestCourses = `
  SELECT user_id AS "userId", (SELECT title FROM courses WHERE id = course_id), percent FROM (
    SELECT DISTINCT ON (user_id) user_id, course_id, percent FROM studies
    WHERE completed_at IS NULL
      AND course_id NOT IN (SELECT id FROM courses WHERE church_id = ${THE_CHURCH} AND archived_at IS NOT NULL)
    ORDER BY user_id, last_activity_at DESC, id) latest`;

const done = `
  SELECT user_id AS "userId", milestone_id AS id FROM milestones_reached WHERE ${ON_PAGE}
  UNION ALL SELECT user_id, course_id FROM studies WHERE completed_at IS NOT NULL`;

const enrolled = `
  SELECT user_id AS "userId", course_id AS id FROM studies
  WHERE EXISTS (SELECT FROM pathways WHERE church_id = ${THE_CHURCH} AND audience = 'optional')`;

type Own<Row> = ({ userId: string } & Row)[];

export interface PlaceFacts {
  /** Whom they are about. */
  userIds: string[];
  groups: Own<{ id: string; name: string }>;
  /** The unfinished course that each has opened last. */
  courses: Own<NonNullable<MemberPlace['course']>>;
  /** Courses and real-life steps. */
  done: Own<{ id: string }>;
  /** Only an optional pathway goes by these, so they are read only where there is one. */
  enrolled: Own<{ id: string }>;
}

/** Each list is read for the whole page at once, which is a third quicker than person by person. */
const factsOf = (userIds: string) => `
  WITH page AS MATERIALIZED (SELECT ${userIds} AS ids), studies AS MATERIALIZED (${studies})
  SELECT (SELECT to_json(ids) FROM page) AS "userIds", ${listOf(groups)} AS groups, ${listOf(latestCourses)} AS courses,
         ${listOf(done)} AS done, ${listOf(enrolled)} AS enrolled`;

export function selectPlaceFacts(db: Database, churchId: string, userIds: string[]) {
  return db.one<PlaceFacts>(factsOf('$2::uuid[]'), [churchId, userIds]);
}

/** The same for those with a whole church's first turns by need. A turn may prove untrue, so they are only a guess at a page. */
export function selectFirstPlaceFacts(
  db: Database,
  { churchId, viewerId }: MemberScope,
  now: Date,
  most: number,
) {
  const first = `ARRAY(SELECT member FROM flagged_turns($1, $3, $4) UNION ALL SELECT member FROM lapsed_turns($1, $2, $5) LIMIT (SELECT $5))`;
  return db.one<PlaceFacts>(factsOf(first), [churchId, idleCutoff(now), now, viewerId, most]);
}
