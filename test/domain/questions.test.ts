import { randomUUID } from 'node:crypto';
import { NO_WORK, tickedIn, ticksOf } from '@pathlamp/domain/questions';
import { markChoices } from '@pathlamp/domain/questions/marking';
import { questionsFromList } from '@pathlamp/domain/questions/pastedList';
import { reviseQuestions } from '@pathlamp/domain/questions/question';
import { leftToDo } from '@pathlamp/domain/questions/standing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { attemptAt, choice, open } from '../support/questions';

const key = fc.array(fc.boolean(), { minLength: 2, maxLength: 10 }).filter((rights) => rights.includes(true));
const choices = fc.array(key, { minLength: 1, maxLength: 30 }).map((keys) =>
  keys.map((rights, index) =>
    choice(
      `Which ${index}?`,
      rights.map((right, at) => `${right ? '*' : ''}Option ${at}`),
    ),
  ),
);

test('changing any one tick of a right answer makes that question wrong, and no other', () => {
  fc.assert(
    fc.property(
      choices,
      fc.nat(),
      fc.nat(),
      fc.integer({ min: 1, max: 100 }),
      (sent, which, tick, passMark) => {
        const questions = reviseQuestions([], sent, randomUUID);
        const { choices: made } = attemptAt({ questions });
        const index = which % questions.length;
        const { options } = questions[index];
        made[index].optionIds = options
          .filter(({ right }, at) => right !== (at === tick % options.length))
          .map(({ id }) => id);

        const marked = markChoices(questions, made, passMark);
        expect(marked.questions.flatMap(({ missed }, at) => (missed ? at : []))).toEqual([index]);
        expect(marked.passed).toBe((questions.length - 1) * 100 >= passMark * questions.length);
        expect(JSON.stringify(marked.questions).includes('"right"')).toBe(marked.passed);
      },
    ),
  );
});

test('a tick doesn’t carry over to a reworded question', () => {
  const [before] = reviseQuestions([], [choice('Who wrote Acts?', ['*Luke', 'Paul'])], randomUUID);
  const ticks = ticksOf([
    { questionId: before.id, revision: before.revision, optionIds: [before.options[0].id] },
  ]);
  const revised = (change) => reviseQuestions([before], [{ ...before, ...change }], randomUUID);
  expect(tickedIn(ticks, revised({ explanation: 'See Acts 1:1.' })[0])).toHaveLength(1);
  const questions = revised({ prompt: 'Who wrote Romans?' });
  expect(leftToDo({ questions, passMark: 100 }, { ...NO_WORK, ticks }).unanswered).toEqual(questions);
});

test.each([
  [
    'plain lines',
    'What stood out?\r\n\r\n1 John 4 says what?',
    [open('What stood out?'), open('1 John 4 says what?')],
  ],
  ['bullets', '•\tWho?\n- Why?', [open('Who?'), open('Why?')]],
  [
    'wrapped numbers',
    '1. Read John\n3:16. Who is loved?\n2)\u00A0Why?\nQ3: How?',
    [open('Read John 3:16. Who is loved?'), open('Why?'), open('How?')],
  ],
  ['letters alone', 'a. Who?\nb. Why?', [open('Who?'), open('Why?')]],
  [
    'sub-questions',
    '1. Read Luke 15.\na. Who left?\nb. Who stayed?',
    [open('Read Luke 15.\nWho left?'), open('Who stayed?')],
  ],
  [
    'stars',
    'Who wrote Acts?\n*a) Luke\nb) Paul\nWhy?',
    [choice('Who wrote Acts?', ['*Luke', 'Paul']), open('Why?')],
  ],
  [
    'an answer line',
    '1. Gospels?\nA. Mark\nB. Acts\nC. John\nD. Jude\nAnswer: A and C',
    [choice('Gospels?', ['*Mark', 'Acts', '*John', 'Jude'])],
  ],
  ['a task list', '1. Who?\n- [ ] Paul\n- [x] Luke', [choice('Who?', ['Paul', '*Luke'])]],
])('a pasted list of %s becomes questions', (_kind, pasted, questions) => {
  expect(questionsFromList(pasted)).toEqual(questions);
});

test('any quiz that is written out as a list comes back whole', () => {
  fc.assert(
    fc.property(choices, fc.constantFrom('\n', '\r\n', '\n\n'), (questions, newline) => {
      const lines = questions.flatMap(({ prompt, options }, index) => [
        `${index + 1}.\t${prompt}`,
        ...options.map(({ text, right }, at) => `  ${'abcdefghij'[at]}) ${text}${right ? ' *' : ''}`),
      ]);
      expect(questionsFromList(lines.join(newline))).toEqual(questions);
    }),
  );
});
