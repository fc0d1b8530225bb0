import { type ChoiceQuestion, withoutKey } from './question';

export interface Choice {
  questionId: string;
  optionIds: string[];
}

/** A question as it read in an attempt. It holds the key only if the attempt passed. */
export interface MarkedQuestion extends ChoiceQuestion {
  chosenIds: string[];
  missed: boolean;
}

export interface Score {
  right: number;
  total: number;
  passed: boolean;
}

/** Every right option, and no other. */
export function isRight({ options }: ChoiceQuestion, optionIds: string[]) {
  return options.every(({ id, right }) => optionIds.includes(id) === right);
}

export function neededToPass(passMark: number, total: number) {
  return Math.ceil((passMark * total) / 100);
}

export function scoreOf(right: number, total: number, passMark: number | null): Score {
  return { right, total, passed: right >= neededToPass(passMark ?? 0, total) };
}

/** Whether each choice names one of the questions, and only that question's options. */
export function fitsQuestions(questions: ChoiceQuestion[], choices: Choice[]) {
  return choices.every(({ questionId, optionIds }) => {
    const options = questions.find(({ id }) => id === questionId)?.options;
    return options && optionIds.every((chosen) => options.some(({ id }) => id === chosen));
  });
}

/** A question with no choice is missed. */
export function markChoices(asked: ChoiceQuestion[], choices: Choice[], passMark: number | null) {
  const chosenFor = ({ id }: ChoiceQuestion) =>
    choices.find(({ questionId }) => questionId === id)?.optionIds ?? [];
  const missed = asked.filter((question) => !isRight(question, chosenFor(question)));
  const score = scoreOf(asked.length - missed.length, asked.length, passMark);
  const questions = asked.map((question): MarkedQuestion => ({
    ...(score.passed ? question : withoutKey(question)),
    chosenIds: chosenFor(question),
    missed: missed.includes(question),
  }));
  return { ...score, questions };
}
