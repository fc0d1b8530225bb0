import { usersApi } from '@pathlamp/domain/accounts/user';
import { attendanceApi } from '@pathlamp/domain/attendance';
import { certificatesApi } from '@pathlamp/domain/certificates';
import { coursesApi } from '@pathlamp/domain/courses';
import { homeApi } from '@pathlamp/domain/home';
import { trackingApi } from '@pathlamp/domain/tracking';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useRead } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { courseOptions } from '@/hooks/courses/useCourses';
import { usePathways } from '@/hooks/pathways/usePathways';
import { type Scope, useDashboard } from '@/hooks/tracking/useTracking';
import { readsShowing } from '@/services/client/readsShowing';
import { useWrite } from '../client/useRequests';

export const useMarkAttendance = () =>
  useWrite(attendanceApi.mark, {
    // The leader is often among those present.
    refreshes: [
      attendanceApi.recent,
      ...readsShowing.statuses,
      trackingApi.activity,
      homeApi.get,
      coursesApi.get,
      certificatesApi.list,
      usersApi.me,
    ],
  });

/**
 * The lesson to mark. Until the leader chooses one or has `begun` to tick
 * people, it follows their last meeting or opens their pathway.
 */
export function useLessonChoice(scope: Scope, begun: boolean) {
  const dashboard = useDashboard({ churchId: scope.churchId });
  const recent = useRead(attendanceApi.recent, scope);
  const pathways = usePathways(scope.churchId, scope.groupId);
  const [chosen, choose] = useState<{ courseId: string; lessonId?: string }>();
  const [offered, keepOffered] = useState<typeof chosen>();
  const choice = chosen ?? offered;

  const meetings = recent.data?.items ?? [];
  const courses = dashboard.data?.courses.filter(({ visibility }) => visibility !== 'draft');
  const steps = pathways.data?.items.flatMap((pathway) => pathway.steps) ?? [];
  const [course = courses?.[0]] = [choice, meetings[0], ...steps].flatMap(
    (wanted) => courses?.find(({ id }) => id === wanted?.courseId) ?? [],
  );
  const outline = useQuery({ ...courseOptions(useClient(), course?.id ?? ''), enabled: Boolean(course) });

  const lessons = outline.data?.lessons ?? [];
  const lastId = meetings.find(({ courseId }) => courseId === course?.id)?.lessonId;
  const following = lessons[lessons.findIndex(({ id }) => id === lastId) + 1] ?? lessons.at(-1);
  const lesson =
    lessons.find(({ id }) => id === choice?.lessonId) ?? (recent.data && pathways.data && following);
  if (begun && !choice && lesson) keepOffered({ courseId: lesson.courseId, lessonId: lesson.id });
  if (!begun && offered) keepOffered(undefined);

  const awaited = [dashboard, recent, pathways].find(({ data }) => !data) ?? outline;
  return { meetings, courses, course, lessons, lesson, choose, awaited };
}
