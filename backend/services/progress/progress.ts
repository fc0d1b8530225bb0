import { correctClock, type ProgressWrite } from '@pathlamp/domain/progress';
import type { UserCall } from '../../context';
import type { CourseAccess } from '../../queries/permissions/access';
import { recordProgress } from '../../queries/progress/progress';
import { found } from '../../refusal';
import { completionRefusal } from '../questions/attempts';

export async function saveProgress(
  { db, userId, now }: UserCall,
  write: ProgressWrite,
  { courseId }: CourseAccess,
) {
  const saved = found(
    await recordProgress(db, { userId, courseId }, write, correctClock(write, now)),
    'enrollment',
  );
  // The place and the played seconds have been kept all the same.
  if (write.completed && saved.progress?.completed === false)
    throw await completionRefusal(db, userId, write.lessonId);
  return saved;
}
