import { usersApi, withChurchPoints } from '@pathlamp/domain/accounts/user';
import { certificatesApi } from '@pathlamp/domain/certificates';
import { coursesApi } from '@pathlamp/domain/courses';
import { type Home, homeApi, withCourse } from '@pathlamp/domain/home';
import type { ProgressWrite, SavedProgress } from '@pathlamp/domain/progress';
import { pointsBetween, resumeOf } from '@pathlamp/domain/progress/completion';
import type { QueryClient } from '@tanstack/react-query';
import { keyOf } from '@/services/client/queries';

/** Puts the server's answer to a write into the cached course, Home and points, so that no read need follow it. */
export async function applySavedProgress(
  queryClient: QueryClient,
  courseId: string,
  write: ProgressWrite,
  saved: SavedProgress,
) {
  const { enrollment, progress } = saved;
  const courseKey = keyOf(coursesApi.get, { courseId });
  const homeKey = [homeApi.get.path];
  const meKey = keyOf(usersApi.me, {});

  // A read already under way may hold the state from before this write.
  const overtaken = [courseKey, homeKey].filter((queryKey) => queryClient.isFetching({ queryKey }) > 0);
  await Promise.all(overtaken.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  const outdated = queryClient.getQueryCache().findAll({ predicate: ({ state }) => state.isInvalidated });

  const before = queryClient.getQueryData(courseKey)?.enrollment;
  if (before && pointsBetween(before, enrollment) > 0)
    queryClient.setQueryData(meKey, (me) => me && withChurchPoints(me, before, enrollment));
  const course = queryClient.setQueryData(courseKey, (cached) => {
    if (!cached) return undefined;
    const lessons = cached.lessons.map((lesson) =>
      lesson.id === write.lessonId ? { ...lesson, ...progress } : lesson,
    );
    return { ...cached, lessons, enrollment, resume: resumeOf(lessons, enrollment) };
  });
  if (course)
    queryClient.setQueriesData<Home>({ queryKey: homeKey }, (home) => home && withCourse(home, course));

  // Patching a read doesn't make the rest of it fresh.
  for (const query of outdated) query.invalidate();
  const agrees =
    progress && course?.lessons.filter(({ completed }) => completed).length === enrollment.completedLessons;
  const affected =
    write.completed || !agrees ? [courseKey, homeKey, meKey, [certificatesApi.list.path]] : overtaken;
  await Promise.all(
    affected.map((queryKey) => queryClient.invalidateQueries({ queryKey, refetchType: 'none' })),
  );
}
