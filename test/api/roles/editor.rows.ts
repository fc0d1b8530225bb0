import { formWith } from '../../support/world';
import { LEADERS, SIGNED_IN } from './stage';

export default {
  'GET /editor/courses': [LEADERS, ({ church }) => [`/editor/courses?churchId=${church.id}`]],
  'GET /lessons/:lessonId/impact': [LEADERS, ({ lesson }) => [`/lessons/${lesson.id}/impact`]],
  'POST /lessons/:lessonId/duplicate': [LEADERS, ({ lesson }) => [`/lessons/${lesson.id}/duplicate`]],
  'POST /courses/:courseId/duplicate': [LEADERS, ({ course }) => [`/courses/${course.id}/duplicate`]],
  'POST /courses/:courseId/move': [
    ['leader'],
    async ({ church, callers }) => {
      const own = await callers.leader.post('/courses', { title: 'My own notes', topic: 'other' });
      return [`/courses/${own.id}/move`, { churchId: church.id }];
    },
  ],
  'POST /courses/import/preview': [
    SIGNED_IN,
    () => ['/courses/import/preview', formWith('# Grace', 'guide.md')],
  ],
  'POST /courses/import': [
    LEADERS,
    ({ church }) => [`/courses/import?churchId=${church.id}`, formWith('# Grace', 'guide.md')],
  ],
  'POST /covers': [SIGNED_IN, () => ['/covers', { name: 'path' }]],
  'GET /me/storage': [SIGNED_IN, () => ['/me/storage']],
  'DELETE /media/:key': [
    ['leader'],
    async ({ callers }) => [`/media/${await callers.leader.upload('one-page.pdf')}`],
  ],
};
