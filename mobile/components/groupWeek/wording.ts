import type { LessonInCourse, MeetingTime } from '@pathlamp/domain/groupWeek';
import { dotted, formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

/** Empty until a leader has said anything. */
export function describeMeetingTime({ weekday, time, note }: MeetingTime) {
  const day = weekday && WEEKDAYS[weekday - 1];
  const [days, hour] = [day ? t(`groupWeek.meets.weekdays.${day}`) : '', time && formatTime(time)];
  return dotted(days && hour ? t('groupWeek.meets.at', { days, time: hour }) : days || hour, note);
}

export const placeOfLesson = ({ position, lessonCount, courseTitle }: LessonInCourse) =>
  t('groupWeek.lessonIn', { position, lessonCount, courseTitle });
