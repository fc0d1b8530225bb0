import type { Step } from '@pathlamp/domain/pathways';
import { clsx } from 'clsx';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { t } from '@/locales';

const MARKERS = {
  done: ['bg-done', 'card'],
  current: ['bg-gold', 'night'],
  ahead: ['bg-accent-wash', 'accent'],
} as const;

/** What kind of step it is, in a leader's words. */
export function describeStep({ lessonCount, published }: Pick<Step, 'lessonCount'> & { published: boolean }) {
  if (lessonCount === null) return t('groups.pathway.realLife');
  return published ? t('courses.lessonCount', { count: lessonCount }) : t('groups.pathway.unpublished');
}

interface StepRowProps extends Omit<ComponentProps<typeof Row>, 'title'> {
  step: Pick<Step, 'title' | 'courseId'>;
  state?: keyof typeof MARKERS;
  first: boolean;
  last: boolean;
}

/** One stop on the line that joins a pathway's steps. */
export function StepRow({ step, state = 'ahead', first, last, ...row }: StepRowProps) {
  const [ground, tone] = MARKERS[state];
  const done = state === 'done';
  const kind = step.courseId ? BookOpen : Flag;
  return (
    <Row
      {...row}
      title={step.title}
      highlighted={state === 'current'}
      leading={
        <View className="-my-3 items-center self-stretch">
          <View className={clsx('min-h-3 w-0.5 flex-1', !first && 'bg-line')} />
          <View
            {...(done && { role: 'img', 'aria-label': t('courses.completed') })}
            className={clsx('h-9 w-9 items-center justify-center rounded-full', ground)}
          >
            <Icon as={done ? Check : kind} tone={tone} size={17} weight={done ? 3 : 2} />
          </View>
          <View className={clsx('min-h-3 w-0.5 flex-1', !last && 'bg-line')} />
        </View>
      }
    />
  );
}
