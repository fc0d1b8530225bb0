import fc from 'fast-check';
import { expect, test } from 'vitest';
import { offsetOf, placeAt } from '../../mobile/lib/textPlace';

const height = fc.integer({ min: 1, max: 3000 });
const marksOf = (heights) => heights.reduce((marks, each) => [...marks, marks.at(-1) + each], [0]);

test('a place is as far into the same paragraph however the text has flowed', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(height, height), { minLength: 1 }), fc.nat(), (blocks, pick) => {
      const [before, after] = [0, 1].map((layout) => marksOf(blocks.map((block) => block[layout])));
      const index = pick % blocks.length;
      const middle = (marks) => (marks[index] + marks[index + 1]) / 2;
      expect(offsetOf(after, placeAt(before, middle(before)))).toBeCloseTo(middle(after));
    }),
  );
});

test('pulling a page past either end stays within it', () => {
  expect([-40, 900].map((offset) => placeAt([0, 100, 800], offset))).toEqual([0, 1]);
});
