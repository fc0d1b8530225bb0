import { randomUUID } from 'node:crypto';
import { formWith, PASSWORD, sampleFile } from '../../support/world';
import { ADMINS, EVERYONE, LEADERS, MEMBERS, SIGNED_IN } from './stage';

const READERS = [...LEADERS, 'learner'];

export default {
  'GET /health': [EVERYONE, () => ['/health']],
  'POST /auth/register': [
    EVERYONE,
    () => ['/auth/register', { email: `${randomUUID()}@example.org`, password: PASSWORD }],
  ],
  'POST /auth/login': [
    EVERYONE,
    ({ member }) => ['/auth/login', { email: member.email, password: PASSWORD }],
  ],
  'POST /auth/logout': [SIGNED_IN, () => ['/auth/logout']],
  'GET /me': [SIGNED_IN, () => ['/me']],
  'PATCH /me': [SIGNED_IN, () => ['/me', { displayName: 'Renamed' }]],
  'GET /home': [SIGNED_IN, () => ['/home']],
  'GET /certificates': [SIGNED_IN, () => ['/certificates']],

  'POST /churches': [SIGNED_IN, () => ['/churches', { name: 'New Life' }]],
  'POST /churches/join': [
    SIGNED_IN.filter((role) => role !== 'removedLeader'),
    ({ church }) => ['/churches/join', { code: church.inviteCode }],
  ],
  'POST /churches/:churchId/invite-code': [ADMINS, ({ church }) => [`/churches/${church.id}/invite-code`]],
  'PATCH /churches/:churchId/members/:userId': [
    ADMINS,
    ({ church, member }) => [`/churches/${church.id}/members/${member.id}`, { role: 'leader' }],
  ],
  'DELETE /churches/:churchId/members/:userId': [
    ADMINS,
    ({ church, member }) => [`/churches/${church.id}/members/${member.id}`],
  ],

  'GET /courses': [SIGNED_IN, () => ['/courses']],
  'POST /courses': [
    LEADERS,
    ({ church }) => ['/courses', { churchId: church.id, title: 'Prayer', topic: 'other' }],
  ],
  'GET /courses/:courseId': [MEMBERS, ({ course }) => [`/courses/${course.id}`]],
  'PATCH /courses/:courseId': [LEADERS, ({ course }) => [`/courses/${course.id}`, { title: 'Renamed' }]],
  'DELETE /courses/:courseId': [LEADERS, ({ course }) => [`/courses/${course.id}`]],
  'POST /courses/:courseId/lessons': [
    LEADERS,
    ({ course }) => [`/courses/${course.id}/lessons`, { title: 'More' }],
  ],
  'PUT /courses/:courseId/lesson-order': [
    LEADERS,
    ({ course }) => [`/courses/${course.id}/lesson-order`, { lessonIds: course.lessons.map(({ id }) => id) }],
  ],
  'GET /lessons/:lessonId': [READERS, ({ lesson }) => [`/lessons/${lesson.id}`]],
  'PATCH /lessons/:lessonId': [LEADERS, ({ lesson }) => [`/lessons/${lesson.id}`, { title: 'Renamed' }]],
  'DELETE /lessons/:lessonId': [
    LEADERS,
    async ({ church, course }) => {
      const spare = await church.admin.post(`/courses/${course.id}/lessons`, { title: 'Spare' });
      return [`/lessons/${spare.id}`];
    },
  ],

  'POST /enrollments': [MEMBERS, ({ course }) => ['/enrollments', { courseId: course.id }]],
  'PUT /progress': [
    ['learner'],
    ({ lesson }) => ['/progress', { lessonId: lesson.id, positionSec: 0, completed: true }],
  ],
  'POST /media': [SIGNED_IN, async () => ['/media', formWith(await sampleFile('one-page.pdf'), 'notes.pdf')]],
  'GET /media/:key': [READERS, ({ lesson }) => [`/media/${lesson.mediaKey}`]],
};
