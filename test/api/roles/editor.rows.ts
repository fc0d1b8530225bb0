import { LEADERS, SIGNED_IN } from './stage';

export default {
  'GET /editor/courses': [LEADERS, ({ church }) => [`/editor/courses?churchId=${church.id}`]],
  'GET /lessons/:lessonId/impact': [LEADERS, ({ lesson }) => [`/lessons/${lesson.id}/impact`]],
  'GET /me/storage': [SIGNED_IN, () => ['/me/storage']],
  'DELETE /media/:key': [
    ['leader'],
    async ({ callers }) => [`/media/${await callers.leader.upload('one-page.pdf')}`],
  ],
};
