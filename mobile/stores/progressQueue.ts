import { joinSpans, MAX_SPANS, type Span } from '@pathlamp/domain/playback';
import type { ProgressWrite } from '@pathlamp/domain/progress';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import type { Shelf } from '@/services/deviceStore';

export interface QueuedWrite {
  /** Its name on the device, and its idempotency key. */
  key: string;
  /** Counted rather than timed, since the device's clock may jump. */
  order: number;
  courseId: string;
  /** The course's length, as far as the learner knew. */
  lessonCount: number;
  lessonTitle: string;
  write: ProgressWrite;
  /** The server's message, once it has refused the write. */
  refusal?: string;
}

type NewWrite = Omit<QueuedWrite, 'key' | 'order'>;

function longestSpans(spans: Span[]) {
  const byLength = joinSpans(spans).sort((a, b) => b[1] - b[0] - (a[1] - a[0]));
  return joinSpans(byLength.slice(0, MAX_SPANS));
}

/** The newest place, with all that the writes it replaces had earned. */
function absorb(older: ProgressWrite[], newest: ProgressWrite): ProgressWrite {
  const all = [...older, newest];
  return {
    ...all.reduce((merged, write) => ({ ...merged, ...write })),
    played: longestSpans(all.flatMap(({ played = [] }) => played)),
    unlocked: all.some(({ unlocked }) => unlocked),
  };
}

export function isWaiting(entry: QueuedWrite) {
  return entry.refusal === undefined;
}

/** An account's unsent progress. Each change is on the device before it shows in `state`. */
export async function openProgressQueue(
  shelf: Shelf<QueuedWrite>,
  waysToMakeRoom: (() => Promise<unknown>)[],
) {
  const read = async () =>
    (await shelf.readAll()).map(([, entry]) => entry).sort((a, b) => a.order - b.order);
  const stored = await read();
  const state = createStore(() => ({ entries: stored }));
  let lastChange: Promise<unknown> = Promise.resolve();

  /** Changes take turns, so that each sees the one before. */
  function change(work: (entries: QueuedWrite[]) => Promise<QueuedWrite[]>) {
    const done = lastChange.then(async () =>
      state.setState({ entries: await work(state.getState().entries) }),
    );
    lastChange = done.catch(() => undefined);
    return done;
  }

  async function store(entry: QueuedWrite, [makeRoom, ...furtherWays] = waysToMakeRoom) {
    try {
      await shelf.write(entry.key, entry);
    } catch (error) {
      if (!makeRoom) throw error;
      await makeRoom().catch(() => undefined);
      await store(entry, furtherWays);
    }
  }

  return {
    state,

    /** Takes in what a browser's other tabs have queued or sent. */
    reread: () => change(read),

    add: (added: NewWrite) =>
      change(async (entries) => {
        const replaced = entries.filter(
          ({ write }) => write.lessonId === added.write.lessonId && !write.completed,
        );
        const write = absorb(
          replaced.map((entry) => entry.write),
          added.write,
        );
        const entry = { ...added, write, key: randomUUID(), order: (entries.at(-1)?.order ?? 0) + 1 };
        await store(entry);
        await shelf.remove(replaced.map(({ key }) => key));
        return [...entries.filter((other) => !replaced.includes(other)), entry];
      }),

    remove: (key: string) =>
      change(async (entries) => {
        await shelf.remove([key]);
        return entries.filter((entry) => entry.key !== key);
      }),

    /** Sets a write aside with the server's message or, without one, puts it back in line. */
    setRefusal: (key: string, refusal: string | undefined) =>
      change(async (entries) => {
        const changed = entries.map((entry) => (entry.key === key ? { ...entry, refusal } : entry));
        for (const entry of changed) if (entry.key === key) await store(entry);
        return changed;
      }),
  };
}

export type ProgressQueue = Awaited<ReturnType<typeof openProgressQueue>>;
