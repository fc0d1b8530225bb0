import { attendanceApi } from '@pathlamp/domain/attendance';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { courseOptions } from './courses';
import { usePathways } from './pathways';
import { useRearrange } from './rearrange';
import { useRead } from './requests';
import { useAccount } from './services';
import { type Scope, useDashboard } from './tracking';

export const useMarkAttendance = () => useRearrange(attendanceApi.mark);

/** The lesson to mark. Until the leader chooses, it follows these people's last gathering or opens their pathway. */
export function useLessonChoice(scope: Scope) {
  const dashboard = useDashboard({ churchId: scope.churchId });
  const recent = useRead(attendanceApi.recent, scope);
  const pathways = usePathways(scope.churchId, scope.groupId);
  const [choice, choose] = useState<{ courseId: string; lessonId?: string }>();

  const gatherings = recent.data?.items ?? [];
  const courses = dashboard.data?.courses.filter(({ visibility }) => visibility !== 'draft');
  const steps = pathways.data?.items.flatMap((pathway) => pathway.steps) ?? [];
  const [course = courses?.[0]] = [choice, gatherings[0], ...steps].flatMap(
    (wanted) => courses?.find(({ id }) => id === wanted?.courseId) ?? [],
  );
  const outline = useQuery({ ...courseOptions(useAccount(), course?.id ?? ''), enabled: Boolean(course) });

  const lessons = outline.data?.lessons ?? [];
  const lastId = gatherings.find(({ courseId }) => courseId === course?.id)?.lessonId;
  const following = lessons[lessons.findIndex(({ id }) => id === lastId) + 1] ?? lessons.at(-1);
  const lesson =
    lessons.find(({ id }) => id === choice?.lessonId) ?? (recent.data && pathways.data && following);
  const awaited = [dashboard, recent, pathways].find(({ data }) => !data) ?? outline;
  return { gatherings, courses, course, lessons, lesson, choose, awaited };
}
