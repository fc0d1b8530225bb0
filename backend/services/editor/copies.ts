import type { editorApi } from '@pathlamp/domain/editor';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { shortened } from '@pathlamp/domain/fields';
import { MAX_LESSONS, TITLE_STEM_LENGTH } from '@pathlamp/domain/lessons';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { updateCourseAssignment } from '../../queries/assignments/assignments';
import { lockCourse, recountCourse } from '../../queries/courses/courses';
import { giveCourseToChurch, selectCourseFileKeys } from '../../queries/editor/moving';
import { insertCourseCopy, insertLessonCopy } from '../../queries/lessons/copies';
import type { CourseAccess } from '../../queries/permissions/access';
import { forbidden, found, invalid } from '../../refusal';
import { withAssignmentsRefreshed } from '../assignments/assignments';
import { withCourseLock } from '../courses/courses';
import { withChurchLock } from '../groups/groups';
import { getLesson } from '../lessons/lessons';
import { COPIES_PER_ACCOUNT } from '../marketplace/marketplace';
import { authorize, mayAttach } from '../permissions/permissions';

const titleOfCopy = ({ t }: UserCall, title: string) =>
  t('editor.duplicate.title', { title: shortened(title, TITLE_STEM_LENGTH) });

export function duplicateLesson(outer: UserCall, input: { lessonId: string }, standing: CourseAccess) {
  return withCourseLock(outer, standing.courseId, async (call, { id, lessonCount }) => {
    if (lessonCount >= MAX_LESSONS) throw invalid(message('lessons.errors.tooMany', { max: MAX_LESSONS }));
    const source = await getLesson(call, input);
    const lessonId = await insertLessonCopy(call.db, source, titleOfCopy(call, source.title));
    await recountCourse(call.db, id, call.now);
    return getLesson(call, { lessonId });
  });
}

/** The duplicate has the same owner, so its files stay where they may be used. A copy's credit stays on it. */
export async function duplicateCourse(call: UserCall, { courseId }: { courseId: string }) {
  await call.limiter.spend([COPIES_PER_ACCOUNT, call.userId]);
  return call.db.transaction(async (db) => {
    const source = found(await lockCourse(db, courseId, 'shared'), 'course');
    return insertCourseCopy(
      db,
      courseId,
      { ...source, authorId: call.userId, title: titleOfCopy(call, source.title) },
      call.now,
    );
  });
}

export async function moveCourse(
  outer: UserCall,
  { courseId, churchId }: ParsedInputOf<typeof editorApi.moveCourse>,
) {
  await authorize(outer, 'churchLeader', { churchId });
  const move = (inChurch: UserCall) =>
    withCourseLock(inChurch, courseId, async (call, course) => {
      if (course.churchId === churchId) return course;
      if (course.churchId) throw invalid(message('editor.errors.notPersonal'));
      for (const { key } of await selectCourseFileKeys(call.db, courseId))
        if (!(await mayAttach(call, key, churchId))) throw forbidden(message('editor.errors.foreignFile'));
      // A published course would otherwise become every member's duty at once.
      if (course.visibility !== 'draft')
        await updateCourseAssignment(call.db, courseId, { audience: 'optional', groupIds: [], dueOn: null });
      return giveCourseToChurch(call.db, courseId, churchId, call.now);
    });
  // Nobody may join or leave while their enrollments are being tied to the church.
  return withChurchLock(outer, churchId, (call) =>
    withAssignmentsRefreshed(call, { churchId, courseIds: [courseId] }, move),
  );
}
