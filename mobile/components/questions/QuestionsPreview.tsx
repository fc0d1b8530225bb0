import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Screen';
import { type Asked, useTrialWorksheet } from '@/hooks/questions/useWorksheet';
import { useT } from '@/lib/i18n';
import { QuestionsView } from './QuestionsView';
import { TRIAL_ANSWERS } from './trialAnswers';
import { useTestAction } from './useTestAction';

interface QuestionsPreviewProps {
  lesson: Asked;
  /** The question to begin at, in place of the reading. */
  firstStep?: string;
  /** The reading. */
  children: ReactNode;
}

/** An unsaved lesson with its questions after it, as a learner will meet them. */
export function QuestionsPreview({ lesson, firstStep, children }: QuestionsPreviewProps) {
  const t = useT();
  const sheet = useTrialWorksheet();
  const [step, setStep] = useState(firstStep ?? null);
  const test = useTestAction(lesson, sheet, setStep);
  const [first] = lesson.questions;
  if (step && first) {
    const footer = test && (
      <Footer>
        <Button {...test.action} />
      </Footer>
    );
    return <QuestionsView {...TRIAL_ANSWERS} {...{ lesson, sheet, step, footer }} onOpen={setStep} />;
  }
  return (
    <>
      <View className="flex-1">{children}</View>
      {first && (
        <Footer>
          <Button
            label={t(test ? 'questions.takeTest' : 'questions.goTo')}
            onPress={() => setStep(first.id)}
          />
        </Footer>
      )}
    </>
  );
}
