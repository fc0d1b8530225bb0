import { message } from '@pathlamp/locales/message';
import { id, line, listOf, paragraphs } from '../fields';
import * as z from '../zod';

export const MAX_QUESTIONS = 30;
export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 10;

export interface OpenQuestion {
  id: string;
  kind: 'open';
  prompt: string;
}

/** In a test, `right` and `explanation` reach only editors and those who have passed. */
export interface ChoiceQuestion {
  id: string;
  kind: 'choice';
  prompt: string;
  options: { id: string; text: string; right?: boolean }[];
  /** Whether more than one option is right. */
  several: boolean;
  explanation?: string;
  /** Rises whenever the prompt or the options change. */
  revision: number;
}

export type Question = OpenQuestion | ChoiceQuestion;

export const isChoice = <Kind extends { kind: string }>(
  question: Kind,
): question is Kind & { kind: 'choice' } => question.kind === 'choice';

export const prompt = paragraphs('question', { min: 1, max: 1000 });

function idsDiffer(items: { id?: string }[]) {
  const ids = items.flatMap((item) => item.id ?? []);
  return new Set(ids).size === ids.length;
}

const option = z.object({
  id: id.optional(),
  text: line('option', { min: 1, max: 300 }),
  right: z.boolean().optional(),
});

const question = z.discriminatedUnion(
  'kind',
  [
    z.object({ id: id.optional(), kind: z.literal('open'), prompt }),
    z.object({
      id: id.optional(),
      kind: z.literal('choice'),
      prompt,
      options: listOf(option, MAX_OPTIONS, {
        tooMany: message('questions.errors.tooManyOptions', { max: MAX_OPTIONS }),
      })
        .refine((options) => options.length >= MIN_OPTIONS, message('questions.errors.tooFewOptions'))
        .refine((options) => options.some(({ right }) => right), message('questions.errors.noneRight'))
        .refine(idsDiffer, message('questions.errors.repeatedId')),
      explanation: paragraphs('explanation', { max: 1000 }).nullish(),
    }),
  ],
  message('questions.errors.kind'),
);
export type QuestionInput = z.output<typeof question>;

export const questionList = listOf(question, MAX_QUESTIONS, {
  tooMany: message('questions.errors.tooMany', { max: MAX_QUESTIONS }),
}).refine(idsDiffer, message('questions.errors.repeatedId'));

const BAD_PASS_MARK = message('questions.errors.passMark');
export const passMark = z.int(BAD_PASS_MARK).min(1, BAD_PASS_MARK).max(100, BAD_PASS_MARK);

const wordingOf = (asked: Pick<ChoiceQuestion, 'prompt' | 'options'>) =>
  JSON.stringify([asked.prompt, asked.options.map((one) => [one.id, one.text, one.right])]);

/** What an author sent, as it is stored in place of the lesson's earlier questions. */
export function reviseQuestions(earlier: Question[], sent: QuestionInput[], newId: () => string) {
  return sent.map((input): Question => {
    const named = { id: input.id ?? newId(), prompt: input.prompt };
    if (input.kind === 'open') return { ...named, kind: 'open' };
    const options = input.options.map((one) => ({
      id: one.id ?? newId(),
      text: one.text,
      right: one.right === true,
    }));
    const before = earlier.filter(isChoice).find((one) => one.id === named.id);
    const unchanged = before && wordingOf(before) === wordingOf({ ...named, options });
    return {
      ...named,
      kind: 'choice',
      options,
      several: options.filter(({ right }) => right).length > 1,
      revision: (before?.revision ?? 0) + (unchanged ? 0 : 1),
      ...(input.explanation && { explanation: input.explanation }),
    };
  });
}

export function withoutKey({ explanation: _explanation, ...asked }: ChoiceQuestion): ChoiceQuestion {
  return { ...asked, options: asked.options.map((one) => ({ id: one.id, text: one.text })) };
}
