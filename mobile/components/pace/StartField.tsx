import { shiftDay } from '@pathlamp/domain/timeZones/days';
import { useState } from 'react';
import { View } from 'react-native';
import { DayPicker } from '@/components/ui/DayPicker';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/ui/useToday';
import { useT } from '@/lib/i18n';

/** The day of a plan's first lesson, which may be past for a group that has already begun. */
export function StartField({ value, onChange }: { value: string; onChange: (day: string) => void }) {
  const t = useT();
  const today = useToday();
  const [first] = useState(value);
  return (
    <View className="gap-2">
      <Text variant="control">{t('pace.firstLesson')}</Text>
      <DayPicker
        label={t('pace.firstLesson')}
        value={value}
        earliest={shiftDay(first < today ? first : today, -366)}
        latest={shiftDay(first > today ? first : today, 2 * 366)}
        onChange={onChange}
      />
    </View>
  );
}
