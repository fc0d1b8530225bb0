import type { ActivityWeek } from '@pathlamp/domain/tracking';
import { clsx } from 'clsx';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TYPE_SCALE } from '@/constants/theme';
import { type Scope, useWeeklyActivity } from '@/hooks/tracking/useTracking';
import { formatCount, shortDay } from '@/lib/format';
import { t, useT } from '@/lib/i18n';

const BAR_HEIGHT = { least: 3, most: 84 };
/** A larger figure is wider than its bar. */
const LARGEST_LABEL = 999;
const LABEL_SIZE = { fontSize: TYPE_SCALE.tab.size, lineHeight: TYPE_SCALE.tab.leading };

function describe({ startsOn, learners }: ActivityWeek) {
  return t('tracking.weekly.from', { day: shortDay(startsOn), total: formatCount(learners) });
}

function Bars({ weeks }: { weeks: ActivityWeek[] }) {
  const t = useT();
  const [first, last] = [weeks[0], weeks.at(-1)];
  const peak = Math.max(...weeks.map(({ learners }) => learners));
  if (!first || !last || peak === 0)
    return (
      <Text variant="small" tone="soft">
        {t('tracking.weekly.empty')}
      </Text>
    );
  return (
    <>
      <View accessible role="img" aria-label={weeks.map(describe).join('. ')} className="flex-row items-end">
        {weeks.map((week) => (
          <View key={week.startsOn} className="flex-1 items-center gap-1">
            {peak <= LARGEST_LABEL && (
              <Text variant="tab" tone="quiet" allowFontScaling={false} style={LABEL_SIZE}>
                {week.learners}
              </Text>
            )}
            <View
              className={clsx(
                'w-4/5 rounded-t-[5px]',
                week.learners === 0 ? 'bg-line' : week === last ? 'bg-gold' : 'bg-accent',
              )}
              style={{ height: Math.max(BAR_HEIGHT.least, (week.learners / peak) * BAR_HEIGHT.most) }}
            />
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text variant="meta">{describe(first)}</Text>
        <Text variant="meta" tone="ink">
          {t('tracking.weekly.latest', { total: formatCount(last.learners) })}
        </Text>
      </View>
    </>
  );
}

export function WeeklyChart({ scope }: { scope: Scope }) {
  const t = useT();
  const activity = useWeeklyActivity(scope);
  return (
    <Section title={t('tracking.weekly.title')} icon={ChartColumn}>
      <Loaded query={activity} skeletonCards={1}>
        {({ weeks }) => (
          <Card className="gap-2.5 p-4">
            <Bars weeks={weeks} />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
