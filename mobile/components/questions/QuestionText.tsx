import type { ComponentProps } from 'react';
import { LinkedText } from '@/components/bibles/LinkedText';
import { Text } from '@/components/ui/Text';
import { TYPE_SCALE } from '@/constants/theme';
import { useReadingSize } from '@/hooks/player/useReadingSize';

interface QuestionTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  /** Without links, for words that are themselves a button. */
  plain?: boolean;
}

/** An author's words in a question, at the size that the reader chose for lessons. */
export function QuestionText({ text, plain, variant = 'body', ...props }: QuestionTextProps) {
  return (
    <Text {...props} variant={variant} style={useReadingSize(TYPE_SCALE[variant])}>
      {plain ? text : <LinkedText text={text} />}
    </Text>
  );
}
