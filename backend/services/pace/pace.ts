import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { type paceApi, paceChoiceOf } from '@pathlamp/domain/pace';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import {
  deleteGroupStart,
  moveOwnPlan,
  saveGroupStart,
  selectPace,
  updateCoursePace,
} from '../../queries/pace/pace';
import { stampTodaysLesson } from '../../queries/reminders/stamps';
import { conflict, forbidden, found } from '../../refusal';
import { refuseUnseenChange } from '../common/unseenChange';
import { withCourseLock } from '../courses/courses';
import type { GrantOf } from '../permissions/permissions';

type Overseen = GrantOf<'courseOverseer'>;

export async function getPace({ db }: UserCall, { courseId }: { courseId: string }, { groupIds }: Overseen) {
  return found(await selectPace(db, courseId, groupIds), 'course');
}

export function savePace(
  outer: UserCall,
  { courseId, groupId, every, startsOn = null, replaces }: ParsedInputOf<typeof paceApi.save>,
  overseen: Overseen,
) {
  if (!groupId && overseen.groupIds) throw forbidden(message('permissions.errors.editorsOnly'));
  return withCourseLock(outer, courseId, async (call) => {
    const { db, now } = call;
    const present = paceChoiceOf(await getPace(call, { courseId }, overseen), groupId);
    refuseUnseenChange({ replaces, present, wanted: { every, startsOn: every && startsOn } });
    if (!groupId) await updateCoursePace(db, courseId, { every, startsOn }, now);
    else if (every && startsOn) await saveGroupStart(db, { courseId, groupId, every, startsOn }, now);
    else await deleteGroupStart(db, { courseId, groupId });
    return getPace(call, { courseId }, overseen);
  });
}

export async function moveToToday({ db, userId, now }: UserCall, { courseId }: { courseId: string }) {
  if (!(await moveOwnPlan(db, userId, courseId, now)))
    throw conflict('not_own_plan', message('pace.errors.notOwn'));
  await stampTodaysLesson(db, userId, courseId, now);
}
