import type { Reminder } from '@pathlamp/domain/reminders';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { TimePicker } from '@/components/ui/TimePicker';
import { weekdayName } from '@/lib/format';
import { useT } from '@/lib/i18n';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

interface ReminderSheetProps {
  initial: Reminder;
  onSave: (reminder: Reminder) => Promise<unknown>;
  onClose: () => void;
}

export function ReminderSheet({ initial, onSave, onClose }: ReminderSheetProps) {
  const t = useT();
  const [days, setDays] = useState(initial.days);
  const [time, setTime] = useState(initial.time);
  const saving = useMutation({ mutationFn: onSave, onSuccess: onClose });
  const toggle = (day: number) => setDays(EVERY_DAY.filter((each) => days.includes(each) !== (each === day)));
  return (
    <Sheet open title={t('reminders.own.title')} onClose={onClose}>
      <View className="gap-2">
        <Text variant="control">{t('reminders.own.days')}</Text>
        <View role="group" aria-label={t('reminders.own.days')} className="flex-row flex-wrap gap-2">
          {EVERY_DAY.map((day) => (
            <Chip
              key={day}
              label={weekdayName(day)}
              chosen={days.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </View>
      </View>
      <View className="gap-2">
        <Text variant="control">{t('reminders.own.time')}</Text>
        <TimePicker label={t('reminders.own.time')} value={time} onChange={setTime} />
      </View>
      <SheetActions error={saving.error}>
        <Button
          label={t('reminders.own.save')}
          disabled={days.length === 0 || !time}
          busy={saving.isPending}
          onPress={() => saving.mutate({ days, time })}
        />
      </SheetActions>
    </Sheet>
  );
}
