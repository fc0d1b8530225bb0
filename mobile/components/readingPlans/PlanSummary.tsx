import type { PlanDay } from '@pathlamp/domain/readingPlans';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { dotted, formatLength } from '@/lib/format';
import { useT } from '@/lib/i18n';

const DAYS_AT_A_TIME = 60;

function DayList({ days }: { days: PlanDay[] }) {
  const t = useT();
  const [count, setCount] = useState(DAYS_AT_A_TIME);
  return (
    <View>
      {days.slice(0, count).map(({ title, lengthSec }, index) => (
        <View key={index} className="flex-row items-center gap-3 border-t border-line py-2.5">
          <Text variant="meta" tone="gold-ink" className="min-w-14">
            {t('readingPlans.day', { day: index + 1 })}
          </Text>
          <Text className="flex-1">{title}</Text>
          {lengthSec ? <Text variant="meta">{formatLength(lengthSec)}</Text> : null}
        </View>
      ))}
      {count < days.length && (
        <Button label={t('common.showMore')} look="plain" onPress={() => setCount(count + DAYS_AT_A_TIME)} />
      )}
    </View>
  );
}

/** How long the plan would be, with a way to see each day. It keeps its height, so that nothing moves under a finger. */
export function PlanSummary({ days = [] }: { days?: PlanDay[] }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const seconds = days.reduce((sum, { lengthSec }) => sum + (lengthSec ?? 0), 0);
  const dayCount = t('readingPlans.dayCount', { count: days.length });
  const perDay = seconds > 0 && t('readingPlans.perDay', { length: formatLength(seconds / days.length) });
  return (
    <View className="-mt-2 min-h-11 flex-row items-center justify-between gap-3">
      <Text variant="small" tone="soft" aria-live="polite" className="shrink">
        {days.length > 0 ? dotted(dayCount, perDay) : t('readingPlans.staysDraft')}
      </Text>
      {days.length > 0 && (
        <Button label={t('readingPlans.seeDays')} look="plain" compact onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} title={dayCount} onClose={() => setOpen(false)}>
        <DayList days={days} />
      </Sheet>
    </View>
  );
}
