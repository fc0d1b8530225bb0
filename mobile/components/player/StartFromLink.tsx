import { useEffect } from 'react';
import { Pending } from '@/components/ui/Loaded';
import { useEnroll } from '@/hooks/courses/useCourses';

/** Enrolls someone who has followed a mail to a lesson of their church's course, which then opens. */
export function StartFromLink({ courseId }: { courseId: string }) {
  const { mutate, error, isPending } = useEnroll();
  useEffect(() => mutate({ courseId }), [mutate, courseId]);
  return (
    <Pending query={{ data: undefined, error, isFetching: isPending, refetch: () => mutate({ courseId }) }} />
  );
}
