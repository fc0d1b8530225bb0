import { Platform } from 'react-native';
import { useFontScale } from '@/hooks/ui/useTheme';
import { usePreferences } from '@/stores/preferences';

/** A style for text at the size that the reader chose for lessons. */
export function useReadingSize({ size, leading }: { size: number; leading: number }) {
  const fontScale = useFontScale();
  // A phone applies the system's text size by itself, and a browser doesn't to a size in pixels.
  const scale = usePreferences(({ readingScale }) => readingScale) * (Platform.OS === 'web' ? fontScale : 1);
  return { fontSize: size * scale, lineHeight: leading * scale };
}
