import { dayIn, shiftDay } from '@pathlamp/domain/timeZones/days';
import { momentIn } from '@pathlamp/domain/timeZones/moments';
import type { Call } from '../../context';
import { selectChurchZone } from '../../queries/timeZones/timeZones';

const isDay = (bound: string) => !bound.includes('T');

/** A report's first and last moments, from moments or from days on the church's calendar, and the church's today. */
export async function readPeriod(
  { db, now }: Call,
  churchId: string,
  { from, to }: { from?: string; to?: string },
) {
  const zone = await selectChurchZone(db, churchId);
  const first = (bound: string) => (isDay(bound) ? momentIn(zone, bound) : new Date(bound));
  const last = (bound: string) => new Date(isDay(bound) ? +first(shiftDay(bound, 1)) - 1 : bound);
  return { from: from ? first(from) : undefined, to: to ? last(to) : undefined, today: dayIn(zone, now) };
}
