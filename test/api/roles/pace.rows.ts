import { OVERSEERS, SIGNED_IN } from './stage';

export default {
  'GET /time-zones': [SIGNED_IN, () => ['/time-zones']],
  'GET /courses/:courseId/pace': [OVERSEERS, ({ course }) => [`/courses/${course.id}/pace`]],
  'PUT /courses/:courseId/pace': [
    OVERSEERS,
    ({ course, group }) => [
      `/courses/${course.id}/pace`,
      { every: 'week', startsOn: '2027-03-01', groupId: group.id },
    ],
  ],
  'POST /courses/:courseId/pace/today': [
    ['learner'],
    async ({ course, church }) => {
      await church.admin.put(`/courses/${course.id}/pace`, { every: 'day' });
      return [`/courses/${course.id}/pace/today`];
    },
  ],
};
