import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { DayPicker, isoDay } from '@/components/ui/DayPicker';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/format';
import { t } from '@/locales';

const CHOICES = ['none', 'week', 'chosen'] as const;
type Choice = (typeof CHOICES)[number];

const inDays = (days: number) => isoDay(addDays(new Date(), days));

interface CheckAgainFieldProps {
  value: string | null | undefined;
  onChange: (day: string | null) => void;
}

export function CheckAgainField({ value, onChange }: CheckAgainFieldProps) {
  const [picking, setPicking] = useState(false);
  const label = t('tracking.followUp.checkAgain');
  const settled = value === inDays(7) ? 'week' : value ? 'chosen' : 'none';

  function settle(day: string | null) {
    setPicking(false);
    onChange(day);
  }

  function choose(choice: Choice) {
    if (choice !== 'chosen') return settle(choice === 'week' ? inDays(7) : null);
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <View className="gap-2">
      <Text variant="control">{label}</Text>
      <Chips
        label={label}
        options={CHOICES.map((choice) => ({
          value: choice,
          label: t(`tracking.followUp.reminders.${choice}`),
        }))}
        value={picking ? 'chosen' : settled}
        onChange={choose}
      />
      {picking && (
        <DayPicker
          label={t('tracking.followUp.reminders.chosen')}
          value={value}
          earliest={inDays(1)}
          latest={inDays(365)}
          onChange={settle}
        />
      )}
      {value ? <Text variant="meta">{t('tracking.followUp.returns', { day: formatDay(value) })}</Text> : null}
    </View>
  );
}
