import type { CourseLesson } from '@pathlamp/domain/courses';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { Visit } from '@/hooks/progress/useLessonTracker';
import { useRoom } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';

/** Otherwise the main button needs the footer's whole width, and the steps stand in the top bar. */
export const useStepsFitFooter = () => useRoom() >= 310;

export function showLesson({ id }: CourseLesson) {
  router.setParams({ lessonId: id });
}

interface LessonStepsProps extends Pick<Visit, 'course' | 'lesson'> {
  look: 'plain' | 'outline';
  /** A finished lesson's main button leads onward. */
  withoutNext?: boolean;
  children: ReactNode;
}

/** Previous and Next, on either side of its children. */
export function LessonSteps({ course, lesson, look, withoutNext, children }: LessonStepsProps) {
  const t = useT();
  function step(by: number) {
    const to = course.lessons[lesson.position - 1 + by];
    return { look, disabled: !to, onPress: () => to && showLesson(to) };
  }
  return (
    <>
      <IconButton icon={ChevronLeft} label={t('player.previous')} {...step(-1)} />
      {children}
      {!withoutNext && <IconButton icon={ChevronRight} label={t('player.next')} {...step(1)} />}
    </>
  );
}
