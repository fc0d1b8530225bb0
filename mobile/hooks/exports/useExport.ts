import { MEDIA_FORMATS } from '@pathlamp/domain/media';
import { getLocales } from 'expo-localization';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { DOUBLE_TAP_MS } from '@/constants/theme';
import { paperFor, type Stationery } from '@/documents/paper';
import { useClient, useServices } from '@/hooks/client/useServices';
import { readLogo } from '@/hooks/logos/useLogo';
import type { StoredFile } from '@/services/device/deviceFiles';
import { exportCache } from '@/services/exports/cache';
import { fileNameOf } from '@/services/exports/fileName';
import {
  type Anchor,
  type ExportFile,
  type ExportJob,
  type ExportProgress,
  MIME_TYPES,
  TapNeeded,
} from '@/services/exports/types';

const SLOW_AFTER_MS = 2000;
// iOS drops a share sheet that is asked for while another sheet is still opening.
const SHEET_OPENS_IN_MS = 500;

export type DescribeFile = (stationery: Stationery) => ExportFile | Promise<ExportFile>;

export type ExportState =
  | { step: 'resting' }
  | { step: 'working'; slow: boolean; progress?: ExportProgress }
  | { step: 'ready'; share: () => unknown }
  | { step: 'failed'; error: unknown; retry: () => unknown };

// One at a time in the whole app: Android throws at a second share while one is open.
let underWay: AbortSignal | undefined;

/** The one way out of the app for a file: it is written to the cache, then handed to `ShareFile`. */
export function useExport(control: RefObject<View | null>, onShared: () => void) {
  const { origin, shareFile } = useServices();
  const client = useClient();
  const { withToken, library } = client;
  const [state, setState] = useState<ExportState>({ step: 'resting' });
  const attempt = useRef<AbortController>(undefined);
  const pressedAt = useRef(0);
  useEffect(() => () => attempt.current?.abort(), []);

  async function copyMedia(media: StoredFile, job: ExportJob) {
    await library.media.open(media, { signal: job.signal, onProgress: (bytes) => job.onProgress({ bytes }) });
    return exportCache.copy(await library.files.addressOf(media.name), job);
  }

  function write(file: ExportFile, job: ExportJob) {
    if ('media' in file) return copyMedia(file.media, job);
    if (file.format === 'pdf') return exportCache.print(file.document, job);
    if (file.format === 'csv') return withToken((token) => exportCache.downloadCsv(file.url, token, job));
    return exportCache.write(file.text, job);
  }

  async function run(describe: DescribeFile, slow: boolean) {
    if (underWay?.aborted === false) return;
    const controller = new AbortController();
    const { signal } = controller;
    attempt.current = controller;
    underWay = signal;

    const update = (change: { slow?: true; progress?: ExportProgress }) => {
      if (!signal.aborted) setState((now) => ({ ...now, ...change }));
    };
    setState({ step: 'working', slow });
    let sheetOpened = Promise.resolve();
    const patience = setTimeout(() => {
      update({ slow: true });
      sheetOpened = new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_IN_MS));
    }, SLOW_AFTER_MS);
    let anchor: Anchor | undefined;
    control.current?.measureInWindow((x, y, width, height) => (anchor = { x, y, width, height }));

    // A retry keeps the sheet that offered it open.
    const fail = (error: unknown) => setState({ step: 'failed', error, retry: () => run(describe, true) });

    async function handOver(path: string, mime: string) {
      try {
        await shareFile(path, mime, anchor);
      } catch (error) {
        if (!(error instanceof TapNeeded)) throw error;
        const share = () => {
          setState({ step: 'working', slow: true });
          handOver(path, mime).catch(fail);
        };
        return setState({ step: 'ready', share });
      }
      setState({ step: 'resting' });
      onShared();
    }

    try {
      const file = await describe({
        origin,
        paper: paperFor(getLocales()[0]?.regionCode),
        readLogo: (logo) => readLogo(client, logo),
      });
      if (signal.aborted) return;
      const onProgress = (progress: ExportProgress) => update({ progress });
      const path = await write(file, { fileName: fileNameOf(file), signal, onProgress });
      clearTimeout(patience);
      await sheetOpened;
      if (signal.aborted) return;
      await handOver(path, 'media' in file ? MEDIA_FORMATS[file.format].mime : MIME_TYPES[file.format]);
    } catch (error) {
      if (!signal.aborted) fail(error);
    } finally {
      clearTimeout(patience);
      controller.abort();
    }
  }

  /** A small file can be out before the second tap of a double tap lands. */
  function share(describe: DescribeFile) {
    if (Math.abs(Date.now() - pressedAt.current) < DOUBLE_TAP_MS) return;
    pressedAt.current = Date.now();
    void run(describe, false);
  }

  function cancel() {
    attempt.current?.abort();
    setState({ step: 'resting' });
  }

  return { state, share, cancel };
}
