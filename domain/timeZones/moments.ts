import { TZDate } from '@date-fns/tz';

/** When a time zone's clocks show this day and time. For the server: Hermes can't give a zone's offset. */
export function momentIn(zone: string | null, day: string, time = '00:00') {
  const [year = 0, month = 1, date = 1, hours = 0, minutes = 0] = `${day}-${time}`.split(/[-:]/).map(Number);
  return new Date(+new TZDate(year, month - 1, date, hours, minutes, zone ?? 'UTC'));
}
