import { nextLesson } from '@pathlamp/domain/progress/completion';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CertificateName } from '@/components/certificates/CertificateName';
import type { NextStep } from '@/components/questions/useTestAction';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Footer } from '@/components/ui/Screen';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import type { Visit } from '@/hooks/progress/useLessonTracker';
import { useIsCramped, useRoom } from '@/hooks/ui/useTheme';
import { t, useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import type { LessonTracker } from '@/services/progress/lessonTracker';
import { LessonSteps, showLesson, useStepsFitFooter } from './LessonSteps';
import { whatIsLeft } from './whatIsLeft';

/** With less room than this, the footer says less. */
const ROOMY = 360;

function finishesCourse({ course, lesson, preview }: Visit) {
  const lastOneOpen = course.lessons.every((other) => other.completed !== (other === lesson));
  return !preview && course.enrollment?.status === 'active' && lastOneOpen;
}

function mainAction(visit: Visit, tracker: LessonTracker, unlocked: boolean): ButtonProps {
  const { course, lesson } = visit;
  const coursePage = `/course/${course.id}`;
  if (visit.preview)
    return { label: t('player.closePreview'), look: 'secondary', onPress: () => goBack(coursePage) };
  if (lesson.completed) {
    const following = course.lessons[lesson.position];
    if (following) return { label: t('player.nextLesson'), onPress: () => showLesson(following) };
    const skipped = nextLesson(course.lessons);
    return skipped
      ? {
          label: t('player.backToLesson', { position: skipped.position }),
          onPress: () => showLesson(skipped),
        }
      : { label: t('player.backToCourse'), onPress: () => router.dismissTo(coursePage) };
  }
  return {
    label: t('player.markComplete'),
    icon: Check,
    disabled: !unlocked,
    async onPress() {
      if ((await tracker.complete()) && finishesCourse(visit)) router.replace(`${coursePage}/finished`);
    },
  };
}

interface PlayerFooterProps extends Visit {
  tracker: LessonTracker;
  /** What must be done before the lesson can be completed. It takes the main button. */
  first?: NextStep;
  /** The way to questions that are optional. */
  offer?: ButtonProps;
}

function Status({ lesson, preview, tracker, first, brief }: PlayerFooterProps & { brief: boolean }) {
  const t = useT();
  // Naming both ways to finish takes a second line, which a cramped screen needs for the lesson.
  const cramped = useIsCramped();
  const task = useStore(tracker.state, ({ hint, ...state }) =>
    whatIsLeft(lesson.mediaType, { ...state, hint: cramped && hint === 'orRead' ? undefined : hint }, brief),
  );
  const done = lesson.completed && !preview;

  function wording() {
    if (preview) return t('player.preview');
    if (done) return t('player.complete');
    return task ?? first?.hint ?? t('player.left.nothing');
  }

  return (
    <View className="flex-row items-center justify-center gap-1.5">
      {done && <Icon as={CircleCheck} tone="done" size={16} />}
      <Text
        variant={useStepsFitFooter() ? 'meta' : 'tab'}
        tone={done ? 'done' : 'quiet'}
        aria-live={done ? 'polite' : 'off'}
        className="shrink text-center"
      >
        {wording()}
      </Text>
    </View>
  );
}

export function PlayerFooter({ tracker, first, offer, ...visit }: PlayerFooterProps) {
  const { course, lesson } = visit;
  const unlocked = useStore(tracker.state, (state) => state.unlocked);
  const roomy = useRoom() >= ROOMY;
  const action = first?.action ?? mainAction(visit, tracker, unlocked);
  const offerLeads = offer && !lesson.completed;

  const main = (
    <View className="shrink grow">
      <Button
        look={offerLeads ? 'secondary' : 'primary'}
        {...action}
        icon={roomy ? action.icon : undefined}
      />
      <TapGuard key={action.label} />
    </View>
  );
  return (
    <Footer>
      {finishesCourse(visit) && unlocked && !first && <CertificateName />}
      {(!offerLeads || visit.preview) && <Status {...visit} tracker={tracker} first={first} brief={!roomy} />}
      {offer && <Button {...offer} look={offerLeads ? 'primary' : 'secondary'} compact={!offerLeads} />}
      <View className="flex-row items-center gap-3">
        {useStepsFitFooter() ? (
          <LessonSteps
            course={course}
            lesson={lesson}
            look="outline"
            withoutNext={lesson.completed && !visit.preview && !first}
          >
            {main}
          </LessonSteps>
        ) : (
          main
        )}
      </View>
    </Footer>
  );
}
