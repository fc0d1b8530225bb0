import type { CourseLesson } from '@pathlamp/domain/courses';
import type { LessonOutline } from '@pathlamp/domain/lessons';
import { isPlayable } from '@pathlamp/domain/media';
import type { Pace } from '@pathlamp/domain/pace';
import { startingSecond } from '@pathlamp/domain/progress/playback';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { dotted, formatLength, namedDay } from '@/lib/format';
import { t, useT } from '@/lib/i18n';

export const MEDIA_ICONS = {
  none: FileText,
  image: ImageIcon,
  video: Video,
  audio: Headphones,
  pdf: Paperclip,
};

function lengthOf({ mediaType, lengthSec, durationSec, positionSec, completed }: CourseLesson) {
  if (mediaType === 'pdf') return t('courses.document');
  if (!isPlayable(mediaType)) return t('courses.read', { length: formatLength(lengthSec) });
  const reached = completed || !durationSec ? 0 : startingSecond(positionSec, durationSec);
  const length = formatLength(lengthSec - reached);
  return reached > 0 ? t('courses.left', { length }) : length;
}

export function questionsIn({ questionCount: count, passMark }: LessonOutline) {
  return count > 0 && t(passMark ? 'questions.testCount' : 'questions.count', { count });
}

function Marker({ lesson, current }: { lesson: CourseLesson; current: boolean }) {
  const t = useT();
  const circle = 'min-h-8 min-w-8 items-center justify-center rounded-full px-1';
  if (lesson.completed) {
    return (
      <View role="img" aria-label={t('courses.completed')} className={clsx(circle, 'bg-done')}>
        <Icon as={Check} tone="card" size={17} weight={3} />
      </View>
    );
  }
  return (
    <View className={clsx(circle, current ? 'bg-gold' : 'bg-accent-wash')}>
      <Text variant="control" tone={current ? 'night' : 'accent'}>
        {lesson.position}
      </Text>
    </View>
  );
}

interface LessonRowProps {
  lesson: CourseLesson;
  current: boolean;
  /** Added after the learner had finished the course. */
  isNew?: boolean;
  /** Set on today's or this week's lesson. */
  plannedForThis?: Pace;
  onPress?: () => void;
}

export function LessonRow({ lesson, current, isNew, plannedForThis, onPress }: LessonRowProps) {
  const t = useT();
  const badge = isNew ? t('courses.new') : plannedForThis && t(`pace.now.${plannedForThis}`);
  return (
    <Row
      title={lesson.title}
      leading={<Marker lesson={lesson} current={current} />}
      trailing={badge && <Badge label={badge} look="gold" />}
      highlighted={current}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon as={MEDIA_ICONS[lesson.mediaType]} tone="quiet" size={14} />
        <Text variant="meta" className="shrink">
          {dotted(
            dotted(lesson.plannedOn && namedDay(lesson.plannedOn), lengthOf(lesson)),
            questionsIn(lesson),
          )}
        </Text>
      </View>
    </Row>
  );
}
