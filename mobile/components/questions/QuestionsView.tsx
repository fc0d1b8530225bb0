import { LAST_STEP } from '@pathlamp/domain/questions';
import type { OpenQuestion } from '@pathlamp/domain/questions/question';
import { questionsToShow } from '@pathlamp/domain/questions/standing';
import type { ReactNode } from 'react';
import type { Asked, Worksheet } from '@/hooks/questions/useWorksheet';
import { PracticeStep, TestStep } from './ChoiceStep';
import { QuestionStep } from './QuestionStep';
import { QuestionSummary } from './QuestionSummary';

interface QuestionsViewProps {
  lesson: Asked;
  sheet: Worksheet;
  step: string;
  /** Null goes back to the reading. */
  onOpen: (step: string | null) => void;
  answerBox: (question: OpenQuestion) => ReactNode;
  answerMark: (question: OpenQuestion) => ReactNode;
  /** Under the summary. */
  footer: ReactNode;
}

/** A lesson's questions, one at a time and then all together. A step that is gone leads to the summary. */
export function QuestionsView({ step, answerBox, footer, ...parts }: QuestionsViewProps) {
  const { lesson, sheet, onOpen } = parts;
  const isTest = lesson.passMark !== null;
  const questions = isTest ? questionsToShow(lesson.questions, sheet) : lesson.questions;
  const index = questions.findIndex(({ id }) => id === step);
  const question = questions[index];
  if (!question) {
    return (
      <>
        <QuestionSummary {...parts} questions={questions} />
        {footer}
      </>
    );
  }

  const place = {
    number: index + 1,
    total: questions.length,
    onPrevious: () => onOpen(questions[index - 1]?.id ?? null),
    onNext: () => onOpen(questions[index + 1]?.id ?? LAST_STEP),
    onSummary: () => onOpen(LAST_STEP),
    onLookBack: () => onOpen(null),
  };
  if (question.kind === 'open') {
    return (
      <QuestionStep key={question.id} question={question} place={place}>
        {answerBox(question)}
      </QuestionStep>
    );
  }
  const Step = isTest ? TestStep : PracticeStep;
  return <Step key={`${question.id}.${question.revision}`} question={question} place={place} sheet={sheet} />;
}
