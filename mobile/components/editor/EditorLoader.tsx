import type { CourseDetail } from '@pathlamp/domain/courses';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useCourse } from '@/hooks/courses/useCourses';
import { type StoredDraft, useStoredDraft } from '@/hooks/editor/useDrafts';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { useT } from '@/lib/i18n';
import { DraftsRow } from './drafts/DraftsRow';

export interface Editing<Values> {
  course: CourseDetail;
  reloadCourse: () => unknown;
  stored: StoredDraft<Values>;
}

interface EditorLoaderProps<Values> {
  title: string;
  courseId: string;
  draftName: string;
  /** Once open, it outlasts the course or the right to edit it, so that its words can still be copied. */
  staysOpen?: boolean;
  children: (editing: Editing<Values>) => ReactNode;
}

/** Opens an editor once its course and its draft are at hand, for those who may change that course. */
export function EditorLoader<Values>({
  title,
  courseId,
  draftName,
  staysOpen,
  children,
}: EditorLoaderProps<Values>) {
  const t = useT();
  const course = useCourse(courseId);
  const stored = useStoredDraft<Values>(draftName);
  const editable = course.data?.canEdit ? course.data : undefined;
  const lastEditable = useLastKnown(editable);
  const shown = staysOpen ? lastEditable : editable;
  if (shown && stored.data) {
    return children({ course: shown, reloadCourse: course.refetch, stored: stored.data });
  }
  return (
    <Screen title={title}>
      {course.data?.canEdit === false ? (
        <EmptyState icon={Lock} title={t('editor.course.notYours')}>
          <Button
            label={t('editor.course.view')}
            look="secondary"
            onPress={() => router.replace(`/course/${courseId}`)}
          />
        </EmptyState>
      ) : (
        <Pending query={course.data ? stored : course} />
      )}
      {stored.data?.draft && !course.isFetching && <DraftsRow />}
    </Screen>
  );
}
