import type { CourseDetail } from '@pathlamp/domain/courses';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { View } from 'react-native';
import DragList from 'react-native-draglist';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Card, RowSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLessonDrafts } from '@/hooks/editor/useDrafts';
import { useMoveLesson } from '@/hooks/editor/useEditor';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api/errors';
import { addLesson } from './addresses';
import { openDraft } from './drafts/draftPlace';
import { DraggableLesson } from './DraggableLesson';
import { LessonOptions } from './LessonOptions';

interface HeaderProps {
  course: CourseDetail;
  /** Drafts with no lesson in the list: a new one, or one whose lesson someone has deleted. */
  unlisted: ReturnType<typeof useLessonDrafts>;
}

function Header({ course: { id, lessons, learnerCount }, unlisted }: HeaderProps) {
  const t = useT();
  const add = { label: t('editor.lesson.add'), icon: Plus, onPress: () => addLesson(id) };
  return (
    <View className="gap-3 pb-3 pt-3">
      {lessons.length > 0 && (
        <Section
          title={t('courses.lessonCount', { count: lessons.length })}
          icon={ListChecks}
          action={<Button {...add} look="plain" compact />}
        />
      )}
      {learnerCount > 0 && lessons.length > 1 && (
        <Text variant="meta">{t('editor.impact.reorder', { count: learnerCount })}</Text>
      )}
      {unlisted.map(({ name, title, sent }) => (
        <Card key={name}>
          <Row
            icon={PencilLine}
            tone="gold-ink"
            title={title.trim() || t('editor.lesson.untitled')}
            detail={t(sent ? 'editor.lesson.unconfirmed' : 'editor.lesson.onlyHere')}
            onPress={() => openDraft(name)}
          />
        </Card>
      ))}
      {lessons.length === 0 && (
        <EmptyState icon={NotebookPen} title={t('editor.lesson.none')} message={t('editor.lesson.noneHelp')}>
          <Button {...add} />
        </EmptyState>
      )}
    </View>
  );
}

/** Memoised, so that typing in the form beside it doesn't redraw its rows. */
export const LessonList = memo(function LessonList({ course }: { course: CourseDetail }) {
  const { lessons } = course;
  const { bottom } = useSafeAreaInsets();
  const drafts = useLessonDrafts(course.id);
  const unlisted = drafts.filter(({ lessonId }) => !lessons.some(({ id }) => id === lessonId));
  const move = useMoveLesson(course, (error) => toast(messageOf(error), 'error'));
  const [chosenId, setChosenId] = useState<string>();
  const chosen = lessons.find(({ id }) => id === chosenId);

  return (
    <View className="flex-1">
      <DragList
        // In a browser, rows aren't measured again when the header above them changes height.
        key={`${unlisted.length}.${course.learnerCount > 0}`}
        data={lessons}
        keyExtractor={({ id }) => id}
        onReordered={move}
        initialNumToRender={10}
        windowSize={5}
        containerStyle={{ flex: 1 }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 24 + bottom }}
        ListHeaderComponent={<Header course={course} unlisted={unlisted} />}
        renderItem={({ item: lesson, index, isActive, onDragStart, onDragEnd }) => (
          <RowSlice index={index} count={lessons.length}>
            <DraggableLesson
              lesson={lesson}
              number={index + 1}
              unsaved={drafts.some(({ lessonId }) => lessonId === lesson.id)}
              dragged={isActive}
              onGrab={onDragStart}
              onRelease={onDragEnd}
              onOptions={() => setChosenId(lesson.id)}
            />
          </RowSlice>
        )}
      />
      {chosen && (
        <LessonOptions course={course} lesson={chosen} onMove={move} onClose={() => setChosenId(undefined)} />
      )}
    </View>
  );
});
