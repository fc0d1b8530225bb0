import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { DayPicker } from '@/components/ui/DayPicker';
import { Text } from '@/components/ui/Text';
import { formatDay, isoDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

const CHOICES = ['none', 'week', 'chosen'] as const;
type Choice = (typeof CHOICES)[number];

const inDays = (days: number) => isoDay(addDays(new Date(), days));

interface CheckAgainFieldProps {
  value: string | null | undefined;
  onChange: (day: string | null) => void;
}

export function CheckAgainField({ value, onChange }: CheckAgainFieldProps) {
  const t = useT();
  const [choice, setChoice] = useState<Choice>(() =>
    value === inDays(7) ? 'week' : value ? 'chosen' : 'none',
  );
  const label = t('followUps.checkAgain');

  function choose(chosen: Choice) {
    Keyboard.dismiss();
    setChoice(chosen);
    onChange({ none: null, week: inDays(7), chosen: value ?? inDays(14) }[chosen]);
  }

  return (
    <View className="gap-2">
      <Text variant="control">{label}</Text>
      <Chips
        label={label}
        options={CHOICES.map((each) => ({ value: each, label: t(`followUps.reminders.${each}`) }))}
        value={choice}
        onChange={choose}
      />
      {value && choice === 'chosen' ? (
        <DayPicker
          label={t('followUps.reminders.chosen')}
          value={value}
          earliest={inDays(1)}
          latest={inDays(365)}
          onChange={onChange}
        />
      ) : null}
      {value ? <Text variant="meta">{t('followUps.returns', { day: formatDay(value) })}</Text> : null}
    </View>
  );
}
