import type { Course } from '@pathlamp/domain/courses';
import Copy from 'lucide-react-native/icons/copy';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { TapGuard } from '@/components/ui/TapGuard';
import { useDuplicateLesson } from '@/hooks/editor/useCopies';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

interface DuplicateLessonProps {
  course: Course;
  lessonId: string;
  onDone: () => void;
}

/** It asks first only if learners would get the copy. */
export function DuplicateLesson({ course: { id, learnerCount }, lessonId, onDone }: DuplicateLessonProps) {
  const t = useT();
  const duplicate = useDuplicateLesson(id);
  const [asking, setAsking] = useState(false);

  function onSuccess() {
    toast(t('editor.duplicate.lessonDone'));
    onDone();
  }
  const send = () => duplicate.mutate({ lessonId }, { onSuccess });

  return (
    <>
      <Row
        icon={Copy}
        title={t('editor.duplicate.lesson')}
        trailing={duplicate.isPending ? <Spinner /> : undefined}
        onPress={learnerCount > 0 ? () => setAsking(true) : send}
      />
      <View className="gap-2 px-4">
        {asking && (
          <Notice icon={Users} message={t('editor.duplicate.reaches', { count: learnerCount })}>
            <Button label={t('editor.duplicate.confirm')} look="plain" compact onPress={send} />
            <TapGuard />
          </Notice>
        )}
        <ErrorNotice error={duplicate.error} />
      </View>
    </>
  );
}
