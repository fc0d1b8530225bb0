import type { Lesson } from '../lessons';
import { isPlayable } from '../media';

/** Whole seconds that have played, from the first number up to but not including the second. */
export type Span = [number, number];

export const MAX_SPANS = 500;
const CAPTION_LENGTH = 500;
const END_MARGIN_SEC = 1;

/** Sorts spans and joins those that touch or overlap. */
export function joinSpans(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const [from, to] of spans.filter(([start, end]) => end > start).sort((a, b) => a[0] - b[0])) {
    const last = joined.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else joined.push([from, to]);
  }
  return joined;
}

/** Seconds that must still play before 90% of the recording has. */
export function secondsToUnlock(played: Span[], durationSec: number) {
  const whole = Math.max(1, Math.floor(durationSec));
  const heard = joinSpans(played).reduce(
    (sum, [from, to]) => sum + Math.max(0, Math.min(to, whole) - from),
    0,
  );
  return Math.max(0, Math.ceil((whole * 9) / 10) - heard);
}

/** Whether reaching the end of the page unlocks the lesson. A recording's caption doesn't. */
export function readingUnlocks({
  mediaType,
  textLength,
  mustPlay,
}: Pick<Lesson, 'mediaType' | 'textLength'> & { mustPlay?: boolean }) {
  return !isPlayable(mediaType) || (!mustPlay && textLength >= CAPTION_LENGTH);
}

/** A place at the very end, or past the end of a replaced file, starts over. */
export function startingSecond(positionSec: number, durationSec: number | null) {
  return durationSec && positionSec >= Math.floor(durationSec) - END_MARGIN_SEC ? 0 : positionSec;
}
