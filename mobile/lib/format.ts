import { MEGABYTE } from '@pathlamp/domain/media';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from '@/locales';

/** A place in a recording, as 1:23 or 1:02:03. */
export function formatClock(totalSeconds: number) {
  const whole = Math.floor(totalSeconds);
  const [hours, minutes, seconds] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60];
  const pad = (value: number) => String(value).padStart(2, '0');
  return hours > 0 ? `${hours}:${pad(minutes)}:${pad(seconds)}` : `${minutes}:${pad(seconds)}`;
}

/** A rough length, as 48 min or 1 h 5 min. */
export function formatLength(seconds: number) {
  const total = Math.max(1, Math.round(seconds / 60));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const parts = [hours > 0 && t('common.hours', { hours }), minutes > 0 && t('common.minutes', { minutes })];
  return parts.filter(Boolean).join(' ');
}

export function formatSize(bytes: number) {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / 1024)} KB`;
  const [amount, unit] = bytes < 1024 * MEGABYTE ? [bytes / MEGABYTE, 'MB'] : [bytes / MEGABYTE / 1024, 'GB'];
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${unit}`;
}

/** A calendar day, or a moment on the device's calendar, as 3 July 2027. */
export function formatDay(iso: string) {
  return format(parseISO(iso), 'd MMMM yyyy');
}

export const daysSince = (iso: string) => differenceInCalendarDays(new Date(), parseISO(iso));

/** As 15 Dec, with the year when it is over half a year away. It never breaks across lines. */
export function shortDay(iso: string) {
  return format(parseISO(iso), Math.abs(daysSince(iso)) > 182 ? 'd\u00A0MMM\u00A0yyyy' : 'd\u00A0MMM');
}

/** A day on the device's calendar, as YYYY-MM-DD. */
export const isoDay = (moment: Date | string) => format(moment, 'yyyy-MM-dd');

export function formatCount(count: number) {
  return count.toLocaleString('en');
}

/** Joins the facts that are present into one line. */
export function dotted(...facts: (string | false | null | undefined)[]) {
  return facts.filter(Boolean).join(' · ');
}
