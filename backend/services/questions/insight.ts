import { leads } from '@pathlamp/domain/churches';
import type { LessonInsight, QuestionInsight } from '@pathlamp/domain/questions';
import type { Question } from '@pathlamp/domain/questions/question';
import type { UserCall } from '../../context';
import { selectPaper } from '../../queries/questions/attempts';
import {
  countFirstChoices,
  countPasses,
  countSharedAnswers,
  isChurchLesson,
} from '../../queries/questions/insight';
import { notFound } from '../../refusal';
import type { Oversight } from '../permissions/permissions';
import { mayKnowKey } from './lessonQuestions';

const peopleIn = (counts: { people: number }[]) => counts.reduce((sum, { people }) => sum + people, 0);

async function readTest(call: UserCall, scope: Oversight, lessonId: string) {
  const { db } = call;
  const [paper, isOurs] = await Promise.all([
    selectPaper(db, lessonId),
    isChurchLesson(db, scope.churchId, lessonId),
  ]);
  if (!paper || !isOurs) throw notFound('lesson');
  const [test, knowsKey] = await Promise.all([
    paper.passMark === null ? null : countPasses(db, scope, paper),
    leads(scope.role) || mayKnowKey(call, lessonId, paper.passMark),
  ]);
  return { paper, test, knowsKey };
}

export async function getLessonInsight(
  call: UserCall,
  { lessonId }: { lessonId: string },
  scope: Oversight,
): Promise<LessonInsight> {
  const { db, userId } = call;
  const [choices, shared, { paper, test, knowsKey }] = await Promise.all([
    countFirstChoices(db, scope, lessonId),
    countSharedAnswers(db, scope, userId, lessonId),
    readTest(call, scope, lessonId),
  ]);

  function describe(question: Question): QuestionInsight {
    const { id, kind, prompt } = question;
    if (question.kind === 'open') {
      const responses = peopleIn(shared.filter(({ questionId }) => questionId === id));
      return { id, kind, prompt, responses, options: [] };
    }
    const made = choices.filter(
      ({ questionId, chosen }) => questionId === id && chosen.revision === question.revision,
    );
    const options = question.options.map((option) => ({
      ...option,
      right: option.right === true,
      chosen: peopleIn(made.filter(({ chosen }) => chosen.optionIds.includes(option.id))),
    }));
    // How others chose would give the key away to a group's leader who has the test still to take.
    return { id, kind, prompt, responses: peopleIn(made), options: knowsKey ? options : [] };
  }

  return { questions: paper.questions.map(describe), test };
}
