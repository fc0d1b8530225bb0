import { File } from 'expo-file-system';
import { t } from '@/lib/i18n';
import { DiskFull, Refused, Unreachable } from '@/services/api/errors';
import type { MediaSource } from './media';
import { type TransferOptions, withStallTimeout } from './transfer';

/** The native download tells why it failed only in its message. */
export function explainFailure({ message }: Error) {
  if (/ENOSPC|no space|enough space/i.test(message)) return new DiskFull();
  const status = /(?:has status:?|HTTP) (\d{3})/.exec(message)?.[1];
  return status
    ? new Refused(Number(status), 'download_refused', t('common.downloadRefused'))
    : new Unreachable();
}

export const PARTIAL = '.part';

/** Streams a reply to a phone's disk. It takes the target's name only once it is whole and passes `isRight`. */
export async function downloadFile(
  { uri, headers }: MediaSource,
  target: File,
  { isRight, ...options }: TransferOptions & { isRight: (file: File) => boolean },
) {
  const partial = () => new File(target.uri + PARTIAL);
  try {
    await withStallTimeout(options, ({ signal, onProgress }) =>
      File.downloadFileAsync(uri, partial(), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      }).catch((error: Error) => Promise.reject(explainFailure(error))),
    );
    // The reply's headers are out of reach, so only its content can show that a Wi-Fi login page answered.
    if (!isRight(partial())) throw new Unreachable();
    await partial().move(target, { overwrite: true });
  } finally {
    if (partial().exists) partial().delete();
  }
}
