import { useRef } from 'react';
import { useRelocations } from '@/hooks/progress/useLessonTracker';
import { isAtEnd, type Scroll } from '@/lib/scroll';
import { offsetOf, placeAt } from '@/lib/textPlace';
import type { LessonTracker } from '@/services/progress/lessonTracker';

const ROUNDING = 2;

/** Keeps a page's scrolling and the tracker's place in step, and says when the page's end has been on screen. */
export function useReading(
  tracker: LessonTracker,
  onEnd: (() => void) | undefined,
  scrollTo: (offset: number) => void,
) {
  const scrolled = useRef(false);
  const marks = useRef<number[]>([]);

  /** A visit that finds the place at the very end starts over. */
  function wantedOffset() {
    const { scrollRatio } = tracker.place();
    return scrollRatio === 1 && !scrolled.current ? 0 : offsetOf(marks.current, scrollRatio);
  }

  /** For whenever the text has flowed anew, as it does on loading and on turning the device. */
  function onLayout(measured: number[]) {
    marks.current = measured;
    scrollTo(wantedOffset());
  }

  function onScroll(scroll: Scroll) {
    const { scrollTop, scrollHeight, clientHeight } = scroll;
    const range = scrollHeight - clientHeight;
    if (range > 0 && Math.abs(scrollTop - Math.min(range, wantedOffset())) > ROUNDING) {
      scrolled.current = true;
      tracker.moveTo({ scrollRatio: isAtEnd(scroll) ? 1 : placeAt(marks.current, scrollTop) });
    }
    if (isAtEnd(scroll)) onEnd?.();
  }

  useRelocations(tracker, () => scrollTo(wantedOffset()));
  return { onLayout, onScroll };
}
