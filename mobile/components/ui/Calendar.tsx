import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Platform } from 'react-native';
import { formatDay } from '@/lib/format';
import { Button } from './Button';
import { useCompactPicker } from './useCompactPicker';

export interface CalendarProps {
  label: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
}

/** Shows a date that opens the system's own calendar. */
export function Calendar({ label, onChange, ...dates }: CalendarProps) {
  const compact = useCompactPicker(label);
  const picker = { ...dates, onValueChange: (_event: unknown, date: Date) => onChange(date) };
  if (Platform.OS === 'android') {
    return (
      <Button
        label={formatDay(dates.value.toISOString())}
        accessibilityHint={label}
        icon={CalendarDays}
        look="outline"
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return <DateTimePicker {...picker} {...compact} />;
}
