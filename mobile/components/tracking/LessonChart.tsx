import type { LessonStop } from '@pathlamp/domain/tracking';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { useT } from '@/lib/i18n';

const PARTS = [
  { name: 'stalled', fill: 'bg-gold' },
  { name: 'active', fill: 'bg-steady' },
] as const;

function Bar({ lesson, longest, onPress }: { lesson: LessonStop; longest: number; onPress: () => void }) {
  const t = useT();
  const title = t('tracking.insight.lesson', { position: lesson.position, title: lesson.title });
  const parts = PARTS.filter(({ name }) => lesson[name] > 0);
  if (parts.length === 0) return <Row title={title} detail={t('tracking.insight.nobodyHere')} />;
  return (
    <Row title={title} onPress={onPress}>
      <View className="my-1 h-3.5 flex-row gap-0.5">
        {parts.map(({ name, fill }) => (
          <View
            key={name}
            className={clsx('min-w-1.5 shrink rounded-[4px]', fill)}
            style={{ width: `${(100 * lesson[name]) / longest}%` }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        {parts.map(({ name, fill }) => (
          <View key={name} className="max-w-full flex-row items-center gap-1.5">
            <View className={clsx('h-2 w-2 rounded-full', fill)} />
            <Text variant="meta" className="shrink">
              {t(`tracking.insight.${name}`, { total: formatCount(lesson[name]) })}
            </Text>
          </View>
        ))}
      </View>
    </Row>
  );
}

export function LessonChart({
  lessons,
  onOpen,
}: {
  lessons: LessonStop[];
  onOpen: (lessonId: string) => void;
}) {
  const longest = Math.max(...lessons.map(({ stalled, active }) => stalled + active));
  return (
    <RowGroup>
      {lessons.map((lesson) => (
        <Bar key={lesson.id} lesson={lesson} longest={longest} onPress={() => onOpen(lesson.id)} />
      ))}
    </RowGroup>
  );
}
