import { leads, type Membership } from '@pathlamp/domain/churches';
import type { Course } from '@pathlamp/domain/courses';
import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { useMe } from '@/hooks/accounts/useMe';
import { useDuplicateCourse, useMoveCourse } from '@/hooks/editor/useCopies';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

function MoveToChurch({ course: { id, title }, churchId, churchName }: { course: Course } & Membership) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const move = useMoveCourse(id);

  function onSuccess() {
    setAsking(false);
    toast(t('editor.give.done', { churchName }));
  }

  return (
    <>
      <Row icon={Church} title={t('editor.give.row', { churchName })} onPress={() => setAsking(true)} />
      <Confirm
        open={asking}
        title={t('editor.give.question', { churchName })}
        message={t('editor.give.help', { title })}
        confirmLabel={t('editor.give.confirm')}
        busy={move.isPending}
        error={move.error}
        onConfirm={() => move.mutate({ courseId: id, churchId }, { onSuccess })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** Duplicates a course, or gives a personal one to a church that its author leads. */
export function ReuseCourse({ course }: { course: Course }) {
  const t = useT();
  const duplicate = useDuplicateCourse();
  const churches = useMe().memberships.filter(({ role }) => !course.churchId && leads(role));

  function onSuccess({ id }: Course) {
    toast(t('editor.duplicate.courseDone'));
    router.replace(`/editor/${id}`);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={Copy}
          title={t('editor.duplicate.course')}
          detail={t('editor.duplicate.courseHelp')}
          trailing={duplicate.isPending ? <Spinner /> : null}
          onPress={() => duplicate.mutate({ courseId: course.id }, { onSuccess })}
        />
        {churches.map((membership) => (
          <MoveToChurch key={membership.churchId} {...membership} course={course} />
        ))}
      </RowGroup>
      <ErrorNotice error={duplicate.error} />
    </>
  );
}
