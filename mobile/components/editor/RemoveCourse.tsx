import type { Course } from '@pathlamp/domain/courses';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/Row';
import { useRemoveCourse } from '@/hooks/editor/useEditor';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { courseListAddress } from './addresses';

export function RemoveCourse({ course }: { course: Course }) {
  const t = useT();
  const { id: courseId, title, updatedAt, learnerCount: count } = course;
  const [asking, setAsking] = useState(false);
  const remove = useRemoveCourse(courseId);
  if (course.archived && count > 0) return null;
  const action = count > 0 ? 'archive' : 'delete';

  // Someone may have enrolled since the question was put.
  function onSuccess({ learnerCount, churchId }: Course) {
    setAsking(false);
    toast(t(learnerCount > 0 ? 'editor.archive.done' : 'editor.delete.done'));
    router.dismissTo(courseListAddress(churchId));
  }

  return (
    <Card>
      <Row
        icon={count > 0 ? Archive : Trash}
        tone="danger"
        title={t(`editor.${action}.course`)}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <Confirm
        open={asking}
        destructive
        title={t(`editor.${action}.question`)}
        message={count > 0 ? t('editor.impact.archive', { count }) : t('editor.delete.help', { title })}
        confirmLabel={t(`editor.${action}.confirm`)}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate({ courseId, updatedAt }, { onSuccess })}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}
