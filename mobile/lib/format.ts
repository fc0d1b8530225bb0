import { MEGABYTE } from '@pathlamp/domain/media';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { t } from './i18n';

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
  if (hours === 0) return t('formats.minutes', { minutes });
  return minutes === 0 ? t('formats.hours', { hours }) : t('formats.hoursAndMinutes', { hours, minutes });
}

export function formatSize(bytes: number) {
  if (bytes < MEGABYTE) return t('formats.KB', { amount: Math.ceil(bytes / 1024) });
  const unit = bytes < 1024 * MEGABYTE ? 'MB' : 'GB';
  const amount = bytes / MEGABYTE / (unit === 'GB' ? 1024 : 1);
  return t(`formats.${unit}`, { amount: formatCount(Number(amount.toFixed(amount < 10 ? 1 : 0))) });
}

/** A formatter is slow to make, so each locale's is kept. */
function perLocale<Formatter>(make: (locale: string) => Formatter) {
  const made: Record<string, Formatter> = {};
  return () => {
    const locale = t('formats.locale');
    return (made[locale] ??= make(locale));
  };
}

function dateFormat(options: Intl.DateTimeFormatOptions) {
  const formatter = perLocale((locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
  // By way of UTC, since a kept formatter would also keep the time zone that a traveller has left.
  return (date: Date) => formatter().format(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

const numbers = perLocale((locale) => new Intl.NumberFormat(locale));
const longDate = dateFormat({ day: 'numeric', month: 'long', year: 'numeric' });
const shortDate = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
const dayAndMonth = dateFormat({ day: 'numeric', month: 'short' });
export const formatMonth = dateFormat({ month: 'long', year: 'numeric' });
export const weekdayInitial = dateFormat({ weekday: 'narrow' });

const weekdayAndDate = dateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
const shortWeekday = dateFormat({ weekday: 'short' });

/** From 1 for Monday to 7 for Sunday, as the year 2001 began. */
export const weekdayName = (weekday: number) => shortWeekday(new Date(2001, 0, weekday));

/** Takes HH:mm. No clock was changed on that day. */
export const timeOnAnyDay = (time: string) => parseISO(`2025-01-15T${time}`);

export function formatTime(time: string) {
  return timeOnAnyDay(time).toLocaleTimeString(t('formats.locale'), { hour: 'numeric', minute: '2-digit' });
}

/** A calendar day, or a moment on the device's calendar, as 3 July 2027. */
export function formatDay(iso: string) {
  return longDate(parseISO(iso));
}

export const daysSince = (iso: string) => differenceInCalendarDays(new Date(), parseISO(iso));

/** It gives the year instead when the day is over half a year away, and never breaks across lines. */
const briefly = (nearby: (date: Date) => string) => (iso: string) =>
  (Math.abs(daysSince(iso)) > 182 ? shortDate : nearby)(parseISO(iso)).replaceAll(' ', '\u00A0');

/** As 15 Dec. */
export const shortDay = briefly(dayAndMonth);

/** As Tue 15 Dec. */
export const namedDay = briefly(weekdayAndDate);

/** A day on the device's calendar, as YYYY-MM-DD. */
export const isoDay = (moment: Date | string) =>
  lightFormat(typeof moment === 'string' ? parseISO(moment) : moment, 'yyyy-MM-dd');

export function formatCount(count: number) {
  return numbers().format(count);
}

export const formatPercent = (percent: number) => t('formats.percent', { percent });

/** As A, B, C: for a cell, or a list that may go on. */
export const formatItems = (items: string[]) => items.join(t('formats.listSeparator'));

/** As A, B and C. Hermes has no Intl.ListFormat. */
export function formatList(items: string[]) {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  const usual = !new RegExp(t('formats.otherListEndBefore'), 'i').test(last);
  return t(usual ? 'formats.listEnd' : 'formats.otherListEnd', {
    others: formatItems(items.slice(0, -1)),
    last,
  });
}

/** Joins the facts that are present into one line. */
export function dotted(...facts: (string | false | null | undefined)[]) {
  return facts.filter(Boolean).join(' · ');
}
