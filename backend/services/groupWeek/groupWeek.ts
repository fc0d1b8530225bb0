import { type GroupWeek, HEALTH_DAYS, type MeetingTime, type MyGroup } from '@pathlamp/domain/groupWeek';
import { groupPlace } from '@pathlamp/domain/groupWeek/course';
import { dayIn } from '@pathlamp/domain/timeZones/days';
import type { UserCall } from '../../context';
import {
  selectGroupWithGrid,
  selectMeetingTime,
  selectOwnGroups,
  updateMeetingTime,
} from '../../queries/groupWeek/groupWeek';
import { selectGroupHealth } from '../../queries/groupWeek/health';
import { selectGroupCourses, selectGroupLesson, selectLessonAt } from '../../queries/groupWeek/lessons';
import { found } from '../../refusal';
import { refuseUnseenChange } from '../common/unseenChange';
import { withChurchLock } from '../groups/groups';
import type { GrantOf, Oversight } from '../permissions/permissions';
import { churchToday } from '../timeZones/timeZones';

type LedGroup = GrantOf<'groupOverseer'>;

async function lessonsOfWeek({ db, now }: UserCall, group: LedGroup) {
  const today = dayIn(group.timeZone, now);
  const courses = await selectGroupCourses(db, group, today);
  const { thisWeek, next } = groupPlace(courses, today);
  const differs = next?.courseId !== thisWeek?.courseId || next?.position !== thisWeek?.position;
  const [lesson = null, following] = await Promise.all([
    thisWeek && selectGroupLesson(db, group, thisWeek),
    selectLessonAt(db, differs ? next : undefined),
  ]);
  const starts = courses.flatMap(({ courseId, title, plan }) =>
    plan?.chosen ? { courseId, title, startsOn: plan.startsOn } : [],
  );
  return { lesson, next: following, starts };
}

export async function getGroupWeek(call: UserCall, _input: unknown, group: LedGroup): Promise<GroupWeek> {
  const [news, lessons] = await Promise.all([
    selectGroupWithGrid(call.db, group.groupId),
    lessonsOfWeek(call, group),
  ]);
  return { ...found(news, 'group'), ...lessons };
}

export async function getGroupLesson({ db }: UserCall, { lessonId }: { lessonId: string }, group: LedGroup) {
  return found(await selectGroupLesson(db, group, { lessonId }), 'lesson');
}

export function saveMeetingTime(
  call: UserCall,
  { groupId, replaces, ...wanted }: MeetingTime & { groupId: string; replaces?: MeetingTime },
  { churchId }: LedGroup,
) {
  return withChurchLock(call, churchId, async ({ db }) => {
    refuseUnseenChange({ present: found(await selectMeetingTime(db, groupId), 'group'), replaces, wanted });
    await updateMeetingTime(db, groupId, wanted);
  });
}

export async function listOwnGroups(call: UserCall, { churchId }: { churchId: string }) {
  const { db, userId } = call;
  const [groups, today] = await Promise.all([
    selectOwnGroups(db, { churchId, userId }),
    churchToday(call, churchId),
  ]);
  const items: MyGroup[] = [];
  for (const group of groups) {
    const courses = await selectGroupCourses(db, { churchId, groupId: group.id }, today);
    items.push({ ...group, lesson: await selectLessonAt(db, groupPlace(courses, today).thisWeek) });
  }
  return { items, nextCursor: null };
}

export async function listGroupHealth(call: UserCall, input: { groupIds?: string }, oversight: Oversight) {
  const asked = input.groupIds?.toLowerCase().split(',');
  const groupIds = oversight.groupIds?.filter((id) => asked?.includes(id) ?? true) ?? asked ?? null;
  const items = await selectGroupHealth(
    call.db,
    { ...oversight, groupIds },
    { recent: HEALTH_DAYS },
    call.now,
  );
  return { items, nextCursor: null };
}
