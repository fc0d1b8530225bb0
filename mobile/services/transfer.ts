import { TIMEOUT_MS } from './api';
import { Unreachable } from './errors';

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
) {
  if (signal?.aborted) throw new Cancelled();
  const controller = new AbortController();
  const abort = () => controller.abort();
  let stall = setTimeout(abort, TIMEOUT_MS);
  let running = true;
  signal?.addEventListener('abort', abort);
  try {
    return await transfer({
      signal: controller.signal,
      onProgress(bytes) {
        // A throttled report can arrive after the end.
        if (!running) return;
        clearTimeout(stall);
        stall = setTimeout(abort, TIMEOUT_MS);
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
