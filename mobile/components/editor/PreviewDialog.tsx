import type { Course } from '@pathlamp/domain/courses';
import { reviseQuestions } from '@pathlamp/domain/questions/question';
import { randomUUID } from 'expo-crypto';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLearnerScreens } from '@/components/shell/screensOnDemand';
import { Overlay } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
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
  const { title, bodyHtml, media, questions = [], passMark = null } = values;
  const t = useT();
  // Imported from here, the player would join every first visit.
  const player = useLearnerScreens();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const lesson = {
    title: title.trim() || t('editor.lesson.untitled'),
    bodyHtml,
    mediaKey: media?.key ?? null,
    mediaType: media?.mediaType ?? ('none' as const),
    mediaBytes: media?.bytes ?? 0,
    durationSec: media?.durationSec ?? null,
    questions: reviseQuestions([], questions, randomUUID),
    passMark,
  };
  return (
    <Overlay open title={t('editor.preview')} onClose={onClose}>
      <View
        className="flex-1 bg-card"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: bottom }}
      >
        <View className="min-h-14 flex-row items-center border-b border-line pl-2.5 pr-13.5">
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <Text variant="control" className="flex-1 text-center">
            {t('editor.preview')}
          </Text>
        </View>
        <Loaded query={player}>
          {({ LessonPreview }) => <LessonPreview course={course} lesson={lesson} firstStep={firstStep} />}
        </Loaded>
      </View>
    </Overlay>
  );
}
