import type { LessonProgress, Place } from '@pathlamp/domain/progress';
import { joinSpans, secondsToUnlock, type Span } from '@pathlamp/domain/progress/playback';
import { createStore } from 'zustand/vanilla';

export const SAVE_EVERY_MS = 10_000;
/** How far a playhead may run ahead of the clock before that counts as a seek. */
const DRIFT_SEC = 1;
const SEEK_SETTLES_SEC = 2;

export const PLACE_PARTS = ['positionSec', 'scrollRatio', 'page'] as const;

/** It holds only those parts of the place that have moved, since another device may know better about the rest. */
export type TrackedProgress = Omit<LessonProgress, 'completedAt' | keyof Place> & Partial<Place>;

/** What a view knows about what is left to do: one last thing, or that reading would do as well as playing. */
export type Hint = 'text' | 'picture' | 'pageEnd' | 'orRead';

/** A lesson that is `granted`, as by a meeting, counts as unlocked, but is never reported as the learner's own doing. */
export type KnownProgress = LessonProgress & { granted?: boolean };

interface TrackerParts {
  progress: KnownProgress;
  durationSec: number | null;
  /** Resolves to whether the progress was stored. */
  save: (progress: TrackedProgress) => Promise<boolean>;
}

const placeOf = ({ positionSec, scrollRatio, page }: Place): Place => ({ positionSec, scrollRatio, page });
function partsThatDiffer(
  place: Place,
  other: Partial<Place>,
  among: readonly (keyof Place)[] = PLACE_PARTS,
): Partial<Place> {
  const parts = among.filter((part) => other[part] !== undefined && other[part] !== place[part]);
  return Object.fromEntries(parts.map((part) => [part, other[part]]));
}

const isEmpty = (parts: Partial<Place>) => Object.keys(parts).length === 0;

/** Owns one visit to a lesson: where the learner is, what has played, and whether they may mark it complete. */
export function createLessonTracker({ progress, durationSec, save }: TrackerParts) {
  const state = createStore(() => ({
    unlocked: progress.unlocked || progress.granted === true,
    played: progress.played,
    durationSec,
    /** Counts the times that a newer place came from another device. */
    relocations: 0,
    hint: undefined as Hint | undefined,
  }));
  let earned = progress.unlocked;
  let place = placeOf(progress);
  let playhead: { second: number; at: number; rate: number; seeking: boolean } | undefined;
  let moved: Partial<Place> = {};
  let unsavedParts: Partial<Place> = {};
  let unsaved = false;
  let savedAt = performance.now();

  async function store(completed: boolean) {
    unsaved = false;
    savedAt = performance.now();
    const { played } = state.getState();
    const parts = unsavedParts;
    unsavedParts = {};
    const stored = await save({ ...parts, played, unlocked: earned, completed });
    if (!stored) unsavedParts = { ...parts, ...unsavedParts };
    unsaved ||= !stored;
    return stored;
  }

  function flush() {
    if (unsaved) void store(false);
  }

  function moveTo(change: Partial<Place>) {
    const parts = partsThatDiffer(place, change);
    if (isEmpty(parts)) return;
    place = { ...place, ...parts };
    moved = { ...moved, ...parts };
    unsavedParts = { ...unsavedParts, ...parts };
    unsaved = true;
  }

  function unlock() {
    if (earned) return;
    earned = true;
    state.setState({ unlocked: true });
    unsaved = true;
    // A lesson that unlocks as it opens is saved with whatever the learner does next.
    if (!isEmpty(moved)) flush();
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

    /** Takes in what the server now knows. Each part of its place is followed until the learner moves that part. */
    adopt(latest: KnownProgress) {
      earned ||= latest.unlocked;
      if (earned || latest.granted) state.setState({ unlocked: true });
      count(latest.played);
      const parts = partsThatDiffer(
        place,
        latest,
        PLACE_PARTS.filter((part) => !(part in moved)),
      );
      if (isEmpty(parts)) return;
      place = { ...place, ...parts };
      state.setState(({ relocations }) => ({ relocations: relocations + 1 }));
    },
  };
}

export type LessonTracker = ReturnType<typeof createLessonTracker>;
