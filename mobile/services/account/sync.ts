import type { SavedProgress } from '@pathlamp/domain/progress';
import { isWaiting, type ProgressQueue, type QueuedWrite } from '@/stores/progressQueue';
import { isPassing, Refused } from '../errors';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 120_000;

interface SyncParts {
  queue: ProgressQueue;
  send: (entry: QueuedWrite) => Promise<SavedProgress>;
  /** Must store what the server now holds: the write leaves the queue once this resolves. */
  onSaved: (entry: QueuedWrite, saved: SavedProgress) => Promise<void>;
  onRefused: () => void;
  onDrained: () => void;
}

/** Sends the queue in order, one run at a time. */
export function createSync({ queue, send, onSaved, onRefused, onDrained }: SyncParts) {
  let running: Promise<void> | undefined;
  let askedAgain = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  const next = () => (stopped ? undefined : queue.state.getState().entries.find(isWaiting));

  async function deliver(entry: QueuedWrite) {
    try {
      await onSaved(entry, await send(entry));
      await queue.remove(entry.key);
    } catch (error) {
      // After a 401 the write waits for this account's next sign-in.
      if (!(error instanceof Refused) || isPassing(error) || error.status === 401) throw error;
      await queue.setRefusal(entry.key, error.message);
      onRefused();
    }
  }

  async function drain() {
    try {
      for (let entry = next(); entry; entry = next()) {
        askedAgain = false;
        await deliver(entry);
        failures = 0;
      }
      onDrained();
    } catch {
      // A reconnect during a doomed request shouldn't have to sit out a long wait.
      if (askedAgain) failures = 0;
      const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
      if (!stopped) retry = setTimeout(() => void run(), wait);
    } finally {
      running = undefined;
    }
  }

  async function run() {
    askedAgain = true;
    clearTimeout(retry);
    if (next()) running ??= drain();
    await running;
  }

  function stop() {
    stopped = true;
    clearTimeout(retry);
  }

  return { run, stop };
}
