import { correctClock } from '@pathlamp/domain/progress';
import type { WorksheetWrite } from '@pathlamp/domain/questions';
import type { UserCall } from '../../context';
import { selectLessonWork, upsertWorksheet } from '../../queries/questions/work';

export function getLessonWork({ db, userId, now }: UserCall, { lessonId }: { lessonId: string }) {
  return selectLessonWork(db, userId, lessonId, now);
}

export function saveWorksheet({ db, userId, now }: UserCall, write: WorksheetWrite) {
  return upsertWorksheet(db, userId, write, correctClock(write, now).occurredAt);
}
