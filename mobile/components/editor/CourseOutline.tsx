import type { CourseDetail } from '@pathlamp/domain/courses';
import { NO_PROGRESS } from '@pathlamp/domain/progress';
import { LongList } from '@/components/ui/LongList';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import { LessonRow } from '@/components/courses/LessonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLessonDrafts } from '@/hooks/editor/useDrafts';
import { useT } from '@/lib/i18n';
import { addLesson, editLesson } from './addresses';

const ROWS_BEFORE = 3;

/** The course's lessons beside the one being written. Unsaved work stays as a draft on going to another. */
export const CourseOutline = memo(function CourseOutline({
  course,
  lessonId,
}: {
  course: CourseDetail;
  lessonId: string;
}) {
  const t = useT();
  const { lessons } = course;
  const drafts = useLessonDrafts(course.id).filter((draft) => draft.lessonId !== lessonId);
  const unlisted = drafts.filter((draft) => !lessons.some(({ id }) => id === draft.lessonId));
  const place = lessons.findIndex(({ id }) => id === lessonId);
  const firstShown = (place < 0 ? lessons.length : place) - ROWS_BEFORE;
  const open = (id: string) => id !== lessonId && editLesson(course.id, id, 'replace');
  return (
    <Card role="navigation" aria-label={t('editor.lesson.outline')} className="flex-1">
      <Text variant="strong" heading={2} numberOfLines={2} className="border-b border-line p-4">
        {course.title}
      </Text>
      <LongList
        data={lessons}
        keyExtractor={({ id }) => id}
        initialScrollIndex={firstShown > 0 ? firstShown : undefined}
        renderItem={({ item }) => (
          <>
            <LessonRow
              lesson={{ ...item, ...NO_PROGRESS, plannedOn: null }}
              current={item.id === lessonId}
              onPress={() => open(item.id)}
            />
            {drafts.some((draft) => draft.lessonId === item.id) && (
              <Text variant="meta" tone="idle" className="-mt-2 pb-2 pl-15">
                {t('editor.draft.unsaved')}
              </Text>
            )}
          </>
        )}
        ListFooterComponent={
          <>
            {unlisted.map(({ lessonId: id, title }) => (
              <Row
                key={id}
                title={title.trim() || t('editor.lesson.untitled')}
                detail={t('editor.lesson.onlyHere')}
                onPress={() => open(id)}
              />
            ))}
            {place < 0 && (
              <Row title={t('editor.lesson.number', { number: lessons.length + 1 })} highlighted />
            )}
          </>
        }
      />
      <View className="border-t border-line">
        <Button
          label={t('editor.lesson.add')}
          icon={Plus}
          look="plain"
          compact
          onPress={() => addLesson(course.id, 'replace')}
        />
      </View>
    </Card>
  );
});
