import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TYPE_SCALE } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/useTheme';
import { usePreferences } from '@/stores/preferences';

type QuestionTextProps = Omit<ComponentProps<typeof Text>, 'children'> & { text: string };

/** An author's words in a question, at the size that the reader chose for lessons. */
export function QuestionText({ text, variant = 'body', ...props }: QuestionTextProps) {
  const { size, leading } = TYPE_SCALE[variant];
  const fontScale = useFontScale();
  // A phone applies the system's text size by itself, and a browser doesn't to a size in pixels.
  const scale = usePreferences(({ readingScale }) => readingScale) * (Platform.OS === 'web' ? fontScale : 1);
  return (
    <Text {...props} variant={variant} style={{ fontSize: size * scale, lineHeight: leading * scale }}>
      {text}
    </Text>
  );
}
