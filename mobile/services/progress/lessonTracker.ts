import type { LessonProgress, Place } from '@pathlamp/domain/progress';
import { joinSpans, secondsToUnlock, type Span } from '@pathlamp/domain/progress/playback';
import { createStore } from 'zustand/vanilla';

export const SAVE_EVERY_MS = 10_000;
/** How far a playhead may run ahead of the clock before that counts as a seek. */
const DRIFT_SEC = 1;
const SEEK_SETTLES_SEC = 2;

export type TrackedProgress = Omit<LessonProgress, 'completedAt'>;

interface TrackerParts {
  progress: LessonProgress;
  durationSec: number | null;
  /** Resolves to whether the progress was stored. */
  save: (progress: TrackedProgress) => Promise<boolean>;
}

const placeOf = ({ positionSec, scrollRatio, page }: Place): Place => ({ positionSec, scrollRatio, page });
const differs = (a: Place, b: Place) => JSON.stringify(placeOf(a)) !== JSON.stringify(placeOf(b));

/** Owns one visit to a lesson: where the learner is, what has played, and whether they may mark it complete. */
export function createLessonTracker({ progress, durationSec, save }: TrackerParts) {
  const state = createStore(() => ({
    unlocked: progress.unlocked,
    played: progress.played,
    durationSec,
    /** Counts the times that a newer place came from another device. */
    relocations: 0,
  }));
  let place = placeOf(progress);
  let playhead: { second: number; at: number; rate: number; seeking: boolean } | undefined;
  let moved = false;
  let unsaved = false;
  let savedAt = performance.now();

  async function store(completed: boolean) {
    unsaved = false;
    savedAt = performance.now();
    const { played, unlocked } = state.getState();
    const stored = await save({ ...place, played, unlocked, completed });
    unsaved ||= !stored;
    return stored;
  }

  function flush() {
    if (unsaved) void store(false);
  }

  function moveTo(change: Partial<Place>) {
    if (!differs(place, { ...place, ...change })) return;
    place = { ...place, ...change };
    moved = unsaved = true;
  }

  function unlock() {
    if (state.getState().unlocked) return;
    state.setState({ unlocked: true });
    unsaved = true;
    // Until the learner moves, a newer place may still be on its way from the server.
    if (moved) flush();
  }

  function count(spans: Span[], duration = state.getState().durationSec) {
    const played = joinSpans([...state.getState().played, ...spans]);
    state.setState({ played, durationSec: duration });
    if (duration && secondsToUnlock(played, duration) === 0) unlock();
  }

  /** Takes a report of the playhead, with a rate of 0 while paused. Says whether to believe it. */
  function reportPlayhead(second: number, rate: number) {
    if (!playhead) return false;
    const at = performance.now();
    const elapsed = (at - playhead.at) / 1000;
    const step = second - playhead.second;
    const reach = playhead.rate && elapsed * Math.max(playhead.rate, rate);
    const natural = step >= -DRIFT_SEC && step <= reach + DRIFT_SEC;
    // A player goes on reporting its old position, or 0, for a moment after a seek.
    if (playhead.seeking && !natural && (second === 0 || elapsed < SEEK_SETTLES_SEC)) return false;

    const [from, to] = [Math.floor(playhead.second), Math.floor(second)];
    if (from !== to) moveTo({ positionSec: to });
    if (natural && playhead.rate > 0 && to > from) count([[from, to]]);
    playhead = { second, at, rate, seeking: false };
    // Android's timers stop in the background, while these reports go on.
    if (at - savedAt >= SAVE_EVERY_MS) flush();
    return true;
  }

  return {
    state,
    place: () => place,
    moveTo,
    unlock,
    flush,
    reportPlayhead,
    complete: () => store(true),
    setDuration: (seconds: number) => count([], seconds),

    /** Call before moving the playhead, so that the jump earns nothing. Nothing is tracked before the first. */
    seeking(second: number) {
      playhead = { second, at: performance.now(), rate: playhead?.rate ?? 0, seeking: true };
    },

    /** Takes in what the server now knows. Its place is followed only while the learner hasn't moved. */
    adopt(latest: LessonProgress) {
      if (latest.unlocked) state.setState({ unlocked: true });
      count(latest.played);
      if (moved || !differs(place, latest)) return;
      place = placeOf(latest);
      state.setState(({ relocations }) => ({ relocations: relocations + 1 }));
    },
  };
}

export type LessonTracker = ReturnType<typeof createLessonTracker>;
