import { maxBytes } from '@pathlamp/domain/media';
import { secondsToUnlock } from '@pathlamp/domain/progress/playback';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useClient } from '@/hooks/client/useServices';
import type { StoredFile } from '@/services/device/deviceFiles';
import type { LessonTracker } from '@/services/progress/lessonTracker';
import { knowsMobileData } from '@/stores/connection';
import { useDownloadHold } from './useDownloads';

const isSmall = ({ bytes }: StoredFile) => bytes <= maxBytes('audio');

/**
 * Whether the player itself keeps what it streams. A browser's can't. iOS's refuses audio, holds a whole reply in
 * memory, gives up after 5 s of silence, and stores an error reply as if it were video, so a try `afresh` goes round it.
 */
export function playerCaches(file: StoredFile, { isAudio, afresh }: { isAudio: boolean; afresh: boolean }) {
  return Platform.OS === 'android' || (Platform.OS === 'ios' && isSmall(file) && !isAudio && !afresh);
}

/**
 * Copies a recording to the device once it plays. A large one would starve its own stream, so it waits until it has
 * been played through or, on a phone, left. Returns true where it is the learner who must say, as it may cost them data.
 */
export function useKeepPlayed({ name, bytes }: StoredFile, tracker: LessonTracker, playing: boolean) {
  const { media, playedVideos } = useClient().library;
  const playedThrough = useStore(
    tracker.state,
    ({ played, durationSec }) => durationSec !== null && secondsToUnlock(played, durationSec) === 0,
  );
  useEffect(() => {
    if (!playing) return;
    const file = { name, bytes };
    // It streams just as well without the copy.
    if (isSmall(file)) media.keep(file).catch(() => undefined);
    else if (playedThrough && knowsMobileData()) void playedVideos.add(file);
    else if (Platform.OS !== 'web') return () => void playedVideos.add(file);
  }, [media, playedVideos, name, bytes, playing, playedThrough]);
  const askedFor = useStore(playedVideos.asked, (asked) => name in asked);
  return askedFor || (playing && playedThrough && !isSmall({ name, bytes }) && !knowsMobileData());
}

/** Copies the large videos that were played, one at a time, whenever downloads may run. */
export function useCopyPlayedVideos() {
  const { playedVideos } = useClient().library;
  const next = useStore(playedVideos.state, ({ waiting }) => waiting[0]);
  const hold = useDownloadHold();
  useEffect(() => {
    if (!next || hold) return;
    const copying = new AbortController();
    void playedVideos.copy(next, copying.signal);
    return () => copying.abort();
  }, [playedVideos, next, hold]);
}
