import { leadingCourse } from '../home/lead';
import { dayIn, shiftDay, weekdayOf } from '../timeZones/days';
import { momentIn } from '../timeZones/moments';
import { type News, type Span, untoldNews } from './news';
import { isStamped, type LedChurch, type Reader, type Stamp } from './reader';

/** How late an evening's reminder may still go. */
const REMINDER_GRACE_MS = 2 * 60 * 60 * 1000;

const daytime = (zone: string, day: string): Span => ({
  from: +momentIn(zone, day, '09:00'),
  until: +momentIn(zone, day, '20:00'),
});

function reminderHours(
  { zone, settings: { reminder }, reminderSetAt }: Reader,
  day: string,
): Span | undefined {
  if (!reminder?.days.includes(weekdayOf(day))) return undefined;
  const from = +momentIn(zone, day, reminder.time);
  if (reminderSetAt && from < Date.parse(reminderSetAt)) return undefined;
  const latest = Math.max(daytime(zone, day).until, from + REMINDER_GRACE_MS);
  return { from, until: Math.min(latest, +momentIn(zone, shiftDay(day, 1))) };
}

/** Today's reminder and the next. One that is late is dropped once they have been in. */
function reminders(reader: Reader, today: string): News[] {
  const course = leadingCourse(reader.courses, today);
  const days = reader.settings.reminder?.days;
  if (!course || !days) return [];
  const lastIn = +new Date(reader.courses[0]?.lastActivityAt ?? 0);
  const daysToNext = Math.min(...days.map((weekday) => ((weekday - weekdayOf(today) + 6) % 7) + 1));
  return [today, shiftDay(today, daysToNext)].flatMap((day): News[] => {
    const hours = reminderHours(reader, day);
    return hours && lastIn <= hours.from
      ? [{ kind: 'reminder', subjectId: reader.id, occasion: day, course, ...hours }]
      : [];
  });
}

/** The first moment from `earliest` at which a day's one mail may go. On a reminder's day, it waits for that. */
function firstChance(reader: Reader, earliest: number) {
  const { zone, stamps } = reader;
  const mailedOn = stamps.flatMap(({ kind, occasion, stampedAt }) =>
    kind === 'day' ? [occasion, dayIn(zone, stampedAt)] : [],
  );
  for (let day = dayIn(zone, new Date(earliest)); ; day = shiftDay(day, 1)) {
    if (mailedOn.includes(day)) continue;
    const { from, until } = reminderHours(reader, day) ?? daytime(zone, day);
    if (earliest < until) return Math.max(from, earliest);
  }
}

/** When a person's next mail as a learner is due if nothing changes, and what it then holds. Never is Infinity. */
export function nextLearnerMail(reader: Reader, now: Date) {
  const today = dayIn(reader.zone, now);
  const coming = [...reminders(reader, today), ...untoldNews(reader, today)].sort((a, b) => a.from - b.from);
  for (const first of coming.filter(({ until }) => until > +now)) {
    const at = firstChance(reader, Math.max(first.from, +now));
    if (at < first.until) return { at, news: coming.filter(({ from, until }) => from <= at && at < until) };
  }
  return { at: Infinity, news: [] };
}

/** When a leader's next digest of a church is due. One that couldn't go on Monday may still go on Tuesday. */
export function nextDigest(reader: Reader, { churchId, mailSince }: LedChurch, now: Date) {
  const today = dayIn(reader.zone, now);
  for (let monday = shiftDay(today, 1 - weekdayOf(today)); ; monday = shiftDay(monday, 7)) {
    const stamp: Stamp = { kind: 'digest', subjectId: churchId, occasion: monday };
    if (isStamped(reader, stamp) || monday < dayIn(reader.zone, mailSince)) continue;
    const hours = [monday, shiftDay(monday, 1)]
      .map((day) => daytime(reader.zone, day))
      .find(({ until }) => +now < until);
    if (hours) return { at: Math.max(hours.from, +now), stamp };
  }
}

/** A digest tells of what has happened since last week's or, failing that, since last Monday began. */
export function digestStart({ zone, stamps }: Reader, { churchId, mailSince }: LedChurch, monday: string) {
  const lastMonday = shiftDay(monday, -7);
  const last = stamps.find(({ subjectId, occasion }) => subjectId === churchId && occasion === lastMonday);
  return new Date(
    Math.max(Date.parse(mailSince), last ? Date.parse(last.stampedAt) + 1 : +momentIn(zone, lastMonday)),
  );
}
