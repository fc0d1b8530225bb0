import type { Person } from '@pathlamp/domain/groups';
import type { LessonOutline } from '@pathlamp/domain/lessons';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Answers } from '@/components/ui/Confirm';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMarkAttendance } from '@/hooks/attendance/useAttendance';
import { useBatch } from '@/hooks/client/useBatch';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

interface Marking {
  lesson: LessonOutline;
  present: Person[];
}

function MarkQuestion({ onClose, ...marking }: Marking & { onClose: () => void }) {
  const t = useT();
  const mark = useMarkAttendance();
  const [lesson] = useState(marking.lesson);
  const { memberIds, names, error } = useBatch(marking.present, mark.error);

  function onSuccess({ marked }: { marked: number }) {
    onClose();
    toast(t('attendance.marked', { count: marked }));
    goBack('/lead');
  }

  return (
    <Sheet open title={t('attendance.mark', { count: memberIds.length })} onClose={onClose}>
      <Text tone="soft">{t('attendance.confirmHelp', { lesson: lesson.title, names })}</Text>
      <Answers
        confirmLabel={t('attendance.confirm')}
        disabled={memberIds.length === 0}
        busy={mark.isPending}
        error={error}
        onConfirm={() =>
          mark.mutate(
            { lessonId: lesson.id, memberIds, utcOffsetMin: -new Date().getTimezoneOffset() },
            { onSuccess },
          )
        }
        onClose={onClose}
      />
    </Sheet>
  );
}

export function MarkPresentButton(marking: Marking) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const count = marking.present.length;
  return (
    <>
      <Button
        label={count > 0 ? t('attendance.mark', { count }) : t('attendance.choosePeople')}
        icon={count > 0 ? Check : undefined}
        disabled={count === 0}
        onPress={() => setAsking(true)}
      />
      {asking && <MarkQuestion {...marking} onClose={() => setAsking(false)} />}
    </>
  );
}
