import { correctClock, type ProgressWrite } from '@pathlamp/domain/progress';
import type { UserCall } from '../../context';
import type { CourseAccess } from '../../queries/permissions/access';
import { recordProgress } from '../../queries/progress/progress';
import { found } from '../../refusal';

export async function saveProgress(
  { db, userId, now }: UserCall,
  write: ProgressWrite,
  { courseId }: CourseAccess,
) {
  return found(await recordProgress(db, { userId, courseId }, write, correctClock(write, now)), 'enrollment');
}
