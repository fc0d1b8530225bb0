import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Pending } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { draftNames, NEW_LESSON } from '@/hooks/editor/useDrafts';
import { useLessonToEdit } from '@/hooks/editor/useEditor';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { useT } from '@/lib/i18n';
import { isRefusal } from '@/services/api/errors';
import { type Editing, EditorLoader } from './EditorLoader';
import { LessonForm } from './LessonForm';
import { BLANK_LESSON, type LessonValues, savedLesson } from './lessonValues';

/** Unsaved work stays within reach when its lesson can't be fetched, or has been deleted. */
function SavedLesson({ lessonId, ...editing }: Editing<LessonValues> & { lessonId: string }) {
  const t = useT();
  const lesson = useLessonToEdit(lessonId);
  const lastSeen = useLastKnown(lesson.data);
  const [deleted, setDeleted] = useState(false);
  if (!deleted && isRefusal(lesson.error, 404)) setDeleted(true);

  const saved = lastSeen ? savedLesson(lastSeen) : editing.stored.draft?.base;
  if (!saved) {
    return (
      <Screen title={t('editor.lesson.edit')} parent={`/editor/${editing.course.id}`}>
        <Pending query={lesson} />
      </Screen>
    );
  }
  return (
    <LessonForm
      {...editing}
      saved={saved}
      existing={deleted ? undefined : { lessonId, reload: lesson.refetch }}
    />
  );
}

export function LessonEditorScreen() {
  const t = useT();
  const { courseId, lessonId } = useLocalSearchParams<{ courseId: string; lessonId: string }>();
  const draftName = draftNames.lesson(courseId, lessonId);
  const isNew = lessonId.startsWith(NEW_LESSON);
  return (
    <EditorLoader<LessonValues>
      key={draftName}
      title={t(isNew ? 'editor.lesson.new' : 'editor.lesson.edit')}
      courseId={courseId}
      draftName={draftName}
      staysOpen
    >
      {(editing) =>
        isNew ? (
          <LessonForm {...editing} saved={BLANK_LESSON} />
        ) : (
          <SavedLesson {...editing} lessonId={lessonId} />
        )
      }
    </EditorLoader>
  );
}
