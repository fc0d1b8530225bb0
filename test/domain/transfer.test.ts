import { afterEach, expect, test, vi } from 'vitest';
import { withStallTimeout } from '@/services/media/transfer';

afterEach(() => vi.useRealTimers());

test('a transfer is stopped by 15 s of silence, but not by time that the app spent asleep', () => {
  vi.useFakeTimers();
  let signal;
  withStallTimeout({}, (options) => new Promise(() => (signal = options.signal)));

  vi.setSystemTime(Date.now() + 300_000);
  vi.advanceTimersByTime(15_000);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(15_000);
  expect(signal.aborted).toBe(true);
});
