import type { ProgressWrite, SavedProgress } from '@pathlamp/domain/progress';
import { joinSpans } from '@pathlamp/domain/progress/playback';
import type { Database } from '../../platform/database';
import { objectOf } from '../common/json';
import { enrollmentColumns } from '../enrollments/enrollments';

/** Reads as no progress where the row `p` is missing. */
export const progressColumns = `
  coalesce(p.position_sec, 0) AS "positionSec", coalesce(p.scroll_ratio, 0) AS "scrollRatio",
  coalesce(p.page, 1) AS page, coalesce(spans_json(p.played), '[]') AS played, coalesce(p.unlocked, false) AS unlocked,
  p.completed_at IS NOT NULL AS completed, iso(p.completed_at) AS "completedAt"`;

const record = `
  SELECT ${objectOf(enrollmentColumns)} AS enrollment, r.earned AS "pointsAwarded",
         CASE WHEN p.lesson_id IS NOT NULL THEN ${objectOf(progressColumns)} END AS progress
  FROM save_progress($1, $2, json_populate_record(NULL::lesson_progress, $3), $4) r,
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
    {
      lesson_id: write.lessonId,
      position_sec: write.positionSec,
      scroll_ratio: write.scrollRatio,
      page: write.page,
      played: `{${spans.join()}}`,
      unlocked: write.unlocked ?? false,
      occurred_at: times.occurredAt,
      completed_at: write.completed ? times.completedAt : null,
      utc_offset_min: write.utcOffsetMin ?? 0,
    },
    write.mediaKey,
  ]);
}
