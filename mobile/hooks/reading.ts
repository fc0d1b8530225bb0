import { useRef } from 'react';
import type { LessonTracker } from '@/services/lessonTracker';

/** How far a page has scrolled and how far it can, in pixels. */
export interface Scroll {
  top: number;
  range: number;
}

/** A page ends in about this much blank space. */
const END_MARGIN = 32;
const ROUNDING = 2;

export const isAtEnd = ({ top, range }: Scroll) => range - top <= END_MARGIN;

/** Turns a page's scrolling into the tracker's place, and says when its end has been on screen. */
export function useReading(tracker: LessonTracker, onEnd: (() => void) | undefined) {
  const scrolled = useRef(false);

  /** A visit that finds the place at the very end starts over. */
  function ratio() {
    const { scrollRatio } = tracker.place();
    return scrollRatio === 1 && !scrolled.current ? 0 : scrollRatio;
  }

  function onScroll(scroll: Scroll) {
    const { top, range } = scroll;
    if (range > 0 && Math.abs(top - ratio() * range) > ROUNDING) {
      scrolled.current = true;
      tracker.moveTo({ scrollRatio: isAtEnd(scroll) ? 1 : Math.max(0, top / range) });
    }
    if (isAtEnd(scroll)) onEnd?.();
  }

  return { ratio, onScroll };
}
