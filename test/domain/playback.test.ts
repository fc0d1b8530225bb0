import {
  joinSpans,
  readingUnlocks,
  secondsToUnlock,
  startingSecond,
} from '@pathlamp/domain/progress/playback';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const secondsIn = (spans) =>
  new Set(spans.flatMap(([from, to]) => Array.from({ length: to - from }, (_, i) => from + i)));

test('a recording unlocks exactly when 90% of its distinct seconds have played', () => {
  const spans = fc.array(fc.tuple(fc.nat(60), fc.nat(60)));
  fc.assert(
    fc.property(spans, fc.integer({ min: 1, max: 50 }), (played, duration) => {
      const heard = [...secondsIn(played)].filter((second) => second < duration).length;
      expect(secondsIn(joinSpans(played))).toEqual(secondsIn(played));
      expect(secondsToUnlock(played, duration) === 0).toBe(heard * 10 >= duration * 9);
    }),
  );
});

test('a caption does not unlock a recording, but a text of 500 characters does', () => {
  expect(readingUnlocks({ mediaType: 'video', textLength: 499 })).toBe(false);
  expect(readingUnlocks({ mediaType: 'audio', textLength: 500 })).toBe(true);
  expect(readingUnlocks({ mediaType: 'image', textLength: 0 })).toBe(true);
});

test('a place at the very end, or past the end of a replaced file, starts from 0', () => {
  expect([83, 100, 250].map((second) => startingSecond(second, 100.4))).toEqual([83, 0, 0]);
});
