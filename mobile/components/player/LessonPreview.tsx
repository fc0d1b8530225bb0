import { NO_PROGRESS } from '@pathlamp/domain/progress';
import { useState } from 'react';
import { View } from 'react-native';
import { QuestionsPreview } from '@/components/questions/QuestionsPreview';
import type { Asked } from '@/hooks/questions/useWorksheet';
import { createLessonTracker } from '@/services/progress/lessonTracker';
import { LessonView, type LessonViewProps } from './LessonView';

interface LessonPreviewProps {
  course: LessonViewProps['course'];
  lesson: Omit<LessonViewProps['lesson'], 'textLength'> & Asked;
  firstStep?: string;
}

/** Fills its parent with an unsaved lesson as a learner will see it, and records nothing. */
export function LessonPreview({ course, lesson, firstStep }: LessonPreviewProps) {
  const [tracker] = useState(() =>
    createLessonTracker({
      progress: NO_PROGRESS,
      durationSec: lesson.durationSec,
      save: () => Promise.resolve(true),
    }),
  );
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
