import { turnsSince } from '../pace/plan';
import type { LEARNER_MAILS } from '../reminders';
import { dayIn, shiftDay } from '../timeZones/days';
import { momentIn } from '../timeZones/moments';
import { isStamped, type Reader, type ReaderCourse, type Stamp } from './reader';

const DAY_MS = 24 * 60 * 60 * 1000;
const AWAY_MS = 7 * DAY_MS;
const DUE_NOTICE_DAYS = 3;

/** A stretch of time in milliseconds, less its end. */
export interface Span {
  from: number;
  until: number;
}

/** Something to tell a learner, and the time in which it is true. */
export interface News extends Stamp, Span {
  kind: (typeof LEARNER_MAILS)[number] | 'reminder';
  course: ReaderCourse;
}

type Occasion = Pick<News, 'kind' | 'occasion' | 'from' | 'until'>;
type Rule = (course: ReaderCourse & { mailSince: string }, zone: string, today: string) => Occasion[];

const assigned: Rule = ({ assignedSinceMail, lastActivityAt }) =>
  assignedSinceMail && !lastActivityAt ? [{ kind: 'assigned', occasion: '', from: 0, until: Infinity }] : [];

const due: Rule = ({ dueOn, churchZone, mailSince }) => {
  if (!dueOn) return [];
  const noticeOn = shiftDay(dueOn, -DUE_NOTICE_DAYS);
  if (noticeOn < dayIn(churchZone, mailSince)) return [];
  const [from, until] = [+momentIn(churchZone, noticeOn), +momentIn(churchZone, shiftDay(dueOn, 1))];
  return [{ kind: 'due', occasion: dueOn, from, until }];
};

/** This week's lesson and the next. Someone on their own plan who has been in since it came needs no telling. */
const weeklyLessons: Rule = ({ plan, lastActivityAt, mailSince }, zone, today) => {
  if (plan?.every !== 'week') return [];
  const seenOn = plan.own && lastActivityAt ? dayIn(zone, lastActivityAt) : '';
  return plan.left
    .flatMap(({ plannedOn, count }) => {
      const passed = Math.max(0, turnsSince('week', plannedOn, today));
      return [passed, passed + 1]
        .filter((weeks) => weeks < count)
        .map((weeks) => shiftDay(plannedOn, 7 * weeks));
    })
    .filter((day) => day > seenOn && day >= dayIn(zone, mailSince))
    .map((day) => ({
      kind: 'lesson',
      occasion: day,
      from: +momentIn(zone, day),
      until: +momentIn(zone, shiftDay(day, 7)),
    }));
};

/** Waiting for the next lesson's day isn't being away. */
const away: Rule = ({ lastActivityAt, plan, mailSince }, zone) => {
  if (!lastActivityAt) return [];
  const next = plan?.left[0];
  const from = Math.max(Date.parse(lastActivityAt), next ? +momentIn(zone, next.plannedOn) : 0) + AWAY_MS;
  return from < Date.parse(mailSince)
    ? []
    : [{ kind: 'away', occasion: lastActivityAt, from, until: Infinity }];
};

/** What a person wants to hear and hasn't yet, whether it is true now or is going to be. */
export function untoldNews(reader: Reader, today: string): News[] {
  return reader.courses
    .flatMap((course) => {
      const { id: subjectId, mailSince } = course;
      if (!mailSince) return [];
      return [assigned, due, weeklyLessons, away]
        .flatMap((rule) => rule({ ...course, mailSince }, reader.zone, today))
        .map((occasion) => ({ ...occasion, subjectId, course }));
    })
    .filter((news) => reader.settings[news.kind] && !isStamped(reader, news));
}

/**
 * The absences that a mail speaks for. One word about being away covers every course that they have put down, and a
 * week's lesson covers an absence from its course that would be seven days old by tomorrow.
 */
export function absencesCovered(reader: Reader, news: News[], now: Date): Stamp[] {
  if (news.some(({ kind }) => kind === 'away')) {
    return reader.courses.flatMap(({ id, lastActivityAt }): Stamp[] =>
      lastActivityAt && +now - Date.parse(lastActivityAt) >= DAY_MS
        ? [{ kind: 'away', subjectId: id, occasion: lastActivityAt }]
        : [],
    );
  }
  const withLesson = news.filter(({ kind }) => kind === 'lesson').map(({ course }) => course);
  return untoldNews({ ...reader, courses: withLesson }, dayIn(reader.zone, now)).filter(
    ({ kind, from }) => kind === 'away' && from <= +now + DAY_MS,
  );
}
