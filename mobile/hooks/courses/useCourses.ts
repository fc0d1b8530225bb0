import { type CourseDetail, coursesApi } from '@pathlamp/domain/courses';
import { type Enrollment, enrollmentsApi } from '@pathlamp/domain/enrollments';
import { type Home, homeApi, withStarted } from '@pathlamp/domain/home';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { readOptions, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useUnsentProgress } from '@/hooks/progress/useUnsentProgress';
import type { UserClient } from '@/services/client';
import { keyOf } from '@/services/client/queries';

const KEEP_ENROLLED = { essential: (course: CourseDetail) => course.enrollment !== null };

export function courseOptions(client: UserClient, courseId: string) {
  return readOptions(client, coursesApi.get, { courseId }, { keep: KEEP_ENROLLED });
}

/** A course with the progress that this device has yet to send. */
export function useCourse(courseId: string) {
  const query = useQuery({ ...courseOptions(useClient(), courseId), subscribed: useIsFocused() });
  const { waiting } = useUnsentProgress();
  const { progress } = useClient().writeKinds;
  const data = useMemo(
    () => query.data && progress.overlay(query.data, waiting),
    [query.data, progress, waiting],
  );
  return { ...query, data };
}

/** Each course with progress yet to be sent, as the server has it and as it will be. The latest comes last. */
export function useUnsentCourses() {
  const { queryClient, writeKinds } = useClient();
  const { waiting } = useUnsentProgress();
  const latestFirst = [...new Set(waiting.map(({ courseId }) => courseId).reverse())];
  return latestFirst.reverse().flatMap((courseId) => {
    const sent = queryClient.getQueryData(keyOf(coursesApi.get, { courseId }));
    return sent ? [{ sent, ahead: writeKinds.progress.overlay(sent, waiting) }] : [];
  });
}

export function useWasLengthened({ courseId, status }: Enrollment) {
  return useStore(
    useClient().writeKinds.progress.lengthened,
    (ids) => status === 'active' && ids.includes(courseId),
  );
}

export function useEnroll() {
  const { queryClient } = useClient();
  return useWrite(enrollmentsApi.enroll, {
    onSuccess(enrollment, { courseId }) {
      const course = queryClient.setQueryData(
        keyOf(coursesApi.get, { courseId }),
        (cached) => cached && { ...cached, enrollment },
      );
      // The connection may be gone before Home is next opened.
      const homes = { queryKey: [homeApi.get.path] };
      if (course) queryClient.setQueriesData<Home>(homes, (home) => home && withStarted(home, course));
      void queryClient.invalidateQueries(homes);
    },
  });
}
