import { usersApi } from '@pathlamp/domain/accounts/user';
import { certificatesApi } from '@pathlamp/domain/certificates';
import { type CourseDetail, coursesApi } from '@pathlamp/domain/courses';
import { type Home, homeApi } from '@pathlamp/domain/home';
import type { Query, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/services/api/errors';
import { keyOf, refresh } from '@/services/client/queries';

/** Erases a course from the device once the app learns that the server would no longer open it. */
export function watchClosedCourses(
  queryClient: QueryClient,
  forgetCourse: (courseId: string) => Promise<void>,
) {
  const homes = { queryKey: [homeApi.get.path] };
  const churchesOf = () =>
    queryClient.getQueryData(keyOf(usersApi.me, {}))?.memberships.map(({ churchId }) => churchId) ?? [];
  let churchIds = churchesOf();

  function erase(courseId: string) {
    queryClient.setQueriesData<Home>(homes, (home) =>
      home?.continueLearning.some((open) => open.courseId === courseId)
        ? { ...home, continueLearning: home.continueLearning.filter((open) => open.courseId !== courseId) }
        : undefined,
    );
    // Whatever can't be removed has no outline left to be opened from.
    forgetCourse(courseId).catch(() => undefined);
  }

  function leave(churchId: string) {
    queryClient.removeQueries({ queryKey: keyOf(homeApi.get, { churchId }) });
    // These list courses of every church, and may not be opened again before the connection goes.
    for (const { path } of [homeApi.get, certificatesApi.list])
      void queryClient.invalidateQueries({ queryKey: [path], refetchType: 'all' });
    for (const [queryKey, course] of queryClient.getQueriesData<CourseDetail>({
      queryKey: [coursesApi.get.path],
    })) {
      if (course?.churchId !== churchId || course.visibility === 'public') continue;
      void queryClient.resetQueries({ queryKey });
      erase(course.id);
    }
  }

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const [path, input] = (event.query as Query).queryKey;
    if (path === coursesApi.get.path && event.action.type === 'error' && isRefusal(event.action.error, 404)) {
      erase((input as { courseId: string }).courseId);
      void refresh(queryClient, [usersApi.me]);
    }
    if (path === usersApi.me.path && event.action.type === 'success') {
      const before = churchIds;
      churchIds = churchesOf();
      before.filter((churchId) => !churchIds.includes(churchId)).forEach(leave);
    }
  });
}
