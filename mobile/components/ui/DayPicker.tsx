import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { isoDay } from '@/lib/format';
import { Calendar } from './Calendar';

interface DayPickerProps {
  label: string;
  /** This and the limits are days as YYYY-MM-DD. */
  value: string;
  earliest: string;
  latest: string;
  onChange: (day: string) => void;
}

export function DayPicker({ label, value, earliest, latest, onChange }: DayPickerProps) {
  return (
    <Calendar
      label={label}
      value={parseISO(value)}
      minimumDate={parseISO(earliest)}
      maximumDate={endOfDay(parseISO(latest))}
      onChange={(date) => onChange(isoDay(date))}
    />
  );
}
