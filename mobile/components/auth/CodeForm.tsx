import { zodResolver } from '@hookform/resolvers/zod';
import { emailedCode } from '@pathlamp/domain/auth';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { t } from '@/locales';
import { FIELDS } from './fields';

interface RequestState {
  isPending: boolean;
  isSuccess: boolean;
  error: unknown;
}

interface ResendProps {
  resending: RequestState;
  onResend: () => void;
}

export function ResendButton({ resending, onResend }: ResendProps) {
  return (
    <>
      <ErrorNotice error={resending.error} />
      {resending.isSuccess && <Notice tone="done" message={t('auth.code.resent')} />}
      <Button label={t('auth.code.resend')} look="secondary" busy={resending.isPending} onPress={onResend} />
    </>
  );
}

interface CodeFormProps extends ResendProps {
  email: string;
  submitLabel: string;
  submitting: RequestState;
  onSubmit: (code: string) => void;
}

const codeOnly = z.object({ code: emailedCode });

export function CodeForm({ email, submitLabel, submitting, onSubmit, ...resend }: CodeFormProps) {
  const form = useForm({ resolver: zodResolver(codeOnly), defaultValues: { code: '' } });
  const submit = () => void form.handleSubmit(({ code }) => onSubmit(code))();
  return (
    <>
      <Text tone="soft">{t('auth.code.sentTo', { email })}</Text>
      <FormField {...FIELDS.code} control={form.control} name="code" onSubmitEditing={submit} />
      <ErrorNotice error={submitting.error} />
      <Button label={submitLabel} busy={submitting.isPending} onPress={submit} />
      <ResendButton {...resend} />
    </>
  );
}
