import { idleCutoff } from '@pathlamp/domain/tracking';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../platform/database';
import { isForEveryone } from './courseStatuses';
import { CUTOFF_DAY } from './memberScope';

/** Rough figures of a church, and of one of its courses. They change only how a page is looked for. */
export interface Sizes {
  members: number;
  done: number;
  learners: number;
  active: number;
  finished: number;
  forEveryone: boolean;
  longForEveryone: boolean;
}

interface Subject {
  churchId: string;
  courseId?: string;
  now: Date;
}

function selectSizes(db: Database, { churchId, courseId, now }: Subject) {
  const course = '(SELECT $3::uuid)';
  // Ids are random, so those below this one are a sample of one member in 128.
  return db.one<Sizes>(
    `SELECT *, ${isForEveryone(course)} AS "forEveryone", ${isForEveryone(course, '$2')} AS "longForEveryone"
     FROM (SELECT 128 * count(*) AS members, 128 * count(*) FILTER (WHERE may_be_done) AS done
           FROM member_statuses($1, $2, $2, NULL) WHERE user_id < '02000000-0000-0000-0000-000000000000') church,
          (SELECT coalesce(sum(enrolled), 0) AS learners, coalesce(sum(completed), 0) AS finished,
                  coalesce(sum(enrolled) FILTER (WHERE active_on >= ${CUTOFF_DAY}), 0) AS active
           FROM enrollment_tallies WHERE course_id = ${course}) course`,
    [churchId, idleCutoff(now), courseId],
  );
}

// No reply depends on them, so old ones serve while new ones are read.
const known = new LRUCache<string, Sizes, () => Promise<Sizes>>({
  max: 5000,
  ttl: 60_000,
  allowStale: true,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _old, { context: select }) => select(),
});

export function readSizes(db: Database, subject: Subject) {
  const context = () => selectSizes(db, subject);
  return known.forceFetch([subject.churchId, subject.courseId].join(), { context });
}
