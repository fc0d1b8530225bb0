import { percentOf } from '@pathlamp/domain/progress/completion';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  [1, 3, 33],
  [2, 3, 67],
  [3, 3, 100],
  [23, 40, 58],
  [199, 200, 99],
  [0, 0, 0],
])('%i of %i lessons is %i percent', (completed, total, percent) => {
  expect(percentOf(completed, total)).toBe(percent);
});

test('percent never falls as lessons are completed, and reaches 100 only with the last', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1000 }), fc.nat(), (total, some) => {
      const completed = some % total;
      expect(percentOf(completed, total)).toBeLessThanOrEqual(Math.min(99, percentOf(completed + 1, total)));
    }),
  );
});
