import { EventEmitter } from 'node:events';
import { useEffect, useImperativeHandle, useMemo } from 'react';
import { Platform } from 'react-native';

/** Every player made so far. A test drives the newest with `load` and `advanceTo`. */
export const players = [];

function createPlayer(source) {
  const events = new EventEmitter();
  const setPlaying = (isPlaying) => {
    state.playing = isPlaying;
    events.emit('playingChange', { isPlaying });
  };
  const state = {
    source,
    released: false,
    status: 'loading',
    playing: false,
    currentTime: 0,
    duration: 0,
    availableVideoTracks: [],
    playbackRate: 1,
    timeUpdateEventInterval: 0,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    report(currentTime) {
      if (state.timeUpdateEventInterval > 0) events.emit('timeUpdate', { currentTime });
    },
    setStatus(status) {
      state.status = status;
      events.emit('statusChange', { status });
    },
    /** As on Android, position 0 is reported both before the resume seek and just after it. */
    load(duration) {
      state.duration = duration;
      state.report(0);
      state.setStatus('readyToPlay');
      state.report(0);
    },
    advanceTo(second) {
      while (state.playing && state.currentTime < second) {
        state.currentTime = Math.min(second, state.currentTime + 0.5 * state.playbackRate);
        state.report(state.currentTime);
      }
    },
  };
  players.push(state);

  const touch = () => {
    if (state.released) throw new Error('Cannot use shared object that was already released');
  };
  const player = new Proxy(state, {
    get: (target, name) => (touch(), target[name]),
    set(target, name, value) {
      touch();
      // AVPlayer has no speed apart from its rate, and any rate but 0 plays.
      if (name === 'playbackRate' && Platform.OS === 'ios') setPlaying(true);
      return Reflect.set(target, name, value);
    },
  });
  return { player, state };
}

export function useVideoPlayer(source, setup) {
  const { player, state } = useMemo(() => {
    const made = createPlayer(source);
    setup?.(made.player);
    return made;
  }, [JSON.stringify(source)]);
  // This cleanup runs before the caller's own, as the library's does.
  useEffect(() => () => void (state.released = true), [state]);
  return player;
}

export const enterFullscreen = jest.fn(async () => undefined);

export function VideoView({ ref }) {
  useImperativeHandle(ref, () => ({ enterFullscreen }));
  return null;
}

export const clearVideoCacheAsync = jest.fn(async () => undefined);
