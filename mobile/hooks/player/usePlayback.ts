import { startingSecond } from '@pathlamp/domain/progress/playback';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus, type VideoSource } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useRelocations } from '@/hooks/progress/useLessonTracker';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { TIMEOUT_MS } from '@/services/api/httpApi';
import type { LessonTracker } from '@/services/progress/lessonTracker';
import { setPreferences, usePreferences } from '@/stores/preferences';

const RATES = [1, 1.25, 1.5, 2, 0.75];

/** A player is a native object, steered by setting its properties. */
function steer(player: VideoPlayer, properties: Partial<VideoPlayer>) {
  Object.assign(player, properties);
}

/** On iOS, setting a rate also starts the player. */
function setRate(player: VideoPlayer, playbackRate: number, { paused }: { paused: boolean }) {
  steer(player, { playbackRate });
  if (paused) player.pause();
}

/** Plays a recording from the tracker's place, and tells the tracker what plays. */
export function usePlayback(source: VideoSource, tracker: LessonTracker, { isAudio }: { isAudio: boolean }) {
  const rate = usePreferences((preferences) => preferences.playbackRate);
  const duration = useStore(tracker.state, (state) => state.durationSec);
  const player = useVideoPlayer(source, (created) => {
    steer(created, {
      timeUpdateEventInterval: 0.5,
      preservesPitch: true,
      staysActiveInBackground: isAudio,
      showNowPlayingNotification: isAudio,
    });
    setRate(created, rate, { paused: true });
  });
  const savedSecond = () => startingSecond(tracker.place().positionSec, tracker.state.getState().durationSec);
  const [second = savedSecond(), setSecond] = useState<number>();
  const [status, setStatus] = useState<VideoPlayerStatus>('loading');
  const [playing, setPlaying] = useState(false);
  const [started, setStarted] = useState(false);
  const loaded = useRef<VideoPlayer>(undefined);

  function movePlayhead(target: number) {
    tracker.seeking(target);
    steer(player, { currentTime: target });
  }

  function goTo(target: number) {
    setSecond(target);
    if (loaded.current === player) movePlayhead(target);
  }

  /** A player guesses the length of an MP3 that doesn't state it, and may guess far more than the server counted. */
  const overrated = () => isAudio && duration !== null && player.duration > duration + 1;

  function report(playerTime: number, isPlaying: boolean) {
    // When the sound runs out, the player jumps to the end that it guessed.
    const currentTime = duration && overrated() && playerTime >= player.duration ? duration : playerTime;
    if (tracker.reportPlayhead(currentTime, isPlaying ? player.playbackRate : 0)) setSecond(currentTime);
  }

  function resumeIfReady(next: VideoPlayerStatus) {
    // It is ready again after each seek, but resumes only once.
    if (next !== 'readyToPlay' || loaded.current === player) return;
    loaded.current = player;
    if (!overrated() && player.duration > 0 && Number.isFinite(player.duration))
      tracker.setDuration(player.duration);
    movePlayhead(savedSecond());
  }

  useEventListener(player, 'statusChange', (event) => {
    setStatus(event.status);
    resumeIfReady(event.status);
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => report(currentTime, player.playing));
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    setPlaying(isPlaying);
    // The lock screen and full screen have Play buttons of their own.
    if (isPlaying) setStarted(true);
    report(player.currentTime, isPlaying);
    if (!isPlaying) tracker.flush();
  });

  // A file on the device can be ready before the listeners are.
  const catchUp = useEffectEvent(() => resumeIfReady(player.status));
  useEffect(() => {
    catchUp();
    // A phone's player is released by now and would throw. A browser's is never released, and would tick on.
    return () => {
      if (Platform.OS === 'web') steer(player, { timeUpdateEventInterval: 0 });
    };
  }, [player]);

  useRelocations(tracker, () => goTo(savedSecond()));

  function seek(wanted: number) {
    const target = Math.floor(Math.max(0, Math.min(wanted, duration ?? 0)));
    tracker.moveTo({ positionSec: target });
    goTo(target);
  }

  function toggle() {
    if (playing) return player.pause();
    if (duration && second >= duration - 0.5) seek(0);
    setStarted(true);
    setStatus(player.status === 'idle' ? 'loading' : player.status);
    player.play();
  }

  function changeRate() {
    const playbackRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length] ?? 1;
    setPreferences({ playbackRate });
    setRate(player, playbackRate, { paused: !playing && !waiting });
  }

  // Mobile Safari loads nothing until Play is pressed, so only then is loading a wait.
  const waiting = started && status === 'loading';
  const stalled = useDebounced(waiting, waiting ? TIMEOUT_MS : 0) && waiting;
  const failed = status === 'error' || stalled;
  return { player, second, duration, playing, started, waiting, failed, rate, seek, toggle, changeRate };
}

export type Playback = ReturnType<typeof usePlayback>;
