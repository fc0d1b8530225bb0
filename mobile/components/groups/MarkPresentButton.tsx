import type { Person } from '@pathlamp/domain/groups';
import type { LessonOutline } from '@pathlamp/domain/lessons';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { useMarkAttendance } from '@/hooks/attendance';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { t } from '@/locales';

export function MarkPresentButton({ lesson, present }: { lesson: LessonOutline; present: Person[] }) {
  const mark = useMarkAttendance();
  const [asking, setAsking] = useState(false);
  const count = present.length;
  const label = count > 0 ? t('groups.attendance.mark', { count }) : t('groups.attendance.choosePeople');

  function onSuccess({ marked }: { marked: number }) {
    setAsking(false);
    toast(t('groups.attendance.marked', { count: marked }));
    goBack('/lead');
  }
  function send() {
    const memberIds = present.map(({ userId }) => userId);
    mark.mutate(
      { lessonId: lesson.id, memberIds, utcOffsetMin: -new Date().getTimezoneOffset() },
      { onSuccess },
    );
  }

  return (
    <>
      <Button
        label={label}
        icon={count > 0 ? Check : undefined}
        disabled={count === 0}
        onPress={() => setAsking(true)}
      />
      <Confirm
        open={asking}
        title={label}
        onClose={() => setAsking(false)}
        message={t('groups.attendance.confirmHelp', {
          lesson: lesson.title,
          names: present.map(({ displayName }) => displayName).join(', '),
        })}
        confirmLabel={t('groups.attendance.confirm')}
        busy={mark.isPending}
        error={mark.error}
        onConfirm={send}
      />
    </>
  );
}
