import { randomUUID } from 'node:crypto';
import { answersApi } from '@pathlamp/domain/answers';
import { asksApi } from '@pathlamp/domain/asks';
import { assignmentsApi } from '@pathlamp/domain/assignments';
import { enrollmentsApi } from '@pathlamp/domain/enrollments';
import { type Lesson, lessonsApi } from '@pathlamp/domain/lessons';
import { progressApi } from '@pathlamp/domain/progress';
import { questionsApi } from '@pathlamp/domain/questions';
import { isChoice, type QuestionInput } from '@pathlamp/domain/questions/question';
import { type Person, writeCourse } from './actions';
import { safety } from './courses/safety';
import type { Timeline } from './timeline';

const ON_GRACE: QuestionInput[] = [
  { kind: 'open', prompt: 'How did you come to know Jesus?' },
  {
    kind: 'choice',
    prompt: 'In Luke 15:20, when does the father run to his son?',
    options: [
      { text: 'Once he has heard the apology' },
      { text: 'While the son is still far off', right: true },
      { text: 'After the son has worked off his debt' },
    ],
    explanation: 'The welcome comes before the speech. That order is what grace means.',
  },
  { kind: 'open', prompt: 'Which of the two sons sounds more like you, and why?' },
];

const LEADER_NOTES =
  'Read Luke 15:11–32 aloud in three voices. Tell your own story first, in two minutes, and let anyone pass.';

const STORIES = {
  'Mei Lin Chen':
    'A colleague asked me to a carol service. I went for the singing, and came back with questions.',
  'Leah Goldsmith': 'Slowly. I can’t name a day, only that last spring I noticed I had begun to pray.',
  'Zoë Campbell': 'At a summer camp when I was fifteen, and again, properly, in my first term here.',
};

function attemptAt({ id: lessonId, questions }: Lesson, wrong: number) {
  const choices = questions.filter(isChoice).map(({ id, options }, index) => ({
    questionId: id,
    optionIds: (index < wrong ? options.slice(0, 1) : options.filter(({ right }) => right)).map(
      (one) => one.id,
    ),
  }));
  return { lessonId, choices };
}

/** Puts on the timeline a lesson's questions with members' answers, a test, and two questions for leaders. */
export function planAnswers(
  timeline: Timeline,
  churchId: string,
  [opening]: Lesson[],
  people: Map<string, Person>,
) {
  const named = (name: string) => people.get(name) as Person;
  const lessonId = opening?.id ?? '';

  timeline.at(5, async () => {
    const [grace, ruth] = [named('Grace Mensah'), named('Ruth Adeyemi')];
    const lesson = await grace.call(lessonsApi.update, {
      lessonId,
      questions: ON_GRACE,
      leaderNotes: LEADER_NOTES,
    });
    const story = { lessonId, questionId: lesson.questions[0]?.id ?? null };
    for (const [index, [name, text]] of Object.entries(STORIES).entries()) {
      await named(name).call(answersApi.save, { ...story, text, shared: true });
      await named(name).call(questionsApi.attempt, attemptAt(lesson, index % 2));
    }

    timeline.at(0.5, async () => {
      await ruth.call(answersApi.save, {
        ...story,
        text: 'Through my grandmother, who sang hymns while she cooked.',
      });
      await ruth.call(answersApi.save, { lessonId, questionId: null, text: 'Read Luke 15 again on Sunday.' });
      const asked = {
        askId: randomUUID(),
        lessonId,
        text: 'If it is all a gift, why does it matter how I live?',
      };
      await ruth.call(asksApi.send, asked);
      const reply = 'Paul was asked the same thing! Read Romans 6:1–4, and let’s talk on Tuesday.';
      await named('Samuel Park').call(asksApi.close, { churchId, askId: asked.askId, reply });
      const text = 'I was christened as a baby. Does that count, or should I be baptised?';
      await named('Priya Nair').call(asksApi.send, { askId: randomUUID(), lessonId, text });
    });
  });

  timeline.at(4, async () => {
    const { courseId, lessons } = await writeCourse(named('Grace Mensah'), churchId, safety);
    await named('Grace Mensah').call(assignmentsApi.save, { courseId, audience: 'optional' });
    const tries = { 'Mei Lin Chen': [0], 'Zoë Campbell': [1, 0], 'Leah Goldsmith': [2, 1] };
    for (const [name, mistakes] of Object.entries(tries)) {
      await named(name).call(enrollmentsApi.enroll, { courseId });
      for (const attempt of lessons.flatMap((test) => mistakes.map((wrong) => attemptAt(test, wrong)))) {
        const { passed: completed } = await named(name).call(questionsApi.attempt, attempt);
        await named(name).call(progressApi.save, { lessonId: attempt.lessonId, positionSec: 0, completed });
      }
    }
  });
}
