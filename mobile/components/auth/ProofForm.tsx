import { zodResolver } from '@hookform/resolvers/zod';
import { knownPassword, type Proof } from '@pathlamp/domain/auth';
import * as z from '@pathlamp/domain/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { FormField } from '@/components/ui/TextField';
import { isMailFailure } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';
import { CodeForm } from './CodeForm';
import { authFields } from './fields';

interface ProofFormProps {
  hasPassword: boolean;
  sendCode: UseMutationResult<{ email: string }, Error, void>;
  prove: UseMutationResult<void, Error, Proof>;
}

const passwordOnly = z.object({ password: knownPassword });

function PasswordProof({ prove }: Pick<ProofFormProps, 'prove'>) {
  const t = useT();
  const form = useForm({ resolver: zodResolver(passwordOnly), defaultValues: { password: '' } });
  const submit = () => void form.handleSubmit((proof) => prove.mutate(proof))();
  return (
    <>
      <FormField
        {...authFields().password}
        label={t('auth.proof.password')}
        control={form.control}
        name="password"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={prove.error} />
      <Button label={t('auth.proof.confirm')} busy={prove.isPending} onPress={submit} />
    </>
  );
}

/** Asks for the account's password or, from someone who has none or forgot it, for an emailed code. */
export function ProofForm({ hasPassword, sendCode, prove }: ProofFormProps) {
  const t = useT();
  const [asked, setAsked] = useState<{ email: string; sent: boolean }>();

  function askForCode(reply: { email: string } | undefined, error: unknown) {
    if (!reply && !isMailFailure(error)) return;
    setAsked({ email: reply?.email ?? '', sent: !error });
    sendCode.reset();
    prove.reset();
  }

  if (asked) {
    return (
      <CodeForm
        {...asked}
        submitLabel={t('auth.proof.confirm')}
        submitting={prove}
        onSubmit={(code) => prove.mutate({ code })}
        resending={sendCode}
        onResend={() => sendCode.mutate()}
      />
    );
  }
  return (
    <>
      {hasPassword && <PasswordProof prove={prove} />}
      <ErrorNotice error={sendCode.error} />
      <Button
        label={t('auth.proof.emailCode')}
        icon={Mail}
        look={hasPassword ? 'secondary' : 'primary'}
        busy={sendCode.isPending}
        onPress={() => sendCode.mutate(undefined, { onSettled: askForCode })}
      />
    </>
  );
}
