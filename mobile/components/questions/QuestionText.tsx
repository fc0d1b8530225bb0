import { type ComponentProps, use } from 'react';
import { LinkedText } from '@/components/bibles/LinkedText';
import { LessonLanguage } from '@/components/player/lessonLanguage';
import { Text } from '@/components/ui/Text';
import { TYPE_SCALE } from '@/constants/theme';
import { useReadingSize } from '@/hooks/player/useReadingSize';
import { spokenIn } from '@/lib/spokenIn';

interface QuestionTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  /** Without links, for words that are themselves a button. */
  plain?: boolean;
}

/** An author's words in a question, at the size that the reader chose for lessons. */
export function QuestionText({ text, plain, variant = 'body', ...props }: QuestionTextProps) {
  return (
    <Text
      {...props}
      {...spokenIn(use(LessonLanguage))}
      variant={variant}
      style={useReadingSize(TYPE_SCALE[variant])}
    >
      {plain ? text : <LinkedText text={text} />}
    </Text>
  );
}
