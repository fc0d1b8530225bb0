import type { Enrollment } from '@pathlamp/domain/enrollments';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWasLengthened } from '@/hooks/courses';
import { useDebounced } from '@/hooks/debounce';
import { useUnsentProgress } from '@/hooks/progress';
import { useAccount } from '@/hooks/services';
import { t } from '@/locales';

/** A write that goes straight through isn't worth a marker. */
const NOTICEABLE_MS = 1500;

export function WaitingMarker() {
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
  return useWasLengthened(enrollment) ? <Notice message={t('courses.lengthened')} /> : null;
}

/** Writes that the server turned down: all of them, or those of one lesson. */
export function RefusedWrites({ lessonId }: { lessonId?: string }) {
  const { queue, sync } = useAccount();
  const refused = useUnsentProgress().refused.filter(({ write }) => !lessonId || write.lessonId === lessonId);
  return refused.map(({ key, lessonTitle, refusal = '' }) => (
    <Notice key={key} tone="danger" title={t('offline.refused', { title: lessonTitle })} message={refusal}>
      <Button
        label={t('offline.tryAgain')}
        look="plain"
        compact
        onPress={() => queue.setRefusal(key, undefined).then(sync.run)}
      />
      <Button label={t('offline.dismiss')} look="plain" compact onPress={() => queue.remove(key)} />
    </Notice>
  ));
}
