import { useStore } from 'zustand';
import { useClient } from '@/hooks/client/useServices';
import type { StoredFile } from '@/services/device/deviceFiles';
import { type Download, needsPdfReader, pinnedBy } from '@/services/offline/downloads';
import { useConnection } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';

const sizeOf = (files: StoredFile[]) => files.reduce((sum, { bytes }) => sum + bytes, 0);

/** What large transfers are waiting for, if anything. */
export function useDownloadHold() {
  const { online, onMobileData } = useConnection();
  const wifiOnly = usePreferences((preferences) => preferences.wifiOnly);
  if (!online) return 'connection';
  return wifiOnly && onMobileData ? 'wifi' : undefined;
}

export function useDownloadStatus(download: Download) {
  const { downloads, media } = useClient().library;
  const { wanted, active, failures, hasPdfReader } = useStore(downloads.state);
  const { held } = useStore(media.state);
  const hold = useDownloadHold();

  function stageOf() {
    if (!wanted.some(({ id }) => id === download.id)) return 'absent';
    if (downloads.isWhole(download) && (hasPdfReader || !needsPdfReader(download))) return 'whole';
    if (failures[download.id]) return 'failed';
    return hold ?? 'running';
  }

  const totalBytes = sizeOf(download.files);
  const arriving = active?.id === download.id ? active.fileBytes : 0;
  const doneBytes = Math.min(
    totalBytes,
    sizeOf(download.files.filter(({ name }) => held.has(name))) + arriving,
  );
  const percent = totalBytes && Math.floor((doneBytes / totalBytes) * 100);
  return { stage: stageOf(), totalBytes, doneBytes, percent, failure: failures[download.id] } as const;
}

export function useDownloads() {
  const { downloads, media } = useClient().library;
  const wanted = useStore(downloads.state, (state) => state.wanted);
  const pinned = pinnedBy(wanted);
  const played = [...useStore(media.state).held].filter(([name]) => !pinned.has(name));
  return { wanted, playedBytes: sizeOf(played.map(([name, bytes]) => ({ name, bytes }))) };
}
