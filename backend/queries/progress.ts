import type { ProgressWrite, SavedProgress } from '@pathlamp/domain/progress';
import { joinSpans } from '@pathlamp/domain/playback';
import type { Database } from '../platform/database';
import { enrollmentColumns } from './enrollments';
import { objectOf } from './json';

/** Reads as no progress where the row `p` is missing. */
export const progressColumns = `
  coalesce(p.position_sec, 0) AS "positionSec", coalesce(p.scroll_ratio, 0) AS "scrollRatio",
  coalesce(p.page, 1) AS page, coalesce(spans_json(p.played), '[]') AS played, coalesce(p.unlocked, false) AS unlocked,
  p.completed_at IS NOT NULL AS completed, iso(p.completed_at) AS "completedAt"`;

const record = `
  SELECT ${objectOf(enrollmentColumns)} AS enrollment, r.earned AS "pointsAwarded",
         CASE WHEN p.lesson_id IS NOT NULL THEN ${objectOf(progressColumns)} END AS progress
  FROM record_progress($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) r,
       LATERAL (SELECT (r.enrollment).*) e, LATERAL (SELECT (r.progress).*) p
  WHERE e.id IS NOT NULL`;

export function recordProgress(
  db: Database,
  learner: { userId: string; courseId: string },
  write: ProgressWrite,
  times: { occurredAt: Date; completedAt: Date },
) {
  const spans = joinSpans(write.played ?? []).map(([from, to]) => `[${from},${to})`);
  return db.maybe<SavedProgress>(record, [
    learner.userId,
    learner.courseId,
    write.lessonId,
    times.occurredAt,
    write.completed ? times.completedAt : null,
    write.utcOffsetMin ?? 0,
    write.positionSec,
    write.scrollRatio,
    write.page,
    `{${spans.join()}}`,
    write.unlocked ?? false,
  ]);
}
