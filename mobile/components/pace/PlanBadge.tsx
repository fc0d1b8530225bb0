import type { Plan } from '@pathlamp/domain/pace';
import { currentPosition, standingOn } from '@pathlamp/domain/pace/plan';
import type { Translate } from '@pathlamp/locales/message';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/ui/useToday';
import { namedDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { BY_THE_CLOCK } from '@/lib/lastHome';

/** It names the lesson of the day, and never counts those that were missed. */
function labelOf(t: Translate, plan: Plan, today: string) {
  const {
    every,
    startsOn,
    left: [next],
  } = plan;
  const standing = standingOn(plan, today);
  if (standing === 'current') return t(`pace.current.${every}`);
  if (next && standing === 'ahead')
    return t(next.plannedOn === startsOn ? 'pace.starts' : 'pace.nextOn', { day: namedDay(next.plannedOn) });
  const position = currentPosition(plan, today);
  return position && t(`pace.currentIs.${every}`, { position });
}

/** Where a plan stands today, on a course's card. */
export function PlanBadge({ plan }: { plan: Plan | null }) {
  const t = useT();
  const today = useToday();
  const label = plan && labelOf(t, plan, today);
  if (!label) return null;
  return (
    <View className="mt-1 items-start" {...BY_THE_CLOCK}>
      <Badge label={label} look={currentPosition(plan, today) ? 'gold' : 'neutral'} />
    </View>
  );
}
