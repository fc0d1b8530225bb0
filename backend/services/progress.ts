import { correctClock, type ProgressWrite } from '@pathlamp/domain/progress';
import type { UserCall } from '../context';
import { recordProgress } from '../queries/progress';
import type { CourseStanding } from '../queries/standings';
import { found } from '../refusal';

export async function saveProgress(
  { db, userId, now }: UserCall,
  write: ProgressWrite,
  { courseId }: CourseStanding,
) {
  return found(await recordProgress(db, { userId, courseId }, write, correctClock(write, now)), 'Enrollment');
}
