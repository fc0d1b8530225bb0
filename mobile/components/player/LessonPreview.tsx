import { View } from 'react-native';
import { QuestionsPreview } from '@/components/questions/QuestionsPreview';
import { useUnrecordedTracker } from '@/hooks/progress/useUnrecordedTracker';
import type { Asked } from '@/hooks/questions/useWorksheet';
import { LessonView, type LessonViewProps } from './LessonView';

interface LessonPreviewProps {
  course: LessonViewProps['course'];
  lesson: Omit<LessonViewProps['lesson'], 'textLength'> & Asked;
  firstStep?: string;
}

/** Fills its parent with an unsaved lesson as a learner will see it, and records nothing. */
export function LessonPreview({ course, lesson, firstStep }: LessonPreviewProps) {
  const tracker = useUnrecordedTracker(lesson.durationSec);
  return (
    <View className="flex-1 bg-card">
      <QuestionsPreview lesson={lesson} firstStep={firstStep}>
        <LessonView
          course={course}
          lesson={{ ...lesson, textLength: lesson.bodyHtml.length }}
          tracker={tracker}
        />
      </QuestionsPreview>
    </View>
  );
}
