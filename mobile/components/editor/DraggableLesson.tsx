import type { LessonOutline } from '@pathlamp/domain/lessons';
import { clsx } from 'clsx';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Platform, Pressable, View } from 'react-native';
import { MEDIA_ICONS, questionsIn } from '@/components/courses/LessonRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, formatLength } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { editLesson } from './addresses';

interface HandleProps {
  onGrab: () => void;
  onRelease: () => void;
}

/** Keyboards and screen readers move a lesson from its options instead. */
function Handle({ onGrab, onRelease }: HandleProps) {
  const handle = {
    'aria-hidden': true,
    testID: 'drag-handle',
    className: 'w-11 items-center justify-center self-stretch web:cursor-grab web:touch-none',
    children: <Icon as={GripVertical} tone="field" />,
  };
  // In a browser a press is reported late, by when the pointer has left the handle.
  if (Platform.OS === 'web') return <View {...handle} onPointerDown={onGrab} onPointerUp={onRelease} />;
  return <Pressable {...handle} onPressIn={onGrab} onPressOut={onRelease} />;
}

interface DraggableLessonProps extends HandleProps {
  lesson: LessonOutline;
  number: number;
  unsaved: boolean;
  dragged: boolean;
  onOptions: () => void;
}

export function DraggableLesson({
  lesson,
  number,
  unsaved,
  dragged,
  onOptions,
  ...handle
}: DraggableLessonProps) {
  const t = useT();
  const { id, courseId, title, mediaType, lengthSec } = lesson;
  return (
    <View
      className={clsx('flex-row items-center pr-1.5 web:select-none', dragged ? 'bg-gold-wash' : 'bg-card')}
    >
      <Handle {...handle} />
      <Touchable
        feedback="dim"
        className="flex-1 gap-0.5 py-3 web:-outline-offset-2"
        onPress={() => editLesson(courseId, id)}
      >
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon as={MEDIA_ICONS[mediaType]} tone="quiet" size={14} />
          <Text variant="meta" className="shrink">
            {dotted(
              t('editor.lesson.number', { number }),
              t(`editor.media.kinds.${mediaType}`),
              mediaType !== 'pdf' && formatLength(lengthSec),
              questionsIn(lesson),
            )}
          </Text>
        </View>
        {unsaved && (
          <Text variant="meta" tone="gold-ink">
            {t('editor.draft.unsaved')}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('editor.lesson.options', { title })}
        tone="soft"
        onPress={onOptions}
      />
    </View>
  );
}
