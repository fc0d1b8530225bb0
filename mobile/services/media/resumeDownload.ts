import { DownloadTask, type DownloadTaskOptions, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { DiskFull, isRetryable, Unreachable } from '@/services/api/errors';
import type { DownloadOptions } from '@/services/device/deviceFiles';
import { explainFailure, PARTIAL } from './downloadFile';
import type { MediaSource } from './media';
import { Cancelled, withStallTimeout } from './transfer';

// Android writes to the partial file as it goes, and resumes from that file's length after any stop. iOS keeps the
// bytes to itself, carries on under the lock screen and through drops, and on a pause gives a note to resume from.
const partialOf = ({ uri }: File) => new File(uri + PARTIAL);
const noteOf = ({ uri }: File) => new File(`${uri}.note${PARTIAL}`);

export const arrivedBytes = (target: File) => partialOf(target).size;

export function discardArrived(target: File) {
  for (const file of [partialOf(target), noteOf(target)]) if (file.exists) file.delete();
}

async function resumeDataOf(target: File) {
  if (Platform.OS === 'android') return arrivedBytes(target) > 0 ? String(arrivedBytes(target)) : undefined;
  return noteOf(target).exists ? noteOf(target).text() : undefined;
}

async function transfer(source: MediaSource, target: File, wishes: Required<DownloadOptions>): Promise<void> {
  const { signal, onProgress, awaited } = wishes;
  const resumeData = await resumeDataOf(target);
  if (signal.aborted) throw new Cancelled();
  const options: DownloadTaskOptions = {
    headers: source.headers,
    // A background session waits for a connection, where someone who is looking should be told at once.
    sessionType: awaited ? 'foreground' : 'background',
    onProgress({ bytesWritten }) {
      // Android forgets a pause that comes before its request has begun.
      if (signal.aborted && Platform.OS === 'android') pause();
      onProgress(bytesWritten);
    },
  };
  const saved = { url: source.uri, fileUri: partialOf(target).uri, isDirectory: false, resumeData };
  const task = resumeData
    ? DownloadTask.fromSavable(saved, options)
    : new DownloadTask(saved.url, partialOf(target), options);
  // Never `cancel`, which loses what has arrived, and on Android may leave its promise waiting for ever.
  function pause() {
    if (task.state === 'active') task.pause();
  }

  signal.addEventListener('abort', pause);
  try {
    if (await (resumeData ? task.resumeAsync() : task.downloadAsync())) return;
  } catch (error) {
    if (!noteOf(target).exists) throw explainFailure(error as Error);
    // The note holds the token of its day, and points at bytes that the system may have purged.
    discardArrived(target);
    return await transfer(source, target, wishes);
  } finally {
    signal.removeEventListener('abort', pause);
  }
  const note = Platform.OS === 'ios' && task.savable().resumeData;
  if (note) noteOf(target).write(note);
  throw new Cancelled();
}

/** Brings a stored file to a phone's disk, from wherever an earlier try stopped. It gets its name only when whole. */
export async function resumeDownload(
  source: MediaSource,
  target: File,
  bytes: number,
  { awaited = false, ...options }: DownloadOptions,
) {
  try {
    if (arrivedBytes(target) !== bytes)
      await withStallTimeout(options, (watched) => transfer(source, target, { ...watched, awaited }));
  } catch (error) {
    if (error instanceof DiskFull || !isRetryable(error)) discardArrived(target);
    throw error;
  }
  // The reply's headers are out of reach, so only its size can show that a Wi-Fi login page answered.
  const whole = arrivedBytes(target) === bytes;
  if (whole) await partialOf(target).move(target, { overwrite: true });
  discardArrived(target);
  if (!whole) throw new Unreachable();
}
