import { Unreachable } from '@/services/api/errors';
import { TIMEOUT_MS } from '@/services/api/httpApi';

/** A timer this late slept with the app, while iOS may have carried the transfer on. */
const OVERSLEPT_MS = 2000;

/** The person stopped a transfer. */
export class Cancelled extends Error {}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (bytes: number) => void;
}

/** Runs an upload or download that may take any time, as long as it never stands still for 15 s. */
export async function withStallTimeout<Result>(
  { signal, onProgress }: TransferOptions,
  transfer: (options: Required<TransferOptions>) => Promise<Result>,
  patienceAfter: (bytes: number) => number = () => TIMEOUT_MS,
) {
  if (signal?.aborted) throw new Cancelled();
  const controller = new AbortController();
  const abort = () => controller.abort();
  function watch(bytes: number): ReturnType<typeof setTimeout> {
    const due = Date.now() + patienceAfter(bytes);
    return setTimeout(() => {
      if (Date.now() - due > OVERSLEPT_MS) stall = watch(bytes);
      else abort();
    }, patienceAfter(bytes));
  }
  let stall = watch(0);
  let running = true;
  signal?.addEventListener('abort', abort);
  try {
    return await transfer({
      signal: controller.signal,
      onProgress(bytes) {
        // A throttled report can arrive after the end.
        if (!running) return;
        clearTimeout(stall);
        stall = watch(bytes);
        onProgress?.(bytes);
      },
    });
  } catch (error) {
    if (signal?.aborted) throw new Cancelled();
    throw controller.signal.aborted ? new Unreachable(true) : error;
  } finally {
    running = false;
    clearTimeout(stall);
    signal?.removeEventListener('abort', abort);
  }
}
