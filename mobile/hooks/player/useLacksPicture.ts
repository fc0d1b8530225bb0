import { useEventListener } from 'expo';
import type { VideoPlayer, VideoView } from 'expo-video';
import { type RefObject, useState } from 'react';
import { Platform } from 'react-native';

/** A device that lacks a video's codec reports no error. It plays the sound under a black screen. */
export function useLacksPicture(player: VideoPlayer, view: RefObject<VideoView | null>) {
  const [lacking, setLacking] = useState(false);

  function check() {
    if (Platform.OS === 'web') {
      const video = view.current?.nativeRef.current as HTMLVideoElement | null | undefined;
      return setLacking(Boolean(video?.readyState) && video?.videoWidth === 0);
    }
    const tracks = player.availableVideoTracks;
    setLacking(tracks.length > 0 && !tracks.some(({ isSupported }) => isSupported));
  }

  useEventListener(player, 'sourceLoad', check);
  useEventListener(player, 'statusChange', check);
  useEventListener(player, 'playingChange', check);
  return lacking;
}
