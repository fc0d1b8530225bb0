import { randomUUID } from 'node:crypto';
import { startGroups } from './groups';

export const open = (prompt) => ({ kind: 'open', prompt });

/** An option that begins with a star is right. */
export const choice = (prompt, options, explanation = undefined) => ({
  kind: 'choice',
  prompt,
  options: options.map((text) => ({ text: text.replace('*', ''), right: text.startsWith('*') })),
  explanation,
});

export const REFLECTION = {
  title: 'Your story',
  questions: [open('How did you come to know Jesus?'), open('Who could you tell this week?')],
};

export const TEST = {
  title: 'Keeping children safe',
  passMark: 100,
  questions: [
    open('Why do you want to serve?'),
    choice('How many adults stay in the room?', ['One', '*Two'], 'Nobody is ever alone with a child.'),
    choice('Whom do you tell of a worry?', ['*The safeguarding lead', 'A friend', '*The police, in danger']),
  ],
};

/** Answers the lesson's first question. */
export const answer = (learner, lesson, text, fields = {}) =>
  learner.put('/answers', { lessonId: lesson.id, questionId: lesson.questions[0].id, text, ...fields });

/** The body of an attempt at a lesson as its author has it, which gets the first `wrong` questions wrong. */
export function attemptAt({ id, version, questions }, wrong = 0) {
  const choices = questions
    .filter(({ kind }) => kind === 'choice')
    .map((question, index) => ({
      questionId: question.id,
      optionIds: question.options.filter(({ right }) => right !== index < wrong).map((option) => option.id),
    }));
  return { lessonId: id, version, choices };
}

export const ask = (learner, lesson, fields = {}) =>
  learner.put(`/asks/${randomUUID()}`, { lessonId: lesson.id, text: 'Can I be baptised twice?', ...fields });

/** The groups of `startGroups`, with everyone enrolled in a course of this lesson and a plain one. */
export async function startAnswering(world, fields = REFLECTION) {
  const people = await startGroups(world);
  const course = await people.church.course({ title: 'Serving', lessons: [fields, {}] });
  for (const name of ['joel', 'ruth', 'daniel', 'mei']) await people[name].enroll(course);
  const about = (person, rest) => `/churches/${people.church.id}/members/${person.id}/${rest}`;
  return { ...people, course, lesson: course.lessons[0], about };
}
