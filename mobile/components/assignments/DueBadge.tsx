import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { useTodayIn } from '@/hooks/ui/useToday';
import { shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { BY_THE_CLOCK } from '@/lib/lastHome';

function Due({ dueOn }: { dueOn: string }) {
  const t = useT();
  const today = useTodayIn(useSelectedChurch()?.timeZone);
  const past = dueOn < today;
  return (
    <View className="mt-1 items-start" {...BY_THE_CLOCK}>
      <Badge
        label={t(past ? 'groups.wasDue' : 'groups.due', { day: shortDay(dueOn) })}
        look={past ? 'idle' : 'neutral'}
      />
    </View>
  );
}

export function DueBadge({ dueOn }: { dueOn: string | null | undefined }) {
  return dueOn ? <Due dueOn={dueOn} /> : null;
}
