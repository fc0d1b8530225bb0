import { dayIn } from '@pathlamp/domain/timeZones/days';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isoDay } from '@/lib/format';

const MINUTE = 60_000;

/** As each minute begins, and on coming to the front, since timers stop in the background. */
function watchClock(onTick: () => void) {
  const wait = () => setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  let timer = wait();
  function tick() {
    timer = wait();
    onTick();
  }
  const stopWatchingFocus = focusManager.subscribe(onTick);
  return () => {
    clearTimeout(timer);
    stopWatchingFocus();
  };
}

/** Renders a component again when what it reads from the clock changes. */
export function useClock<Reading extends string | number>(read: (now: Date) => Reading) {
  return useSyncExternalStore(watchClock, () => read(new Date()));
}

/** Today on the device's calendar. */
export const useToday = () => useClock(isoDay);

/** Today on a church's calendar. */
export const useTodayIn = (zone: string | null | undefined) => useClock((now) => dayIn(zone, now));
