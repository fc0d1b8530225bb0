import {
  attendanceApi,
  type AttendanceChange,
  type AttendanceSheet,
  type MeetingLesson,
} from '@pathlamp/domain/attendance';
import type { InputOf } from '@pathlamp/domain/endpoint';
import { peopleApi } from '@pathlamp/domain/people';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { shortDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Caller } from '../client/caller';
import { keyOf, refresh } from '../client/queries';
import { readsShowing } from '../client/readsShowing';
import type { WriteKind } from '../sync/writes';

/** It names no member, since it is stored on the device. */
interface UnsentAttendance {
  change: AttendanceChange;
  lesson: MeetingLesson | null;
  /** Those who come over from `change.movedFrom`. */
  movedIds?: string[];
}

type DaySheet = AttendanceSheet & InputOf<typeof attendanceApi.sheet>;

export const isOn =
  (lessonId: string | null = null) =>
  ({ lesson }: { lesson: MeetingLesson | null }) =>
    (lesson?.id ?? null) === lessonId;

function withChange(sheet: DaySheet, { change, lesson, movedIds = [] }: UnsentAttendance): DaySheet {
  if (change.churchId !== sheet.churchId || change.groupId !== sheet.groupId) return sheet;
  const { movedFrom, add = [], remove = [] } = change;
  const stayed = sheet.meetings.filter(
    (meeting) => movedFrom?.heldOn !== sheet.heldOn || !isOn(movedFrom.lessonId)(meeting),
  );
  if (change.heldOn !== sheet.heldOn) return { ...sheet, meetings: stayed };

  const changed = stayed.find(isOn(change.lessonId)) ?? { lesson, userIds: [] };
  const came = [...new Set([...changed.userIds, ...add, ...movedIds])];
  const userIds = change.removeAll ? [] : came.filter((id) => !remove.includes(id));
  const meetings = [...new Set([...stayed, changed])].map((meeting) =>
    meeting === changed ? { ...meeting, userIds } : meeting,
  );
  return { ...sheet, meetings: meetings.filter((meeting) => meeting.userIds.length > 0) };
}

export function createAttendanceWrites({ call }: Caller, queryClient: QueryClient) {
  /** Those who were ticked, and turned out to have left. */
  const leftOut = createStore<string[]>(() => []);
  const kind: WriteKind<UnsentAttendance, DaySheet> = {
    name: 'attendance',
    subjectOf: ({ change }) => change.groupId ?? change.churchId,
    merge: () => undefined,
    async send({ change, ...about }, key) {
      const { churchId, groupId, add = [] } = change;
      const saved = await call(attendanceApi.change, change, key);
      const sent = {
        ...about,
        change: { ...change, add: [...add, ...saved.guests.map(({ userId }) => userId)] },
      };
      // A read already under way may hold the state from before this write.
      await queryClient.cancelQueries({ queryKey: [attendanceApi.sheet.path] });
      for (const heldOn of new Set([change.heldOn, change.movedFrom?.heldOn ?? change.heldOn])) {
        const day = { churchId, groupId, heldOn };
        queryClient.setQueryData(
          keyOf(attendanceApi.sheet, day),
          (sheet) =>
            sheet && withChange({ ...sheet, ...day, people: [...sheet.people, ...saved.guests] }, sent),
        );
      }
      leftOut.setState((ids) => [...ids.filter((id) => !add.includes(id)), ...saved.leftOut], true);
      await refresh(
        queryClient,
        [...readsShowing.attendance, ...(change.guestNames ? readsShowing.groupMembers : [])],
        'none',
      );
      if (change.guestNames) void refresh(queryClient, [peopleApi.newGuests]);
    },
    overlay: (sheet, unsent) => unsent.reduce(withChange, sheet),
    describeRefused: ({ change }) => t('attendance.refused', { day: shortDay(change.heldOn) }),
  };
  return { ...kind, leftOut };
}
