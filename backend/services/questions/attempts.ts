import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import { type Attempt, NO_WORK, type questionsApi, type Ticks, ticksOf } from '@pathlamp/domain/questions';
import { fitsQuestions, markChoices, type MarkedQuestion } from '@pathlamp/domain/questions/marking';
import { isChoice } from '@pathlamp/domain/questions/question';
import { message } from '@pathlamp/locales/message';
import * as z from 'zod';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { TooManyTries } from '../../platform/limiter';
import {
  hasPassed,
  insertAttempt,
  type Paper,
  selectPaper,
  selectTestResults,
  selectTests,
} from '../../queries/questions/attempts';
import { noteFirstChoices, selectLessonWork } from '../../queries/questions/work';
import { conflict, found, invalid, notFound } from '../../refusal';
import { assertMembers } from '../churches/people';
import { keyedPage } from '../common/paging';
import type { Oversight } from '../permissions/permissions';

const PAGE_SIZE = 30;

function chosenIn(questions: MarkedQuestion[]) {
  return ticksOf(
    questions
      .filter(({ chosenIds }) => chosenIds.length > 0)
      .map((question) => ({
        questionId: question.id,
        revision: question.revision,
        optionIds: question.chosenIds,
      })),
  );
}

/** Gives how the learner then stands. */
async function keepAttempt({ db, userId, now }: UserCall, paper: Paper, attempt: Attempt, chosen: Ticks) {
  const { outcome, failures, retryAt } = await insertAttempt(db, { userId }, paper, attempt, chosen);
  if (!outcome) throw notFound('enrollment');
  if (outcome === 'too-soon' && retryAt)
    throw new TooManyTries(Math.ceil((Date.parse(retryAt) - now.getTime()) / 1000));
  if (outcome === 'passed-before') return (await selectLessonWork(db, userId, paper.lessonId, now)).test;
  return { passed: attempt.passed, failures, retryAt, latest: attempt };
}

export async function markAttempt(
  call: UserCall,
  { lessonId, version, choices }: ParsedInputOf<typeof questionsApi.attempt>,
) {
  const paper = found(await selectPaper(call.db, lessonId), 'lesson');
  const { passMark } = paper;
  const asked = paper.questions.filter(isChoice);
  const sawThese = version === undefined || (version >= paper.choicesVersion && version <= paper.version);
  if (!sawThese || !fitsQuestions(asked, choices))
    throw conflict('questions_changed', message('questions.errors.changed'));
  if (asked.length === 0) throw invalid(message('questions.errors.noChoices'));

  const { questions, ...score } = markChoices(asked, choices, passMark);
  const missed = questions.flatMap((question) => (question.missed ? question.id : []));
  if (passMark === null) {
    await noteFirstChoices(call.db, call.userId, lessonId, chosenIn(questions));
    return { ...score, missed, test: NO_WORK.test };
  }
  const attempt = { ...score, questions, passMark, madeAt: call.now.toISOString() };
  return { ...score, missed, test: await keepAttempt(call, paper, attempt, chosenIn(questions)) };
}

/** Says why a completion that the caller sent didn't count. */
export async function completionRefusal(db: Database, userId: string, lessonId: string) {
  const paper = await selectPaper(db, lessonId);
  return paper?.passMark && !(await hasPassed(db, userId, lessonId))
    ? conflict('not_passed', message('questions.errors.passFirst'))
    : conflict('not_played', message('questions.errors.playFirst'));
}

export function listTests({ db }: UserCall, { churchId, cursor }: ParsedInputOf<typeof questionsApi.tests>) {
  return keyedPage(cursor, z.tuple([id, z.int32()]), PAGE_SIZE, (page) => selectTests(db, churchId, page));
}

export async function listTestResults(
  { db }: UserCall,
  { cursor, ...member }: ParsedInputOf<typeof questionsApi.memberResults>,
  oversight: Oversight,
) {
  await assertMembers(db, oversight, [member.userId]);
  return keyedPage(cursor, z.int(), PAGE_SIZE, (page) => selectTestResults(db, member, page));
}
