import { attendanceApi } from '@pathlamp/domain/attendance';
import { callsApi } from '@pathlamp/domain/calls';
import { groupsApi } from '@pathlamp/domain/groups';
import { groupWeekApi } from '@pathlamp/domain/groupWeek';
import type { Lesson } from '@pathlamp/domain/lessons';
import { noticesApi } from '@pathlamp/domain/notices';
import { storyApi } from '@pathlamp/domain/story';
import { weekdayOf } from '@pathlamp/domain/timeZones/days';
import type { Person } from './actions';
import type { Timeline } from './timeline';

interface SampleChurch {
  churchId: string;
  people: Map<string, Person>;
  courses: Record<'foundations' | 'leading', { courseId: string; lessons: Lesson[] }>;
}

/** Who came in each of the last three weeks, by first name. Hannah and Beatriz have missed two. */
const WEEKS = [
  {
    group: 'Tuesday',
    meets: { weekday: 2, time: '19:30', note: '14 Alder Road' },
    notice: 'Supper is at seven next week. Joseph is cooking, so bring only yourselves.',
    studies: true,
    came: [
      'Samuel Hannah Mei Abigail Joseph Leah',
      'Samuel Mei Joseph Leah',
      'Samuel Mei Abigail Joseph Leah Priya',
    ],
    guest: 'Carmen Ortiz',
  },
  {
    group: 'Thursday',
    meets: { weekday: 4, time: '10:00', note: 'In the church lounge' },
    came: ['Margaret Esther Amir Beatriz Nadia', 'Margaret Esther Nadia', 'Margaret Esther Amir Nadia'],
  },
];

/** Two groups' last three weeks, a call that was handed on, and a course for one person. */
export function planGroupLife(
  timeline: Timeline,
  grace: Person,
  { churchId, people, courses }: SampleChurch,
) {
  const named = (first: string) => [...people].find(([name]) => name.startsWith(`${first} `))?.[1] ?? grace;

  timeline.at(21, async () => {
    const { items } = await grace.call(groupsApi.list, { churchId });
    for (const { group, meets, notice, studies, came, guest } of WEEKS) {
      const { id: groupId = '', leaders = [] } = items.find(({ name }) => name.startsWith(group)) ?? {};
      const leader = people.get(leaders[0]?.displayName ?? '') ?? grace;
      await leader.call(groupWeekApi.saveTime, { groupId, ...meets });
      const lastMet = (weekdayOf(timeline.dayOf(0)) - meets.weekday + 7) % 7;
      for (const [week, names] of came.entries()) {
        const daysAgo = lastMet + 7 * (came.length - 1 - week);
        timeline.at(daysAgo, () =>
          leader.call(attendanceApi.change, {
            churchId,
            groupId,
            heldOn: timeline.dayOf(daysAgo),
            lessonId: (studies && courses.foundations.lessons[week]?.id) || null,
            add: names.split(' ').map((first) => named(first).id),
            guestNames: guest && daysAgo === lastMet ? [guest] : [],
          }),
        );
      }
      if (notice)
        timeline.at(lastMet, () => leader.call(noticesApi.post, { churchId, groupId, text: notice }));
    }
  });

  timeline.at(1, async () => {
    await grace.call(callsApi.hand, {
      churchId,
      memberIds: [named('Tomás').id],
      leaderId: named('Samuel').id,
    });
    await grace.call(storyApi.assign, {
      churchId,
      userId: named('Abigail').id,
      courseId: courses.leading.courseId,
      assigned: true,
    });
  });
}
