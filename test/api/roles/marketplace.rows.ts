import { LEADERS, MEMBERS, SIGNED_IN } from './stage';

export default {
  'POST /churches/:churchId/copies': [
    LEADERS,
    async ({ church, otherChurch }) => {
      const source = await otherChurch.course({ visibility: 'public', lessons: 1 });
      await otherChurch.admin.patch(`/courses/${source.id}`, { allowsCopies: true });
      return [`/churches/${church.id}/copies`, { courseId: source.id }];
    },
  ],
  'GET /leaderboard': [MEMBERS, ({ church }) => [`/leaderboard?scope=church&churchId=${church.id}`]],
  'POST /leaderboard/reports': [
    MEMBERS,
    ({ church, member }) => [
      '/leaderboard/reports',
      { scope: 'church', churchId: church.id, rank: 2, name: member.user.displayName, reason: 'spam' },
    ],
  ],
  'POST /courses/:courseId/reports': [
    MEMBERS,
    ({ course }) => [`/courses/${course.id}/reports`, { reason: 'spam' }],
  ],
  'GET /blocks': [SIGNED_IN, () => ['/blocks']],
  'POST /blocks': [
    SIGNED_IN,
    async ({ world, member }) => ['/blocks', { courseId: (await world.course(member, { lessons: 1 })).id }],
  ],
  'DELETE /blocks/:publisherId': [SIGNED_IN, ({ otherChurch }) => [`/blocks/${otherChurch.id}`]],
};
