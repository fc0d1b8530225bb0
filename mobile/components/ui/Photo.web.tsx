import { Image } from 'react-native';
import type { PhotoProps } from './Photo';

/** A browser caches pictures by itself, so a first visit needn't wait for expo-image. */
export function Photo({ source, style }: PhotoProps) {
  return <Image source={source} style={style} />;
}
