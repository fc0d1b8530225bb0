import type { Person } from '@pathlamp/domain/groups';
import type { LessonOutline } from '@pathlamp/domain/lessons';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { useMarkAttendance } from '@/hooks/attendance/useAttendance';
import { formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

export function MarkPresentButton({ lesson, present }: { lesson: LessonOutline; present: Person[] }) {
  const t = useT();
  const mark = useMarkAttendance();
  const [asking, setAsking] = useState(false);
  const count = present.length;
  const label = count > 0 ? t('attendance.mark', { count }) : t('attendance.choosePeople');

  function onSuccess({ marked }: { marked: number }) {
    setAsking(false);
    toast(t('attendance.marked', { count: marked }));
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
        message={t('attendance.confirmHelp', {
          lesson: lesson.title,
          names: formatList(present.map(({ displayName }) => displayName)),
        })}
        confirmLabel={t('attendance.confirm')}
        busy={mark.isPending}
        error={mark.error}
        onConfirm={send}
      />
    </>
  );
}
