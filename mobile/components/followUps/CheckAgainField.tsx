import type { Member } from '@pathlamp/domain/tracking';
import { addDays } from 'date-fns/addDays';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { Chips } from '@/components/ui/Chips';
import { DayPicker } from '@/components/ui/DayPicker';
import { Text } from '@/components/ui/Text';
import { formatDay, isoDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

const CHOICES = ['keep', 'none', 'week', 'chosen'] as const;
type Choice = (typeof CHOICES)[number];

const inDays = (days: number) => isoDay(addDays(new Date(), days));

interface CheckAgainFieldProps {
  /** Those who already have a day that has yet to come. */
  reminded: Member[];
  /** Undefined leaves their days as they are, and null cancels them. */
  value: string | null | undefined;
  onChange: (day: string | null | undefined) => void;
}

export function CheckAgainField({ reminded, value, onChange }: CheckAgainFieldProps) {
  const t = useT();
  const offered = CHOICES.filter((each) => each !== 'keep' || reminded.length > 0);
  const [choice, setChoice] = useState<Choice>(() => {
    if (value) return value === inDays(7) ? 'week' : 'chosen';
    return value === undefined && reminded.length > 0 ? 'keep' : 'none';
  });
  const label = t('followUps.checkAgain');

  function choose(chosen: Choice) {
    Keyboard.dismiss();
    setChoice(chosen);
    onChange({ keep: undefined, none: null, week: inDays(7), chosen: value ?? inDays(14) }[chosen]);
  }

  return (
    <View className="gap-2">
      <Text variant="control">{label}</Text>
      {reminded.map(({ userId, displayName: name, checkAgainOn }) => (
        <Remark
          key={userId}
          icon={BellRing}
          tone="gold-ink"
          text={t('followUps.alreadySet', { name, day: formatDay(checkAgainOn ?? '') })}
        />
      ))}
      <Chips
        label={label}
        options={offered.map((each) => ({ value: each, label: t(`followUps.reminders.${each}`) }))}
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
