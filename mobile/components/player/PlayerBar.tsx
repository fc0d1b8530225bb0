import type { CourseDetail, CourseLesson } from '@pathlamp/domain/courses';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { LessonSteps, useStepsFitFooter } from './LessonSteps';
import { ReadingSheet } from './ReadingSheet';

interface PlayerBarProps {
  course: CourseDetail;
  lesson: CourseLesson;
  onMenu: () => void;
}

export function PlayerBar({ course, lesson, onMenu }: PlayerBarProps) {
  const t = useT();
  const [adjusting, setAdjusting] = useState(false);
  const stepsInFooter = useStepsFitFooter();
  const position = (
    <Text variant={stepsInFooter ? 'control' : 'tab'} heading={1} className="flex-1 text-center">
      {t('player.position', { position: lesson.position, total: course.lessons.length })}
    </Text>
  );
  return (
    <>
      <View className="min-h-13 flex-row items-center px-2.5">
        <IconButton icon={X} label={t('player.close')} onPress={() => goBack(`/course/${course.id}`)} />
        {stepsInFooter ? (
          <View className="flex-1 flex-row pl-11">{position}</View>
        ) : (
          <LessonSteps course={course} lesson={lesson} look="plain" withoutNext={lesson.completed}>
            {position}
          </LessonSteps>
        )}
        <IconButton icon={ALargeSmall} label={t('player.reading')} onPress={() => setAdjusting(true)} />
        <IconButton icon={EllipsisVertical} label={t('player.menu')} onPress={onMenu} />
      </View>
      <View className="h-[3px] bg-line">
        <View className="h-full bg-accent" style={{ width: `${course.enrollment?.percent ?? 0}%` }} />
      </View>
      <ReadingSheet open={adjusting} onClose={() => setAdjusting(false)} />
    </>
  );
}
