import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

function everyFewSeconds(look: () => void) {
  const timer = setInterval(look, 5000);
  return () => clearInterval(timer);
}

/** Whole minutes left until a moment, counting down to 0. */
export function useMinutesUntil(moment: string | null) {
  return useSyncExternalStore(everyFewSeconds, () =>
    moment ? Math.max(0, Math.ceil((Date.parse(moment) - Date.now()) / MINUTE_MS)) : 0,
  );
}
