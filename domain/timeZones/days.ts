// A day is YYYY-MM-DD. Counting in days, and never in hours, keeps a weekday across a change of the clocks.

const DAY_MS = 24 * 60 * 60 * 1000;

/** A formatter is slow to make, so each zone's is kept. */
const formatters: Record<string, Intl.DateTimeFormat> = {};

/** The day that it is in a time zone at a moment. No zone means UTC. */
export function dayIn(zone: string | null | undefined, moment: Date | string) {
  const timeZone = zone ?? 'UTC';
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const formatter = (formatters[timeZone] ??= new Intl.DateTimeFormat('en-US', options));
  return formatter.format(new Date(moment)).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

export const shiftDay = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** From 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay() || 7;
