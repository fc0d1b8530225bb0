import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Calendar } from './Calendar';

/** A day on the device's calendar, as YYYY-MM-DD. */
export const isoDay = (date: Date) => format(date, 'yyyy-MM-dd');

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
