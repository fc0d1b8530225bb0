import { groupPlace } from '@pathlamp/domain/groupWeek/course';
import { expect, test } from 'vitest';

const TODAY = '2027-03-23';
const course = (courseId, facts = {}) => ({
  courseId,
  lessonCount: 4,
  pathwayId: null,
  forGroup: false,
  met: null,
  plan: null,
  ...facts,
});
const met = (position, on) => ({ met: { position, on, at: `${on}T20:00:00.000Z` } });
const weekly = (startsOn, on = '2027-01-01', gaps = []) => ({
  plan: { every: 'week', startsOn, gaps, chosen: { on, at: `${on}T21:00:00.000Z` } },
});

test.each([
  ['a course for everyone is offered, but is nobody’s week', [course('a')], 'a1', undefined],
  ['a course assigned to the group is its own', [course('a'), course('b', { forGroup: true })], 'b1', 'b1'],
  ['today’s lesson stays for the day', [course('a', met(2, TODAY))], 'a3', 'a2'],
  [
    'a skipped week holds the meetings back, and not the plan',
    [course('a', { ...met(1, '2027-03-09'), ...weekly('2027-03-09') })],
    'a2',
    'a3',
  ],
  ['a deleted lesson’s week stays spent', [course('a', weekly('2027-03-09', undefined, [0]))], 'a2', 'a2'],
  [
    'a start that is still to come waits',
    [course('a', met(2, '2027-03-16')), course('b', weekly('2027-04-06'))],
    'a3',
    'a3',
  ],
  [
    'and is next once the course is over',
    [course('a', met(4, '2027-03-16')), course('c'), course('b', weekly('2027-04-06'))],
    'b1',
    'b1',
  ],
  [
    'a choice made after today’s meeting wins',
    [course('a', met(2, TODAY)), course('b', weekly(TODAY, TODAY))],
    'b1',
    'b1',
  ],
  [
    'a one-off gives way to the open course',
    [course('a', met(2, '2027-03-09')), course('b', { ...met(1, '2027-03-16'), lessonCount: 1 })],
    'a3',
    'a3',
  ],
  [
    'a pathway isn’t walked backwards',
    [course('a', { pathwayId: 'p' }), course('b', { pathwayId: 'p', ...met(4, '2027-03-16') })],
    undefined,
    undefined,
  ],
])('%s', (_name, courses, next, thisWeek) => {
  const place = groupPlace(courses, TODAY);
  const short = (lesson) => lesson && lesson.courseId + lesson.position;
  expect([short(place.next), short(place.thisWeek)]).toEqual([next, thisWeek]);
});
