import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { isoDay, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

export function DueBadge({ dueOn }: { dueOn: string | null | undefined }) {
  const t = useT();
  if (!dueOn) return null;
  const past = dueOn < isoDay(new Date());
  return (
    <View className="mt-1 items-start">
      <Badge
        label={t(past ? 'groups.wasDue' : 'groups.due', { day: shortDay(dueOn) })}
        look={past ? 'idle' : 'neutral'}
      />
    </View>
  );
}
