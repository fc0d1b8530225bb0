import { attendanceApi, type AttendanceChange, type MeetingLesson } from '@pathlamp/domain/attendance';
import type { Membership } from '@pathlamp/domain/churches';
import type { Person } from '@pathlamp/domain/groups';
import type { LessonInCourse } from '@pathlamp/domain/groupWeek';
import { dayIn } from '@pathlamp/domain/timeZones/days';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { usePages, useRead } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { courseOptions } from '@/hooks/courses/useCourses';
import { useEnqueue } from '@/hooks/sync/useEnqueue';
import { usePendingWrites, useWritesNamed } from '@/hooks/sync/useQueuedWrites';
import type { Scope } from '@/hooks/tracking/useTracking';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { useClock } from '@/hooks/ui/useToday';
import { fold } from '@/lib/fold';
import { isoDay } from '@/lib/format';
import { isOn } from '@/services/attendance/attendanceWrites';
import { isRefused } from '@/services/sync/writes';
import { useConnection } from '@/stores/connection';

/** On the church's calendar or, until it has a time zone, the device's. */
export const useMeetingToday = ({ timeZone }: Membership) =>
  useClock((now) => (timeZone ? dayIn(timeZone, now) : isoDay(now)));

export const usePastMeetings = (scope: Scope) => usePages(attendanceApi.recent, scope);

export function useUnsentAttendance({ churchId, groupId }: Scope) {
  const unsent = usePendingWrites(useClient().writeKinds.attendance);
  return unsent.filter(({ change }) => change.churchId === churchId && change.groupId === groupId);
}

export function useLessonsOf(courseId: string | undefined) {
  const query = useQuery({ ...courseOptions(useClient(), courseId ?? ''), enabled: Boolean(courseId) });
  const course = query.data;
  const data = course?.lessons.map(({ id, title, position, passMark }): LessonInCourse => ({
    id,
    title,
    position,
    isTest: passMark !== null,
    courseId: course.id,
    courseTitle: course.title,
    lessonCount: course.lessons.length,
  }));
  return { ...query, data };
}

/** The scope's people, then any others who came. A list that is all here is searched here, so that needs no signal. */
export function useRoll(scope: Scope, search: string, visitors: Person[] = []) {
  const everyone = usePages(attendanceApi.roll, scope);
  const query = useDebounced(search.trim());
  const asksServer = everyone.hasNextPage && query !== '';
  const found = usePages(attendanceApi.roll, { ...scope, query }, { enabled: asksServer });
  const leftOutIds = useStore(useClient().writeKinds.attendance.leftOut);

  const known = everyone.data && [
    ...new Map([...everyone.data, ...visitors].map((person) => [person.userId, person])).values(),
  ];
  const words = fold(search).split(/\s+/);
  const matches = known?.filter(({ displayName }) => words.every((word) => fold(displayName).includes(word)));
  return {
    ...(asksServer ? found : { ...everyone, data: matches }),
    size: everyone.data?.length ?? 0,
    leftOut: (known ?? []).flatMap(({ userId, displayName }) =>
      leftOutIds.includes(userId) ? displayName : [],
    ),
  };
}

function useSending(scope: Scope) {
  const online = useConnection((connection) => connection.online);
  const kind = useClient().writeKinds.attendance.name;
  const writes = useWritesNamed({ kind, subject: scope.groupId ?? scope.churchId });
  if (writes.some(isRefused)) return 'refused';
  if (writes.length === 0) return 'saved';
  return online ? 'sending' : 'kept';
}

/** A day's meeting with the ticks that this device has yet to send. It opens on the day's last lesson, or the one offered. */
export function useMeeting(scope: Scope, heldOn: string) {
  const { clock, writeKinds } = useClient();
  const enqueue = useEnqueue(writeKinds.attendance);
  const query = useRead(attendanceApi.sheet, { ...scope, heldOn });
  const unsent = useUnsentAttendance(scope);
  const data = query.data && writeKinds.attendance.overlay({ ...query.data, ...scope, heldOn }, unsent);

  // The first tick settles the lesson, so that no refetch changes it under the leader.
  const [chosen, setChosen] = useState<{ heldOn: string; lesson: MeetingLesson | null }>();
  const shown = chosen?.heldOn === heldOn ? chosen : data?.meetings.at(-1);
  const lesson = shown ? shown.lesson : (data?.offered ?? null);
  const present = data?.meetings.find(isOn(lesson?.id))?.userIds ?? [];

  function send(to: NonNullable<typeof chosen>, fields: Partial<AttendanceChange>, movedIds?: string[]) {
    setChosen(to);
    const occasion = {
      heldOn: to.heldOn,
      lessonId: to.lesson?.id ?? null,
      utcOffsetMin: -clock().getTimezoneOffset(),
    };
    return enqueue({ change: { ...scope, ...occasion, ...fields }, lesson: to.lesson, movedIds });
  }

  return {
    ...query,
    data,
    lesson,
    present,
    sending: useSending(scope),
    unsentGuests: unsent.flatMap(({ change }) => (change.heldOn === heldOn && change.guestNames) || []),
    openLesson: (other: MeetingLesson | null) => setChosen({ heldOn, lesson: other }),
    change: (fields: Partial<AttendanceChange>) => send({ heldOn, lesson }, fields),
    moveTo: (to: Partial<NonNullable<typeof chosen>>) =>
      send({ heldOn, lesson, ...to }, { movedFrom: { heldOn, lessonId: lesson?.id ?? null } }, present),
  } as const;
}

export type OpenMeeting = ReturnType<typeof useMeeting>;
