import { dayIn, daysBetween, shiftDay } from '@pathlamp/domain/timeZones/days';
import { momentIn } from '@pathlamp/domain/timeZones/moments';
import type { Call } from '../../context';
import { selectChurchZone } from '../../queries/timeZones/timeZones';

const isDay = (bound: string) => !bound.includes('T');
const monthOf = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

/** Whole months are compared with whole months, and anything else with as many days. */
function firstDayBefore(first: string, last: string) {
  const after = shiftDay(last, 1);
  if (!first.endsWith('-01') || !after.endsWith('-01')) return shiftDay(first, -daysBetween(first, after));
  return new Date(Date.UTC(2000, 2 * monthOf(first) - monthOf(after) - 2000 * 12)).toISOString().slice(0, 10);
}

/** A report's moments and days, from moments or from days on the church's calendar, with the period before it. */
export async function readPeriod(
  { db, now }: Call,
  churchId: string,
  { from, to }: { from?: string; to?: string },
) {
  const zone = await selectChurchZone(db, churchId);
  const today = dayIn(zone, now);
  const startOf = (bound: string) => (isDay(bound) ? momentIn(zone, bound) : new Date(bound));
  const endOf = (bound: string) => new Date(isDay(bound) ? +startOf(shiftDay(bound, 1)) - 1 : bound);
  const [first, last] = [from?.slice(0, 10), to?.slice(0, 10)];

  function periodBefore() {
    if (!from || !first || first > today) return undefined;
    const day = firstDayBefore(first, last && last < today ? last : today);
    const moments = { from: startOf(from.replace(first, day)), to: new Date(+startOf(from) - 1) };
    return { ...moments, first: day, last: shiftDay(first, -1) };
  }

  const moments = { from: from ? startOf(from) : undefined, to: to ? endOf(to) : undefined };
  return { ...moments, first, last, today, before: periodBefore() };
}
