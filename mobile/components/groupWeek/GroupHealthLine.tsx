import { averageAttendance, type GroupHealth } from '@pathlamp/domain/groupWeek';
import Clock from 'lucide-react-native/icons/clock';
import UserX from 'lucide-react-native/icons/user-x';
import { View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { Text } from '@/components/ui/Text';
import { dotted, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

export function GroupHealthLine({ health }: { health: GroupHealth | undefined }) {
  const t = useT();
  if (!health) return null;
  const { members, meetings, lastMetOn, idle, missing } = health;
  return (
    <>
      <Text variant="meta" tone="soft">
        {dotted(
          meetings > 0 && t('groupWeek.health.comes', { average: averageAttendance(health), members }),
          lastMetOn
            ? t('groupWeek.health.lastMet', { day: shortDay(lastMetOn) })
            : t('groupWeek.health.neverMet'),
        )}
      </Text>
      <View className="flex-row flex-wrap gap-x-3">
        {missing > 0 && (
          <Remark icon={UserX} tone="idle" text={t('groupWeek.health.missing', { count: missing })} />
        )}
        {idle > 0 && <Remark icon={Clock} tone="idle" text={t('groupWeek.health.idle', { count: idle })} />}
      </View>
    </>
  );
}
