import type { Course } from '@pathlamp/domain/courses';
import { LANGUAGES } from '@pathlamp/locales/languages';
import type { Call } from '../../context';
import type { Database } from '../../platform/database';
import { archiveCourse, deleteCourse, lockCourse } from '../../queries/courses/courses';
import { closeAbuseReportsAbout } from '../../queries/moderation/abuseReports';
import {
  deleteMediaRows,
  emptyCourses,
  selectCopyIds,
  selectCourseFiles,
} from '../../queries/moderation/takedown';
import { notFound } from '../../refusal';
import { translatorFor } from '../../wording';

const REMOVED_TITLES = Object.fromEntries(
  LANGUAGES.map((language) => [language, translatorFor(language)('moderation.removedCourse')]),
);

/** What a takedown would remove. The source is locked first, so that no new copy slips past. */
export async function planTakedown(db: Database, courseId: string) {
  const family = [await lockCourse(db, courseId, 'exclusive')];
  for (const id of await selectCopyIds(db, courseId)) family.push(await lockCourse(db, id, 'exclusive'));
  const courses = family.filter((course): course is Course => course !== undefined);
  if (courses.length === 0) throw notFound('course');

  const courseIds = courses.map(({ id }) => id);
  const files = await selectCourseFiles(db, courseIds);
  return {
    courses,
    courseIds,
    doomedKeys: files.filter((file) => file.otherCourseIds.length === 0).map(({ key }) => key),
    sharedFiles: files.filter((file) => file.otherCourseIds.length > 0),
  };
}

/** Points and certificates stay, so a course that anyone finished remains as an empty, archived shell. */
export async function takeDown(call: Pick<Call, 'db' | 'mediaStore' | 'now'>, courseId: string) {
  const plan = await call.db.transaction(async (db) => {
    const planned = await planTakedown(db, courseId);
    for (const { id, learnerCount } of await emptyCourses(db, planned.courseIds, REMOVED_TITLES, call.now)) {
      await (learnerCount > 0 ? archiveCourse(db, id, call.now) : deleteCourse(db, id));
    }
    await deleteMediaRows(db, planned.doomedKeys);
    await closeAbuseReportsAbout(db, [courseId, ...planned.courseIds], call.now);
    return planned;
  });
  for (const key of plan.doomedKeys) await call.mediaStore.remove(key);
  return plan;
}
