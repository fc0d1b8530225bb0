import { ADMINS, LEADERS, MEMBERS, OVERSEERS, SIGNED_IN } from './stage';

const at =
  (rest, body = undefined) =>
  ({ church }) => [`/churches/${church.id}${rest}`, body];

export default {
  'GET /invitation': [SIGNED_IN, ({ church }) => [`/invitation?code=${church.inviteCode}`]],
  'GET /churches/:churchId': [LEADERS, at('')],
  'PATCH /churches/:churchId': [ADMINS, at('', { name: 'Riverside Church', city: 'York' })],
  'GET /churches/:churchId/removed-members': [ADMINS, at('/removed-members')],
  'DELETE /churches/:churchId/removed-members/:userId': [
    ADMINS,
    ({ church, callers }) => [`/churches/${church.id}/removed-members/${callers.removedLeader.id}`],
  ],
  'GET /churches/:churchId/my-contact': [MEMBERS, at('/my-contact')],
  'PUT /churches/:churchId/my-contact': [
    MEMBERS,
    at('/my-contact', { sharesContact: true, phone: '07700 900123' }),
  ],

  'GET /churches/:churchId/dashboard': [OVERSEERS, at('/dashboard')],
  'GET /churches/:churchId/activity': [OVERSEERS, at('/activity')],
  'GET /churches/:churchId/members': [OVERSEERS, at('/members')],
  'GET /churches/:churchId/member-total': [OVERSEERS, at('/member-total')],
  'GET /churches/:churchId/member-counts': [OVERSEERS, at('/member-counts')],
  'GET /churches/:churchId/members/:userId': [
    OVERSEERS,
    ({ church, member }) => [`/churches/${church.id}/members/${member.id}`],
  ],
  'GET /churches/:churchId/courses/:courseId/insight': [
    OVERSEERS,
    ({ church, course }) => [`/churches/${church.id}/courses/${course.id}/insight`],
  ],
  'DELETE /churches/:churchId/members/:userId/followups/:followUpId': [
    OVERSEERS,
    async ({ church, member }, caller) => {
      const write = (writer) => writer.post('/followups', { churchId: church.id, memberId: member.id });
      const { id } = await write(caller).catch(() => write(church.admin));
      return [`/churches/${church.id}/members/${member.id}/followups/${id}`];
    },
  ],
  'POST /followups': [
    OVERSEERS,
    ({ church, member }) => ['/followups', { churchId: church.id, memberId: member.id, note: 'Called.' }],
  ],
  'POST /followups/batch': [
    OVERSEERS,
    ({ church, member }) => ['/followups/batch', { churchId: church.id, memberIds: [member.id] }],
  ],
};
