import { groupsApi } from '@pathlamp/domain/groups';
import { paceApi } from '@pathlamp/domain/pace';
import { remindersApi } from '@pathlamp/domain/reminders';
import { shiftDay, weekdayOf } from '@pathlamp/domain/timeZones/days';
import type { Person } from './actions';
import type { Timeline } from './timeline';

interface PacedCourses {
  churchId: string;
  daily: { courseId: string };
  weekly: { courseId: string };
}

/** A daily course from each person's start, and a weekly one in which the Tuesday group is in its third week. */
export async function setPaces(
  timeline: Timeline,
  grace: Person,
  { churchId, daily, weekly: { courseId } }: PacedCourses,
) {
  const today = timeline.dayOf(0);
  const lastTuesday = shiftDay(today, -((weekdayOf(today) + 5) % 7));
  const { items } = await grace.call(groupsApi.list, { churchId });
  const groupId = items.find(({ name }) => name.startsWith('Tuesday'))?.id;
  await grace.call(paceApi.save, { courseId: daily.courseId, every: 'day' });
  await grace.call(paceApi.save, { courseId, every: 'week' });
  await grace.call(paceApi.save, { courseId, groupId, every: 'week', startsOn: shiftDay(lastTuesday, -14) });
  await grace.call(remindersApi.update, { reminder: { days: [1, 4], time: '07:30' } });
}
