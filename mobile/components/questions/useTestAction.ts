import { leftToDo } from '@pathlamp/domain/questions/standing';
import type { ButtonProps } from '@/components/ui/Button';
import { useMinutesUntil } from '@/hooks/questions/useMinutesUntil';
import type { Asked, Worksheet } from '@/hooks/questions/useWorksheet';
import { useT } from '@/lib/i18n';

export interface NextStep {
  action: ButtonProps;
  hint: string;
}

/** The next thing to do about a test, under its summary. Nothing once it is passed, or if there is none. */
export function useTestAction(
  lesson: (Asked & { version?: number }) | undefined,
  sheet: Worksheet,
  open: (step: string) => void,
): NextStep | undefined {
  const t = useT();
  const minutes = useMinutesUntil(sheet.test.retryAt);
  if (!lesson?.passMark || sheet.test.passed) return undefined;

  const handIn = { label: t('questions.handIn'), onPress: () => sheet.handIn(lesson) };
  const hint = minutes > 0 ? t('questions.wait', { count: minutes }) : t('questions.passToComplete');
  const { unanswered, toRethink } = leftToDo(lesson, sheet);
  const [blank] = unanswered;
  if (sheet.awaitsMarking)
    return { hint, action: { ...handIn, label: t('questions.handedIn'), disabled: true } };
  if (blank) {
    return {
      hint: t('questions.unanswered', { count: unanswered.length }),
      action: { label: t('questions.carryOn'), onPress: () => open(blank.id) },
    };
  }
  if (minutes > 0) return { hint, action: { ...handIn, disabled: true } };
  return {
    hint,
    action: toRethink ? { label: t('questions.tryAgain'), onPress: () => open(toRethink.id) } : handIn,
  };
}
