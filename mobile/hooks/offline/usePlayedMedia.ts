import { maxBytes } from '@pathlamp/domain/media';
import { secondsToUnlock } from '@pathlamp/domain/progress/playback';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useClient } from '@/hooks/client/useServices';
import type { StoredFile } from '@/services/device/deviceFiles';
import type { LessonTracker } from '@/services/progress/lessonTracker';
import { useDownloadHold } from './useDownloads';

/**
 * Whether the player itself keeps what it streams. A browser's can't. iOS's refuses audio, and stores an
 * error reply as if it were video, so a try `afresh` goes round it.
 */
export function playerCaches({ isAudio, afresh }: { isAudio: boolean; afresh: boolean }) {
  return Platform.OS === 'android' || (Platform.OS === 'ios' && !isAudio && !afresh);
}

/** Copies a recording to the device once it plays. A large one must first be played through, where downloads may run. */
export function useKeepPlayed({ name, bytes }: StoredFile, tracker: LessonTracker, playing: boolean) {
  const { media } = useClient().library;
  const playedThrough = useStore(
    tracker.state,
    ({ played, durationSec }) => durationSec !== null && secondsToUnlock(played, durationSec) === 0,
  );
  const hold = useDownloadHold();
  const wanted = playing && (bytes <= maxBytes('audio') || (playedThrough && !hold));
  useEffect(() => {
    // It streams just as well without the copy.
    if (wanted) media.keep({ name, bytes }).catch(() => undefined);
  }, [media, name, bytes, wanted]);
}
