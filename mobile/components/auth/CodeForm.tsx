import { zodResolver } from '@hookform/resolvers/zod';
import { emailedCode } from '@pathlamp/domain/auth';
import * as z from '@pathlamp/domain/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { isMailFailure } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';
import { authFields } from './fields';

type RequestState = Pick<UseMutationResult, 'isPending' | 'isSuccess' | 'error' | 'submittedAt'>;

interface CodeRequests {
  resending: RequestState;
  submitting: RequestState;
}

/** How the later of the two requests went. */
export function CodeOutcome({ resending, submitting }: CodeRequests) {
  const t = useT();
  if (submitting.submittedAt > resending.submittedAt) return <ErrorNotice error={submitting.error} />;
  if (resending.isSuccess) return <Notice tone="done" message={t('auth.code.resent')} />;
  return <ErrorNotice error={resending.error} />;
}

interface CodeFormProps extends CodeRequests {
  email: string;
  /** False while the mail server hasn't taken the code, though it still may. */
  sent: boolean;
  submitLabel: string;
  onSubmit: (code: string) => void;
  onResend: () => void;
}

const codeOnly = z.object({ code: emailedCode });

export function CodeForm({
  email,
  sent,
  submitLabel,
  submitting,
  onSubmit,
  resending,
  onResend,
}: CodeFormProps) {
  const t = useT();
  const form = useForm({ resolver: zodResolver(codeOnly), defaultValues: { code: '' } });
  const submit = () => void form.handleSubmit(({ code }) => onSubmit(code))();
  return (
    <>
      {resending.isSuccess || (sent && !isMailFailure(resending.error)) ? (
        <Text tone="soft">{t('auth.code.sentTo', { email })}</Text>
      ) : (
        <Notice tone="idle" message={t('auth.code.notSent')} />
      )}
      <FormField
        {...authFields().code}
        control={form.control}
        name="code"
        autoFocus
        onSubmitEditing={submit}
      />
      <SheetActions>
        <CodeOutcome resending={resending} submitting={submitting} />
        <Button label={submitLabel} busy={submitting.isPending} onPress={submit} />
        <Button
          label={t('auth.code.resend')}
          look="secondary"
          busy={resending.isPending}
          onPress={onResend}
        />
      </SheetActions>
    </>
  );
}
