import type { Course } from '@pathlamp/domain/courses';
import { reviseQuestions } from '@pathlamp/domain/questions/question';
import { randomUUID } from 'expo-crypto';
import { useLearnerScreens } from '@/components/shell/screensOnDemand';
import { FullScreenDialog } from '@/components/ui/FullScreenDialog';
import { Loaded } from '@/components/ui/Loaded';
import { useT } from '@/lib/i18n';
import type { LessonValues } from './lessonValues';

interface PreviewDialogProps {
  course: Course;
  values: LessonValues;
  /** The question to begin at, in place of the reading. */
  firstStep?: string;
  onClose: () => void;
}

/** The lesson as it stands in the form, saved or not. */
export function PreviewDialog({ course, values, firstStep, onClose }: PreviewDialogProps) {
  const { title, bodyHtml, media, questions = [], passMark = null, mustPlay = false, handouts = [] } = values;
  const t = useT();
  // Imported from here, the player would join every first visit.
  const player = useLearnerScreens();
  const lesson = {
    title: title.trim() || t('editor.lesson.untitled'),
    bodyHtml,
    mediaKey: media?.key ?? null,
    mediaType: media?.mediaType ?? ('none' as const),
    mediaBytes: media?.bytes ?? 0,
    durationSec: media?.durationSec ?? null,
    questions: reviseQuestions([], questions, randomUUID),
    passMark,
    mustPlay,
    handouts,
    extraFiles: [],
  };
  return (
    <FullScreenDialog title={t('editor.preview')} onClose={onClose}>
      <Loaded query={player}>
        {({ LessonPreview }) => <LessonPreview course={course} lesson={lesson} firstStep={firstStep} />}
      </Loaded>
    </FullScreenDialog>
  );
}
