import { UNKNOWN_ZONE } from '@pathlamp/domain/timeZones';
import { dayIn } from '@pathlamp/domain/timeZones/days';
import type { Call } from '../../context';
import { knowsTimeZone, selectChurchZone, selectTimeZones } from '../../queries/timeZones/timeZones';
import { invalid } from '../../refusal';

/** The database has a list of zones of its own, which may be older than Node's. */
export async function assertKnownZone({ db }: Call, zone: string | undefined) {
  if (zone && !(await knowsTimeZone(db, zone))) throw invalid(UNKNOWN_ZONE);
}

// PostgreSQL reads a file for each zone, so it is asked once.
let names: string[] | undefined;

export async function listTimeZones({ db }: Call) {
  return { items: (names ??= await selectTimeZones(db)), nextCursor: null };
}

export async function churchToday({ db, now }: Call, churchId: string) {
  return dayIn(await selectChurchZone(db, churchId), now);
}
