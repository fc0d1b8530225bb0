import { Image } from 'expo-image';
import type { ImageStyle } from 'react-native';
import type { MediaSource } from '@/services/media/media';

export interface PhotoProps {
  source: MediaSource;
  style: ImageStyle;
}

/** A picture from the server that is cropped to its box, and says nothing that the words beside it don't. */
export function Photo({ source, style }: PhotoProps) {
  return <Image source={source} recyclingKey={source.uri} accessibilityLabel="" style={style} />;
}
