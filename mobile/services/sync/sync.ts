import { isRetryable, Refused } from '@/services/api/errors';
import type { WriteQueue } from './queue';
import { isSendable, type QueuedWrite, type WriteKind } from './writes';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 120_000;

interface SyncParts {
  queue: WriteQueue;
  kinds: WriteKind[];
  /** Resolves once the cached reads are on the device. Only then does a write leave the queue. */
  onSent: () => Promise<unknown>;
  onRefused: () => void;
  onDrained: () => void;
}

/** Sends the queue in order, one run at a time. */
export function createSync({ queue, kinds, onSent, onRefused, onDrained }: SyncParts) {
  let running: Promise<void> | undefined;
  let askedAgain = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  const kindOf = (write: QueuedWrite) => kinds.find(({ name }) => name === write.kind);

  function next() {
    const { writes } = queue.state.getState();
    // A kind that this release doesn't know belongs to a newer one in another tab.
    return stopped ? undefined : writes.find((write) => kindOf(write) && isSendable(write, writes));
  }

  async function deliver(entry: QueuedWrite) {
    try {
      await kindOf(entry)?.send(entry.payload, entry.key);
      await onSent();
      await queue.remove(entry.key);
    } catch (error) {
      // After a 401 the write waits for this account's next sign-in.
      if (!(error instanceof Refused) || isRetryable(error) || error.status === 401) throw error;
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
