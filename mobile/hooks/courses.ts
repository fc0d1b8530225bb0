import { withWrites } from '@pathlamp/domain/completion';
import { type CourseDetail, coursesApi } from '@pathlamp/domain/courses';
import { type Enrollment, enrollmentsApi } from '@pathlamp/domain/enrollments';
import { type Home, homeApi, withStarted } from '@pathlamp/domain/home';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/services/account';
import { keyOf } from '@/services/account/queries';
import type { QueuedWrite } from '@/stores/progressQueue';
import { useUnsentProgress } from './progress';
import { readOptions, useWrite } from './requests';
import { useAccount } from './services';

const KEEP_ENROLLED = { essential: (course: CourseDetail) => course.enrollment !== null };

export function courseOptions(account: Account, courseId: string) {
  return readOptions(account, coursesApi.get, { courseId }, { keep: KEEP_ENROLLED });
}

function withUnsent(course: CourseDetail, waiting: QueuedWrite[]) {
  const writes = waiting.filter(({ courseId }) => courseId === course.id).map(({ write }) => write);
  return withWrites(course, writes);
}

/** A course with the progress that this device has yet to send. */
export function useCourse(courseId: string) {
  const query = useQuery({ ...courseOptions(useAccount(), courseId), subscribed: useIsFocused() });
  const { waiting } = useUnsentProgress();
  const data = useMemo(() => query.data && withUnsent(query.data, waiting), [query.data, waiting]);
  return { ...query, data };
}

/** Each course with progress yet to be sent, as the server has it and as it will be. The latest comes last. */
export function useUnsentCourses() {
  const { queryClient } = useAccount();
  const { waiting } = useUnsentProgress();
  const latestFirst = [...new Set(waiting.map(({ courseId }) => courseId).reverse())];
  return latestFirst.reverse().flatMap((courseId) => {
    const sent = queryClient.getQueryData(keyOf(coursesApi.get, { courseId }));
    return sent ? [{ sent, ahead: withUnsent(sent, waiting) }] : [];
  });
}

export function useWasLengthened({ courseId, status }: Enrollment) {
  return useStore(useAccount().lengthened, (ids) => status === 'active' && ids.includes(courseId));
}

export function useEnroll() {
  const { queryClient } = useAccount();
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
