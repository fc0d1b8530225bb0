import {
  hasRoom,
  mediaApi,
  type MediaKind,
  problemWithFile,
  storageFullMessage,
  TOO_LARGE_MESSAGE,
  type UploadedMedia,
} from '@pathlamp/domain/media';
import { translate } from '@pathlamp/locales/message';
import { useEffect, useRef, useState } from 'react';
import { useClient, useServices } from '@/hooks/client/useServices';
import { t } from '@/lib/i18n';
import { Refused } from '@/services/api/errors';
import { pickDocument, type PickedFile } from '@/services/media/pickDocument';
import { pickFromLibrary } from '@/services/media/pickFromLibrary';
import { shrinkRecording } from '@/services/media/shrinkRecording';
import type { TransferOptions } from '@/services/media/transfer';

/** A file on the server. Only the device that sent it knows its name. */
export type Attachment = UploadedMedia & { name?: string };

type UploadState =
  | { phase: 'idle' }
  | { phase: 'picking' }
  | { phase: 'denied'; kind: MediaKind }
  | { phase: 'oversized'; file: PickedFile }
  | { phase: 'shrinking'; file: PickedFile; percent: number }
  | { phase: 'sending'; file: PickedFile; sentBytes: number }
  | { phase: 'failed'; file?: PickedFile; error: unknown }
  | { phase: 'interrupted'; name: string };

/** Where an upload is noted while it runs, so that a restart can't end it unnoticed. A draft form is one. */
interface UploadRecord {
  unfinishedUpload?: string;
  noteUpload: (name: string | undefined) => void;
}

const IDLE = { phase: 'idle' } as const;

function pickByKind(kind: MediaKind) {
  return kind === 'image' || kind === 'video' ? pickFromLibrary(kind) : pickDocument(kind);
}

/** Picks one file at a time and sends it. Starting another, or leaving the screen, stops the one under way. */
export function useFileSending<Sent>(
  transfer: (file: PickedFile, options: Required<TransferOptions>) => Promise<Sent>,
  onSent: (sent: Sent) => void,
  record?: UploadRecord,
) {
  const [state, setState] = useState<UploadState>(
    record?.unfinishedUpload ? { phase: 'interrupted', name: record.unfinishedUpload } : IDLE,
  );
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function begin(first: UploadState) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    setState(first);
    record?.noteUpload(undefined);
    return { signal, report: (next: UploadState) => void (signal.aborted || setState(next)) };
  }

  async function send(file: PickedFile, deliver = onSent) {
    const { signal, report } = begin({ phase: 'sending', file, sentBytes: 0 });
    const onProgress = (sentBytes: number) => report({ phase: 'sending', file, sentBytes });
    try {
      const problem = problemWithFile(file);
      if (problem === TOO_LARGE_MESSAGE && file.kind === 'audio') return report({ phase: 'oversized', file });
      if (problem) throw new Refused(400, 'invalid', translate(t, problem));
      record?.noteUpload(file.name);
      const sent = await transfer(file, { signal, onProgress });
      if (signal.aborted) return;
      deliver(sent);
      record?.noteUpload(undefined);
      report(IDLE);
    } catch (error) {
      report({ phase: 'failed', file, error });
    }
  }

  async function shrink(file: PickedFile) {
    const { signal, report } = begin({ phase: 'shrinking', file, percent: 0 });
    let percent = 0;
    function onProgress(share: number) {
      if (share * 100 < percent + 1) return;
      percent = Math.floor(share * 100);
      report({ phase: 'shrinking', file, percent });
    }
    try {
      record?.noteUpload(file.name);
      const smaller = await shrinkRecording?.(file, { signal, onProgress });
      if (smaller && !signal.aborted) await send(smaller);
    } catch (error) {
      report({ phase: 'failed', file, error });
    }
  }

  async function choose(kind: MediaKind, picker: typeof pickByKind) {
    const { signal, report } = begin({ phase: 'picking' });
    try {
      const picked = await picker(kind);
      if (picked === 'denied') report({ phase: 'denied', kind });
      else if (picked && !signal.aborted) void send(picked);
      else report(IDLE);
    } catch (error) {
      report({ phase: 'failed', error });
    }
  }

  return {
    state,
    busy: ['picking', 'shrinking', 'sending'].includes(state.phase),
    failed: ['failed', 'interrupted', 'oversized'].includes(state.phase),
    shrink: shrinkRecording && shrink,
    /** Resolves when the picker has closed. */
    pick: (kind: MediaKind) => choose(kind, pickByKind),
    pickFromFiles: (kind: MediaKind) => choose(kind, pickDocument),
    send,
    cancel: () => void begin(IDLE),
  };
}

/** Sends a file for a course, which counts against its sender's storage. */
export function useUpload(onUploaded: (attachment: Attachment) => void, record?: UploadRecord) {
  const { media } = useServices();
  const client = useClient();
  async function store(file: PickedFile, options: Required<TransferOptions>): Promise<Attachment> {
    const storage = await client.call(mediaApi.storage, {});
    if (!hasRoom(storage, file.bytes))
      throw new Refused(413, 'storage_full', translate(t, storageFullMessage(storage)));
    return { ...(await client.withToken((token) => media.upload(file, token, options))), name: file.name };
  }
  return useFileSending(store, onUploaded, record);
}

export type Upload = ReturnType<typeof useUpload>;

/** An upload of any kind, as its status line sees it. */
export type Sending = Omit<Upload, 'send'> & { send: (file: PickedFile) => unknown };
