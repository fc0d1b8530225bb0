import { leadingCourse } from '@pathlamp/domain/home/lead';
import { currentPosition, planAmong } from '@pathlamp/domain/pace/plan';
import { DEFAULT_MAIL_SETTINGS } from '@pathlamp/domain/reminders';
import { nextLearnerMail } from '@pathlamp/domain/reminders/timing';
import { dayIn, shiftDay, weekdayOf } from '@pathlamp/domain/timeZones/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const planFrom = (every, plannedOn, count = 3) => ({ every, left: [{ position: 1, plannedOn, count }] });

test('a lesson is this week’s for seven days, unless it is done', () => {
  const left = [
    { position: 1, plannedOn: '2027-03-02', count: 2 },
    { position: 4, plannedOn: '2027-03-23', count: 1 },
  ];
  const on = (date) => currentPosition({ every: 'week', left }, `2027-03-${date}`) ?? 'none';
  expect(['01', '02', '08', '09', '16', '29', '30'].map(on)).toEqual(['none', 1, 1, 2, 'none', 4, 'none']);
});

test('a completion that is yet to be sent ends today’s lesson, and moves no other', () => {
  const lessons = [
    { position: 1, plannedOn: '2027-03-01', completed: true },
    { position: 2, plannedOn: '2027-03-02', completed: false },
  ];
  const plan = planAmong(planFrom('day', '2027-03-01', 2), lessons);
  expect(lessons.map(({ plannedOn }) => currentPosition(plan, plannedOn))).toEqual([undefined, 2]);
});

test('Home leads with today’s lesson, then this week’s, then what is due soonest, then the last opened', () => {
  const courses = [
    { name: 'last opened', plan: planFrom('day', '2027-03-11') },
    { name: 'long overdue', dueOn: '2026-12-01' },
    { name: 'due later', dueOn: '2027-05-01' },
    { name: 'due soonest', dueOn: '2027-04-01' },
    { name: 'weekly', plan: planFrom('week', '2027-03-01') },
    { name: 'daily', plan: planFrom('day', '2027-03-10') },
  ].map((course) => ({ plan: null, dueOn: null, ...course }));
  const leaders = [6, 5, 4, 3, 2].map((count) => leadingCourse(courses.slice(0, count), '2027-03-10').name);
  expect(leaders).toEqual(['daily', 'weekly', 'due soonest', 'due later', 'last opened']);
});

test('in any zone and season, a learner gets one mail a day at most, in their hours, and nothing twice', () => {
  const zone = fc.constantFrom('America/New_York', 'Pacific/Auckland', 'Asia/Kathmandu', 'America/Santiago');
  const reminder = fc.record({
    days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    time: fc.constantFrom('06:15', '12:00', '23:30'),
  });
  const course = fc.record({
    started: fc.boolean(),
    dueIn: fc.option(fc.nat(30)),
    startsIn: fc.option(fc.nat(20)),
  });
  const courses = fc.array(course, { minLength: 1, maxLength: 4 });

  const property = fc.property(
    zone,
    fc.option(reminder, { freq: 2 }),
    courses,
    fc.nat(365),
    (zone, reminder, drawn, offset) => {
      const firstDay = shiftDay('2027-01-01', offset);
      const reader = {
        id: 'ruth',
        zone,
        settings: { ...DEFAULT_MAIL_SETTINGS, reminder },
        stamps: [],
        courses: drawn.map(({ started, dueIn, startsIn }, id) => ({
          id,
          churchZone: 'Europe/London',
          mailSince: '2026-01-01',
          assignedSinceMail: true,
          lastActivityAt: started ? firstDay : null,
          dueOn: dueIn === null ? null : shiftDay(firstDay, dueIn),
          plan: startsIn === null ? null : planFrom('week', shiftDay(firstDay, startsIn)),
        })),
      };
      const told = [];
      for (let now = new Date(firstDay); told.length < 40;) {
        const { at, news } = nextLearnerMail(reader, now);
        if (at === Infinity) break;
        now = new Date(at);
        expect(nextLearnerMail(reader, now).at, 'it is due when it was foreseen').toBe(at);
        const day = dayIn(zone, now);
        const time = now.toLocaleTimeString('en-GB', { timeZone: zone }).slice(0, 5);
        if (reminder?.days.includes(weekdayOf(day))) expect(time >= reminder.time).toBe(true);
        else expect(time >= '09:00' && time < '20:00').toBe(true);
        const stamps = [{ kind: 'day', occasion: day }, ...news];
        reader.stamps.push(...stamps.map((stamp) => ({ ...stamp, stampedAt: now.toISOString() })));
        told.push(...stamps.map(({ kind, subjectId, occasion }) => [kind, subjectId, occasion].join()));
      }
      expect(told.length).toBeGreaterThan(drawn.length);
      expect(new Set(told).size).toBe(told.length);
    },
  );
  fc.assert(property, { numRuns: 50 });
});
