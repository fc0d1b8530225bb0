import { nextLesson } from '@pathlamp/domain/completion';
import type { CourseDetail, CourseLesson } from '@pathlamp/domain/courses';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { CertificateName } from '@/components/certificates/CertificateName';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/hooks/theme';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales';
import type { LessonTracker } from '@/services/lessonTracker';
import { whatIsLeft } from './whatIsLeft';

/** Screen widths, at ordinary text size, below which the footer says less, and then the main button takes a row of its own. */
const ROOMY = 360;
const FITS_ONE_ROW = 310;

export interface Visit {
  course: CourseDetail;
  lesson: CourseLesson;
  preview: boolean;
}

export function showLesson({ id }: CourseLesson) {
  router.setParams({ lessonId: id });
}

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
    const onward = course.lessons[lesson.position] ?? nextLesson(course.lessons);
    return onward
      ? { label: t('player.nextLesson'), onPress: () => showLesson(onward) }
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

function Status({ lesson, preview, tracker, brief }: Visit & { tracker: LessonTracker; brief: boolean }) {
  const task = useStore(tracker.state, (state) => whatIsLeft(lesson.mediaType, state));
  const done = lesson.completed && !preview;

  function wording() {
    if (preview) return t('player.preview');
    if (done) return t('player.complete');
    if (!task) return t('player.left.nothing');
    return brief ? task : t('player.left.toComplete', { task });
  }

  return (
    <View className="shrink grow flex-row items-center justify-center gap-1.5">
      {done && <Icon as={CircleCheck} tone="done" size={16} />}
      <Text
        variant="meta"
        tone={done ? 'done' : 'quiet'}
        aria-live={done ? 'polite' : 'off'}
        className="shrink text-center"
      >
        {wording()}
      </Text>
    </View>
  );
}

function Step({ to, ...button }: { to: CourseLesson | undefined; icon: typeof Check; label: string }) {
  return <IconButton {...button} look="outline" disabled={!to} onPress={() => to && showLesson(to)} />;
}

export function PlayerFooter({ tracker, ...visit }: Visit & { tracker: LessonTracker }) {
  const { course, lesson } = visit;
  const unlocked = useStore(tracker.state, (state) => state.unlocked);
  const room = useWindowDimensions().width / useFontScale();
  const action = mainAction(visit, tracker, unlocked);

  const status = <Status {...visit} tracker={tracker} brief={room < ROOMY} />;
  const main = <Button {...action} icon={room >= ROOMY ? action.icon : undefined} className="shrink grow" />;
  const oneRow = room >= FITS_ONE_ROW;
  return (
    <Footer>
      {finishesCourse(visit) && unlocked && <CertificateName />}
      {oneRow && status}
      <View className="flex-row items-center gap-3">
        <Step to={course.lessons[lesson.position - 2]} icon={ChevronLeft} label={t('player.previous')} />
        {oneRow ? main : status}
        <Step to={course.lessons[lesson.position]} icon={ChevronRight} label={t('player.next')} />
      </View>
      {!oneRow && main}
    </Footer>
  );
}
