import { NoAnswerMark } from '@/components/answers/AnswerBox';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/lib/i18n';

/** How written answers look in an author's preview, which saves nothing. */
export const TRIAL_ANSWERS = {
  answerBox: () => (
    <TextField label={t('answers.yourAnswer')} hint={t('answers.trial')} multiline className="!min-h-44" />
  ),
  answerMark: () => <NoAnswerMark />,
};
