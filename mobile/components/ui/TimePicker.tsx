import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import Clock from 'lucide-react-native/icons/clock';
import { Platform } from 'react-native';
import { formatTime, timeOnAnyDay } from '@/lib/format';
import { Button } from './Button';
import { useCompactPicker } from './useCompactPicker';

export interface TimePickerProps {
  label: string;
  /** As HH:mm. In a browser it is empty while half typed. */
  value: string;
  onChange: (time: string) => void;
}

/** Shows a time of day that opens the system's own picker. */
export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const compact = useCompactPicker(label);
  const picker = {
    mode: 'time',
    value: timeOnAnyDay(value),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'HH:mm')),
  } as const;
  if (Platform.OS !== 'android') return <DateTimePicker {...picker} {...compact} />;
  return (
    <Button
      label={formatTime(value)}
      accessibilityHint={label}
      icon={Clock}
      look="outline"
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, is24Hour: getCalendars()[0].uses24hourClock ?? undefined })
      }
    />
  );
}
