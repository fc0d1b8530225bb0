import { attendanceApi } from '@pathlamp/domain/attendance';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { courseOptions } from './courses';
import { useRearrange } from './groups';
import { useRead } from './requests';
import { useAccount } from './services';
import { type Scope, useDashboard } from './tracking';

export const useMarkAttendance = () => useRearrange(attendanceApi.mark);

/** The lesson to mark. Until the leader chooses, it is the one after these people's last gathering. */
export function useLessonChoice(scope: Scope) {
  const dashboard = useDashboard({ churchId: scope.churchId });
  const recent = useRead(attendanceApi.recent, scope);
  const [choice, choose] = useState<{ courseId: string; lessonId?: string }>();

  const gatherings = recent.data?.items ?? [];
  const courses = dashboard.data?.courses.filter(({ visibility }) => visibility !== 'draft');
  const course = courses?.find(({ id }) => id === (choice ?? gatherings[0])?.courseId) ?? courses?.[0];
  const outline = useQuery({ ...courseOptions(useAccount(), course?.id ?? ''), enabled: Boolean(course) });

  const lessons = outline.data?.lessons ?? [];
  const lastId = gatherings.find(({ courseId }) => courseId === course?.id)?.lessonId;
  const following = lessons[lessons.findIndex(({ id }) => id === lastId) + 1] ?? lessons.at(-1);
  const lesson = lessons.find(({ id }) => id === choice?.lessonId) ?? (recent.data && following);
  const awaited = [dashboard, recent].find(({ data }) => !data) ?? outline;
  return { gatherings, courses, course, lessons, lesson, choose, awaited };
}
