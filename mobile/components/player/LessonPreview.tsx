import { questionTexts } from '@pathlamp/domain/bibles/questionTexts';
import { View } from 'react-native';
import { ScriptureScope } from '@/components/bibles/ScriptureScope';
import { QuestionsPreview } from '@/components/questions/QuestionsPreview';
import { usePreviewScripture } from '@/hooks/bibles/usePassages';
import { useUnrecordedTracker } from '@/hooks/progress/useUnrecordedTracker';
import type { Asked } from '@/hooks/questions/useWorksheet';
import { LessonLanguage } from './lessonLanguage';
import { LessonView, type LessonViewProps } from './LessonView';

interface LessonPreviewProps {
  course: LessonViewProps['course'];
  lesson: Omit<LessonViewProps['lesson'], 'textLength'> & Asked;
  firstStep?: string;
}

/** Fills its parent with an unsaved lesson as a learner will see it, and records nothing. */
export function LessonPreview({ course, lesson, firstStep }: LessonPreviewProps) {
  const tracker = useUnrecordedTracker(lesson.durationSec);
  const scripture = usePreviewScripture({
    courseId: course.id,
    bodyHtml: lesson.bodyHtml,
    texts: questionTexts(lesson.questions),
  });
  return (
    <View className="flex-1 bg-card">
      <ScriptureScope of={scripture}>
        <LessonLanguage value={course.language}>
          <QuestionsPreview lesson={lesson} firstStep={firstStep}>
            <LessonView
              course={course}
              lesson={{ ...lesson, textLength: lesson.bodyHtml.length }}
              tracker={tracker}
            />
          </QuestionsPreview>
        </LessonLanguage>
      </ScriptureScope>
    </View>
  );
}
