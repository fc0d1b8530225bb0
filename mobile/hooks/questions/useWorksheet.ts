import type { Lesson } from '@pathlamp/domain/lessons';
import { type LessonWork, NO_WORK, tickedIn, ticksOf } from '@pathlamp/domain/questions';
import { markChoices } from '@pathlamp/domain/questions/marking';
import { type ChoiceQuestion, isChoice } from '@pathlamp/domain/questions/question';
import { useRef, useState } from 'react';
import { useClient } from '@/hooks/client/useServices';
import { useEnqueue } from '@/hooks/sync/useEnqueue';
import { forgetRefused } from '@/services/questions/attemptWrites';
import { useLessonWork, useLessonWrites } from './useLessonWork';

export type Asked = Pick<Lesson, 'questions' | 'passMark'>;

/** A person's way through one lesson's questions. */
export interface Worksheet extends Pick<LessonWork, 'step' | 'ticks' | 'test' | 'attended'> {
  /** A test has been handed in, and the server has yet to mark it. */
  awaitsMarking?: boolean;
  moveTo: (step: string) => void;
  tick: (question: ChoiceQuestion, optionIds: string[]) => void;
  handIn: (lesson: Asked & { version?: number }) => unknown;
}

const choiceOf = ({ id, revision }: ChoiceQuestion, optionIds: string[]) => ({
  questionId: id,
  revision,
  optionIds,
});

function choicesIn({ ticks }: LessonWork, { questions }: Asked) {
  return questions
    .filter(isChoice)
    .map((asked) => ({ questionId: asked.id, optionIds: tickedIn(ticks, asked) }));
}

export function useWorksheet(
  { id: lessonId, title: lessonTitle }: Pick<Lesson, 'id' | 'title'>,
  enabled: boolean,
): Worksheet & { isCurrent: boolean } {
  const { writeKinds, queue, clock } = useClient();
  const { data: sent = NO_WORK, isFetching } = useLessonWork(lessonId, enabled);
  const work = writeKinds.attempt.overlay(
    writeKinds.worksheet.overlay(sent, useLessonWrites(writeKinds.worksheet, lessonId)),
    useLessonWrites(writeKinds.attempt, lessonId),
  );
  const [queuePlace, queueAttempt] = [useEnqueue(writeKinds.worksheet), useEnqueue(writeKinds.attempt)];
  const handingIn = useRef(false);

  function save(step: string, choices: ReturnType<typeof choiceOf>[]) {
    void queuePlace({ lessonTitle, write: { lessonId, step, choices, occurredAt: clock().toISOString() } });
  }

  return {
    ...work,
    isCurrent: !isFetching,
    moveTo: (step) => save(step, []),
    tick: (question, optionIds) => save(question.id, [choiceOf(question, optionIds)]),
    async handIn(lesson) {
      if (handingIn.current) return;
      handingIn.current = true;
      const write = { lessonId, version: lesson.version, choices: choicesIn(work, lesson) };
      const queued = await queueAttempt({ lessonTitle, write });
      handingIn.current = false;
      if (queued) await forgetRefused(queue, { kind: writeKinds.attempt.name, subject: lessonId });
    },
  };
}

/** For an author's preview, which is marked on the spot and records nothing. */
export function useTrialWorksheet(): Worksheet {
  const [work, setWork] = useState(NO_WORK);
  return {
    ...work,
    moveTo: (step) => setWork({ ...work, step }),
    tick: (question, optionIds) =>
      setWork({ ...work, ticks: { ...work.ticks, ...ticksOf([choiceOf(question, optionIds)]) } }),
    handIn(lesson) {
      const passMark = lesson.passMark ?? 0;
      const marked = markChoices(lesson.questions.filter(isChoice), choicesIn(work, lesson), passMark);
      const latest = { ...marked, passMark, madeAt: new Date().toISOString() };
      setWork({ ...work, test: { ...work.test, passed: marked.passed, latest } });
    },
  };
}
