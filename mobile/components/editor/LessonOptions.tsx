import {
  type CourseDetail,
  type CourseLesson,
  needsItsOnlyLesson,
  ONLY_LESSON_MESSAGE,
} from '@pathlamp/domain/courses';
import type { LessonImpact } from '@pathlamp/domain/editor';
import { translate } from '@pathlamp/locales/message';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Answers } from '@/components/ui/Confirm';
import { Pending } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLessonImpact, useRemoveLesson } from '@/hooks/editor/useEditor';
import { t, useT } from '@/lib/i18n';
import { previewLesson } from './addresses';
import { DuplicateLesson } from './DuplicateLesson';

interface LessonOptionsProps {
  course: CourseDetail;
  lesson: CourseLesson;
  onMove: (from: number, to: number) => void;
  onClose: () => void;
}

function describeImpact({ learners, completedIt, wouldFinish }: LessonImpact) {
  const sentences = [
    t('editor.impact.delete', { count: learners }),
    completedIt > 0 && t('editor.impact.keepPoints', { count: completedIt }),
    wouldFinish > 0 && t('editor.impact.finish', { count: wouldFinish }),
  ];
  return sentences.filter(Boolean).join(' ');
}

function DeleteQuestion({ lesson, onClose }: Pick<LessonOptionsProps, 'lesson' | 'onClose'>) {
  const t = useT();
  const query = useLessonImpact(lesson.id);
  const impact = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  const remove = useRemoveLesson(lesson, onClose);
  return (
    <>
      <Text tone="soft">{t('editor.lesson.deleteHelp', { title: lesson.title })}</Text>
      {!impact && <Pending query={query} skeletonCards={1} />}
      {impact && impact.learners > 0 && <Notice tone="idle" icon={Users} message={describeImpact(impact)} />}
      <Answers
        destructive
        confirmLabel={t('editor.delete.confirm')}
        disabled={!impact}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate({ lessonId: lesson.id, version: lesson.version })}
        onClose={onClose}
      />
    </>
  );
}

function Moves({ course: { lessons }, lesson, onMove }: LessonOptionsProps) {
  const t = useT();
  const from = lessons.indexOf(lesson);
  const placeAt = (index: number) => t('editor.lesson.place', { number: index + 1, total: lessons.length });
  const moves = [
    { name: 'up', icon: ArrowUp, to: from - 1 },
    { name: 'down', icon: ArrowDown, to: from + 1 },
    { name: 'first', icon: ArrowUpToLine, to: 0 },
    { name: 'last', icon: ArrowDownToLine, to: lessons.length - 1 },
  ] as const;

  function moveTo(to: number) {
    onMove(from, to);
    AccessibilityInfo.announceForAccessibility(placeAt(to));
  }

  return (
    <>
      <Text role="status" tone="soft" className="-mt-2">
        {placeAt(from)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {moves.map(({ name, icon, to }) => (
          <View key={name} className="min-w-[8.25rem] grow basis-2/5">
            <Button
              label={t(`editor.move.${name}`)}
              icon={icon}
              look="secondary"
              compact
              disabled={to === from || !lessons[to]}
              onPress={() => moveTo(to)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

export function LessonOptions(props: LessonOptionsProps) {
  const t = useT();
  const { course, lesson, onClose } = props;
  const [deleting, setDeleting] = useState(false);
  const [seen] = useState(lesson);

  function preview() {
    onClose();
    previewLesson(lesson);
  }

  if (deleting && !needsItsOnlyLesson(course)) {
    return (
      <Sheet open title={t('editor.lesson.deleteQuestion')} onClose={onClose}>
        <DeleteQuestion lesson={seen} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet open title={lesson.title} onClose={onClose}>
      <Moves {...props} />
      <View className="-mx-4">
        <Row icon={Eye} title={t('editor.preview')} onPress={preview} />
        <DuplicateLesson course={course} lessonId={lesson.id} onDone={onClose} />
        <Row icon={Trash} tone="danger" title={t('editor.lesson.delete')} onPress={() => setDeleting(true)} />
      </View>
      {deleting && <Notice tone="danger" message={translate(t, ONLY_LESSON_MESSAGE)} />}
    </Sheet>
  );
}
