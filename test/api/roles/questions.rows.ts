import { randomUUID } from 'node:crypto';
import { ask, attemptAt, TEST } from '../../support/questions';
import { MEMBERS, OVERSEERS, SIGNED_IN } from './stage';

/** Gives the stage's lesson a test first. */
const withTest = (request) => async (stage) => {
  stage.test ??= await stage.church.admin.post(`/courses/${stage.course.id}/lessons`, TEST);
  return request(stage.test, stage);
};

const ofMember =
  (rest) =>
  ({ church, member }) => [`/churches/${church.id}/members/${member.id}/${rest}`];

const ofLesson = (rest) => withTest(({ id }, { church }) => [`/churches/${church.id}/lessons/${id}/${rest}`]);

export default {
  'PUT /answers': [
    ['learner'],
    withTest(({ id, questions }) => [
      '/answers',
      { lessonId: id, questionId: questions[0].id, text: 'To give back.', shared: true, baseVersion: 0 },
    ]),
  ],
  'GET /me/answers': [SIGNED_IN, () => ['/me/answers']],
  'DELETE /me/answers/:answerId': [SIGNED_IN, () => [`/me/answers/${randomUUID()}`]],
  'GET /churches/:churchId/members/:userId/answers': [OVERSEERS, ofMember('answers')],
  'GET /churches/:churchId/lessons/:lessonId/answers': [OVERSEERS, ofLesson('answers')],

  'GET /lessons/:lessonId/work': [['learner'], ({ lesson }) => [`/lessons/${lesson.id}/work`]],
  'PUT /lessons/:lessonId/worksheet': [
    ['learner'],
    withTest((lesson) => [
      `/lessons/${lesson.id}/worksheet`,
      { step: 'end', choices: attemptAt(lesson).choices.map((choice) => ({ ...choice, revision: 1 })) },
    ]),
  ],
  'POST /attempts': [['learner'], withTest((lesson) => ['/attempts', attemptAt(lesson)])],
  'POST /attempts/paper': [
    OVERSEERS,
    withTest(async (lesson, { church, group }) => {
      const edna = { displayName: 'Edna Pruitt', groupIds: [group.id] };
      const { userId } = await church.admin.post(`/churches/${church.id}/people`, edna);
      return ['/attempts/paper', { lessonId: lesson.id, memberId: userId, right: 1 }];
    }),
  ],
  'GET /churches/:churchId/tests': [OVERSEERS, ({ church }) => [`/churches/${church.id}/tests`]],
  'GET /churches/:churchId/members/:userId/tests': [OVERSEERS, ofMember('tests')],
  'GET /churches/:churchId/lessons/:lessonId/insight': [OVERSEERS, ofLesson('insight')],

  'GET /churches/:churchId/my-leaders': [MEMBERS, ({ church }) => [`/churches/${church.id}/my-leaders`]],
  'PUT /asks/:askId': [
    ['learner'],
    ({ lesson }) => [`/asks/${randomUUID()}`, { lessonId: lesson.id, text: 'What is grace?' }],
  ],
  'GET /churches/:churchId/members/:userId/asks': [OVERSEERS, ofMember('asks')],
  'PUT /churches/:churchId/asks/:askId/reply': [
    OVERSEERS,
    async (stage) => {
      stage.ask ??= await ask(stage.member, stage.lesson);
      return [`/churches/${stage.church.id}/asks/${stage.ask.id}/reply`, { reply: 'Once is enough.' }];
    },
  ],
};
