import { zodResolver } from '@hookform/resolvers/zod';
import { accountApi } from '@pathlamp/domain/accounts';
import { message } from '@pathlamp/locales/message';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { authFields } from '@/components/auth/fields';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useAccountDetails, useSendEmailCode } from '@/hooks/accounts/useAccountSettings';
import { useMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';
import { ChangeScreen, finishChange } from './ChangeScreen';
import { EmailCodeForm } from './EmailCodeForm';
import { ProofGate } from './ProofGate';

export function EmailScreen() {
  const t = useT();
  const current = useMe().user.email;
  const codeSentTo = useAccountDetails().data?.codeSentTo;
  // Until they choose here, the step is the one at which they left off.
  const [sentTo = codeSentTo === current ? null : codeSentTo, setSentTo] = useState<string | null>();
  const sendCode = useSendEmailCode(setSentTo);
  const different = accountApi.sendEmailCode.input.refine(({ email }) => email !== current, {
    path: ['email'],
    error: message('accounts.errors.sameEmail'),
  });
  const form = useForm({ resolver: zodResolver(different), defaultValues: { email: '' } });
  const submit = () => void form.handleSubmit((input) => sendCode.mutate(input))();

  return (
    <ChangeScreen title={t(current ? 'accounts.email.change' : 'accounts.email.add')}>
      {sentTo ? (
        <>
          <EmailCodeForm email={sentTo} onConfirmed={() => finishChange(t('accounts.email.changed'))} />
          <Button
            label={t('accounts.email.other')}
            look="plain"
            compact
            className="-my-2"
            onPress={() => setSentTo(null)}
          />
        </>
      ) : (
        <>
          <Text tone="soft">{t('accounts.email.intro')}</Text>
          <FormField
            {...authFields().email}
            label={t('accounts.email.label')}
            hint={current ? t('accounts.email.current', { email: current }) : undefined}
            autoComplete="email"
            control={form.control}
            name="email"
            onSubmitEditing={submit}
          />
          <ProofGate write={sendCode} />
          <Button label={t('auth.recovery.send')} busy={sendCode.isPending} onPress={submit} />
        </>
      )}
    </ChangeScreen>
  );
}
