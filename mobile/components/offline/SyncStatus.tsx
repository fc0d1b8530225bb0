import type { Enrollment } from '@pathlamp/domain/enrollments';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useClient } from '@/hooks/client/useServices';
import { useWasLengthened } from '@/hooks/courses/useCourses';
import { useUnsentProgress } from '@/hooks/progress/useUnsentProgress';
import { useRefusedWrites } from '@/hooks/sync/useQueuedWrites';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { useT } from '@/lib/i18n';

/** A write that goes straight through isn't worth a marker. */
const NOTICEABLE_MS = 1500;

export function WaitingMarker() {
  const t = useT();
  const { waiting, waitingLessons } = useUnsentProgress();
  const lingering = useDebounced(waiting.length > 0, NOTICEABLE_MS);
  if (!lingering || waiting.length === 0) return null;
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon as={CloudUpload} tone="quiet" size={15} />
      <Text variant="meta" className="shrink">
        {t('offline.waiting', { count: waitingLessons })}
      </Text>
    </View>
  );
}

/** Says why a course that was finished on this device is open again. */
export function LengthenedNotice({ enrollment }: { enrollment: Enrollment }) {
  const t = useT();
  return useWasLengthened(enrollment) ? <Notice message={t('courses.lengthened')} /> : null;
}

/** Writes that the server turned down: all of them, or those of one lesson. */
export function RefusedWrites({ lessonId }: { lessonId?: string }) {
  const t = useT();
  const { queue, sync } = useClient();
  const refused = useRefusedWrites().filter(({ subject }) => !lessonId || subject.startsWith(lessonId));
  return refused.map(({ key, title, refusal = '', isFinal }) => (
    <Notice key={key} tone="danger" title={title} message={refusal}>
      {!isFinal && (
        <Button
          label={t('offline.tryAgain')}
          look="plain"
          compact
          onPress={() => queue.setRefusal(key, undefined).then(sync.run)}
        />
      )}
      <Button label={t('offline.dismiss')} look="plain" compact onPress={() => queue.remove(key)} />
    </Notice>
  ));
}
