import { MEMBERS, OVERSEERS } from './stage';

const ofChurch =
  (rest) =>
  ({ church }) => [`/churches/${church.id}/${rest}`];
const ofMember =
  (rest) =>
  ({ church, member }) => [`/churches/${church.id}/members/${member.id}/${rest}`];

async function meetingPath({ church, group, lesson, member }) {
  const { id } = await church.admin.post('/attendance', {
    groupId: group.id,
    lessonId: lesson.id,
    memberIds: [member.id],
  });
  return `/attendance/${id}`;
}

export default {
  'DELETE /attendance/:meetingId': [OVERSEERS, async (stage) => [await meetingPath(stage)]],
  'DELETE /attendance/:meetingId/members/:userId': [
    OVERSEERS,
    async (stage) => [`${await meetingPath(stage)}/members/${stage.member.id}`],
  ],
  'PATCH /churches/:churchId/attendance': [
    OVERSEERS,
    ({ church, group, lesson, member }) => [
      `/churches/${church.id}/attendance`,
      {
        groupId: group.id,
        heldOn: '2025-03-04',
        lessonId: lesson.id,
        add: [member.id],
        guestNames: ['Edna Pruitt'],
        movedFrom: { heldOn: '2025-03-03', lessonId: null },
      },
    ],
  ],
  'GET /churches/:churchId/attendance/:heldOn': [OVERSEERS, ofChurch('attendance/2025-03-04')],
  'GET /churches/:churchId/roll': [OVERSEERS, ofChurch('roll')],

  'GET /groups/:groupId/week': [OVERSEERS, ({ group }) => [`/groups/${group.id}/week`]],
  'GET /groups/:groupId/lessons/:lessonId': [
    OVERSEERS,
    ({ group, lesson }) => [`/groups/${group.id}/lessons/${lesson.id}`],
  ],
  'PUT /groups/:groupId/meeting-time': [
    OVERSEERS,
    ({ group }) => [`/groups/${group.id}/meeting-time`, { weekday: 2, time: '19:30', note: 'At Joel’s' }],
  ],
  'GET /churches/:churchId/my-groups': [MEMBERS, ofChurch('my-groups')],
  'GET /churches/:churchId/group-health': [OVERSEERS, ofChurch('group-health')],

  'GET /churches/:churchId/call-takers': [
    OVERSEERS,
    ({ church, member }) => [`/churches/${church.id}/call-takers?userIds=${member.id}`],
  ],
  'PUT /churches/:churchId/calls': [
    OVERSEERS,
    ({ church, member }) => [
      `/churches/${church.id}/calls`,
      { memberIds: [member.id], leaderId: church.admin.id },
    ],
  ],

  'GET /churches/:churchId/members/:userId/timeline': [OVERSEERS, ofMember('timeline')],
  'GET /churches/:churchId/members/:userId/places': [OVERSEERS, ofMember('places')],
  'PUT /churches/:churchId/members/:userId/assignments/:courseId': [
    OVERSEERS,
    (stage) => [...ofMember(`assignments/${stage.course.id}`)(stage), { assigned: true }],
  ],
};
