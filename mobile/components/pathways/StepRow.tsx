import type { Step } from '@pathlamp/domain/pathways';
import { clsx } from 'clsx';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { t, useT } from '@/lib/i18n';

const MARKERS = {
  done: ['bg-done', 'card'],
  current: ['bg-gold', 'night'],
  ahead: ['bg-accent-wash', 'accent'],
} as const;

/** What kind of step it is, in a leader's words. */
export function describeStep({ lessonCount, published }: Pick<Step, 'lessonCount'> & { published: boolean }) {
  if (lessonCount === null) return t('pathways.realLife');
  return published ? t('courses.lessonCount', { count: lessonCount }) : t('pathways.unpublished');
}

interface Stop {
  step: Pick<Step, 'title' | 'courseId'>;
  state?: keyof typeof MARKERS;
  first: boolean;
  last: boolean;
}

/** A step's marker between its two stretches of the line that joins the steps. */
function Marker({ step, state = 'ahead', first, last, line }: Stop & { line: string }) {
  const t = useT();
  const [ground, tone] = MARKERS[state];
  const done = state === 'done';
  const kind = step.courseId ? BookOpen : Flag;
  return (
    <>
      <View className={clsx('flex-1', line, !first && 'bg-line')} />
      <View
        {...(done && { role: 'img', 'aria-label': t('courses.completed') })}
        className={clsx('h-9 w-9 items-center justify-center rounded-full', ground)}
      >
        <Icon as={done ? Check : kind} tone={tone} size={17} weight={done ? 3 : 2} />
      </View>
      <View className={clsx('flex-1', line, !last && 'bg-line')} />
    </>
  );
}

type StepProps = Stop & Omit<ComponentProps<typeof Row>, 'title'>;

export function StepRow({ step, state, first, last, ...row }: StepProps) {
  return (
    <Row
      highlighted={state === 'current'}
      {...row}
      title={step.title}
      leading={
        <View className="-my-3 items-center self-stretch">
          <Marker step={step} state={state} first={first} last={last} line="min-h-3 w-0.5" />
        </View>
      }
    />
  );
}

/** For a line that runs across a wide screen. */
export function StepColumn({ detail, onPress, children, ...stop }: StepProps) {
  const frame = clsx('min-w-[9rem] flex-1 gap-2 py-4', stop.state === 'current' && 'bg-gold-wash');
  const content = (
    <>
      <View className="flex-row items-center">
        <Marker {...stop} line="h-0.5" />
      </View>
      <View className="items-center gap-0.5 px-3">
        <Text variant="strong" className="text-center">
          {stop.step.title}
        </Text>
        <Text variant="meta" className="text-center">
          {detail}
        </Text>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View className={frame}>{content}</View>;
  return (
    <Touchable feedback="dim" className={clsx(frame, 'web:-outline-offset-2')} onPress={onPress}>
      {content}
    </Touchable>
  );
}
