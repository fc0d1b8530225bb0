import { useRef } from 'react';
import type { LessonTracker } from '@/services/lessonTracker';

/** How far a page has scrolled, how tall it is, and how much of it shows. */
export type Scroll = Pick<Element, 'scrollTop' | 'scrollHeight' | 'clientHeight'>;

/** A page ends in about this much blank space. */
const END_MARGIN = 32;
const ROUNDING = 2;

export function isAtEnd({ scrollTop, scrollHeight, clientHeight }: Scroll) {
  return scrollHeight - clientHeight - scrollTop <= END_MARGIN;
}

/**
 * Turns a page's scrolling into the tracker's place, and says when its end has been on screen.
 * The place is the share of the page above the screen, which holds at any size of text or screen.
 */
export function useReading(
  tracker: LessonTracker,
  onEnd: (() => void) | undefined,
  scrollTo: (ratio: number) => void,
) {
  const scrolled = useRef(false);
  const height = useRef<number>(undefined);

  /** A visit that finds the place at the very end starts over. */
  function ratio() {
    const { scrollRatio } = tracker.place();
    return scrollRatio === 1 && !scrolled.current ? 0 : scrollRatio;
  }

  const goToPlace = () => scrollTo(ratio());

  function onScroll(scroll: Scroll) {
    const { scrollTop, scrollHeight, clientHeight } = scroll;
    // Turning the device flows the text anew, which is no move of the reader's.
    const reflowed = scrollHeight !== (height.current ?? scrollHeight);
    height.current = scrollHeight;
    if (reflowed) return goToPlace();

    const range = scrollHeight - clientHeight;
    if (range > 0 && Math.abs(scrollTop - Math.min(range, ratio() * scrollHeight)) > ROUNDING) {
      scrolled.current = true;
      tracker.moveTo({ scrollRatio: isAtEnd(scroll) ? 1 : Math.max(0, scrollTop / scrollHeight) });
    }
    if (isAtEnd(scroll)) onEnd?.();
  }

  return { goToPlace, onScroll };
}
