import type { CourseDetail } from '@pathlamp/domain/courses';
import { standingOn } from '@pathlamp/domain/pace/plan';
import { clsx } from 'clsx';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMovePlan } from '@/hooks/pace/usePace';
import { useToday } from '@/hooks/ui/useToday';
import { dotted, namedDay } from '@/lib/format';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

/** A learner's plan on the course's page. Someone behind on their own can move it. */
export function PlanCard({ course: { id: courseId, pace, plan } }: { course: CourseDetail }) {
  const t = useT();
  // A wide screen's course panel has a card's colour.
  const onCard = useIsWide();
  const today = useToday();
  const move = useMovePlan(courseId);
  const every = plan?.every ?? pace;
  const standing = plan && standingOn(plan, today);
  if (!every || standing === 'finished') return null;
  const start = plan
    ? t(plan.startsOn > today ? 'pace.starts' : 'pace.from', { day: namedDay(plan.startsOn) })
    : t('pace.fromYourStart');
  return (
    <Card className={clsx('border-line', onCard ? 'border' : 'border-0')}>
      <Row
        icon={CalendarDays}
        tone="gold-ink"
        title={t(`pace.every.${every}`)}
        detail={dotted(start, plan?.groupName && t('pace.withGroup', { group: plan.groupName }))}
      />
      {plan?.own && standing === 'behind' && (
        <View className="gap-3 px-4 pb-4">
          <Text variant="small" tone="soft">
            {t('pace.moveHelp')}
          </Text>
          <ErrorNotice error={move.error} />
          <Button
            label={t('pace.move')}
            look="secondary"
            compact
            busy={move.isPending}
            onPress={() => move.mutate({ courseId }, { onSuccess: () => toast(t('pace.moved')) })}
          />
        </View>
      )}
    </Card>
  );
}
