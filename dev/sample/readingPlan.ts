import { usersApi } from '@pathlamp/domain/accounts/user';
import { assignmentsApi } from '@pathlamp/domain/assignments';
import { coursesApi } from '@pathlamp/domain/courses';
import { readingPlansApi } from '@pathlamp/domain/readingPlans';
import type { Person } from './actions';

/** Offers Mark's Gospel to the leader's first church. */
export async function offerReadingPlan(leader: Person) {
  const { memberships } = await leader.call(usersApi.me, {});
  const { id: courseId } = await leader.call(readingPlansApi.create, {
    churchId: memberships[0]?.churchId,
    title: 'Mark in 30 days',
    books: ['Mark'],
    days: 30,
  });
  const description = 'The shortest Gospel, a few minutes a day. Begin whenever you like.';
  await leader.call(assignmentsApi.save, { courseId, audience: 'optional' });
  await leader.call(coursesApi.update, { courseId, description, visibility: 'church' });
}
