import type { LedChurch } from '@pathlamp/domain/reminders/reader';
import { idleCutoff } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { nameOf } from '../churches/people';
import { scoped } from '../tracking/memberScope';

export const DIGEST_SECTIONS = [
  'handed',
  'asked',
  'checkAgain',
  'missed',
  'waiting',
  'returned',
  'finished',
] as const;

const NAMES_IN_A_SECTION = 12;

interface DigestLine {
  section: (typeof DIGEST_SECTIONS)[number];
  userId: string;
  name: string;
  /** Those that they finished. */
  courses: string[] | null;
  /** The other leader who has the call about them. */
  caller: string | null;
  /** How many people the section has, named or not. */
  total: number;
}

/** The first few people of each section, longest waiting first. Nobody reads about themselves. */
export function selectDigest(db: Database, leaderId: string, church: LedChurch, since: Date, now: Date) {
  const { values, inScope } = scoped(church, leaderId, idleCutoff(now), now, since, NAMES_IN_A_SECTION);
  return db.rows<DigestLine>(
    `WITH lines (section, user_id, since, courses) AS (
       SELECT CASE WHEN mine THEN 'handed' WHEN due = 'check-again' THEN 'checkAgain'
                   WHEN due = 'missed-meetings' THEN 'missed' ELSE 'waiting' END, user_id, quiet_since, NULL::text[]
       FROM member_statuses($1, $3, $4, $2) m, LATERAL (SELECT due_of(flag, lapsed, status)) waiting (due),
            LATERAL (SELECT m.user_id IN (SELECT user_id FROM open_calls WHERE church_id = $1 AND leader_id = $2)) handed (mine)
       WHERE (due <> 'asked' OR mine) AND ${inScope('m.user_id')}
       UNION ALL
       SELECT 'asked', user_id, min(asked_at), NULL FROM asks_put_to($1, $2) WHERE closed_at IS NULL GROUP BY user_id
       UNION ALL
       SELECT 'returned', user_id, returned_at, NULL FROM memberships m
       WHERE church_id = $1 AND left_at IS NULL AND returned_at BETWEEN $5 AND last_activity_at AND ${inScope('m.user_id')}
       UNION ALL
       SELECT 'finished', user_id, min(completed_at), array_agg(c.title ORDER BY completed_at)
       FROM enrollments e JOIN courses c ON c.id = e.course_id
       WHERE e.church_id = $1 AND completed_at BETWEEN $5 AND $4 AND ${inScope('e.user_id')} GROUP BY user_id)
     SELECT section, user_id AS "userId", ${nameOf('ranked.user_id')} AS name, courses, total,
            (SELECT ${nameOf('leader_id')} FROM open_calls
             WHERE church_id = $1 AND user_id = ranked.user_id AND leader_id <> $2) AS caller
     FROM (SELECT *, count(*) OVER (PARTITION BY section) AS total,
                  row_number() OVER (PARTITION BY section ORDER BY since, user_id) AS turn
           FROM lines WHERE user_id <> $2) ranked
     WHERE turn <= $6 ORDER BY turn`,
    values,
  );
}
