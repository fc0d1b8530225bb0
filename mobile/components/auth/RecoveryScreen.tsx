import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@pathlamp/domain/auth';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormField, TextField } from '@/components/ui/TextField';
import { useRecovery } from '@/hooks/auth/useSignIn';
import { t, useT } from '@/lib/i18n';
import { isRefusal } from '@/services/api/errors';
import { AuthFrame, SideSteps } from './AuthFrame';
import { CodeOutcome } from './CodeForm';
import { authFields } from './fields';

/** Sign-in sends whoever is signed in by now on to where they were going. */
const leave = () => router.dismissTo('/sign-in');
const backStep = () => ({ label: t('auth.recovery.back'), onPress: leave });

function AskForCode({ email, onAsked }: { email: string; onAsked: (email: string) => void }) {
  const t = useT();
  const { sendCode } = useRecovery();
  const form = useForm({ resolver: zodResolver(authApi.sendRecoveryCode.input), defaultValues: { email } });
  const send = () =>
    void form.handleSubmit((input) => sendCode.mutate(input, { onSuccess: () => onAsked(input.email) }))();
  const skip = () => void form.handleSubmit((input) => onAsked(input.email))();
  return (
    <AuthFrame title={t('auth.recovery.title')}>
      <Text tone="soft">{t('auth.recovery.intro')}</Text>
      <FormField {...authFields().email} control={form.control} name="email" onSubmitEditing={send} />
      <ErrorNotice error={sendCode.error} />
      {isRefusal(sendCode.error, 429) && <Notice message={t('auth.recovery.useEarlier')} />}
      <Button label={t('auth.recovery.send')} busy={sendCode.isPending} onPress={send} />
      <SideSteps steps={[backStep(), { label: t('auth.recovery.haveCode'), onPress: skip }]} />
    </AuthFrame>
  );
}

/** The link in the mail brings a key, which takes the place of the code. */
function ChoosePassword({ email, linkKey = '' }: { email: string; linkKey?: string }) {
  const t = useT();
  const [linked, setLinked] = useState(linkKey !== '');
  const { sendCode, recover } = useRecovery();
  const form = useForm({
    resolver: zodResolver(authApi.recover.input),
    defaultValues: { email, code: linkKey, password: '' },
  });
  const submit = () => void form.handleSubmit((input) => recover.mutate(input, { onSuccess: leave }))();

  function awaitNewCode() {
    form.setValue('code', '');
    setLinked(false);
  }
  const resend = {
    label: t('auth.code.resend'),
    busy: sendCode.isPending,
    onPress: () => sendCode.mutate({ email }, { onSuccess: awaitNewCode }),
  };

  return (
    <AuthFrame title={t(linked ? 'auth.recovery.choose' : 'auth.recovery.checkEmail')}>
      {!linked && <Text tone="soft">{t('auth.recovery.sent')}</Text>}
      <TextField {...authFields().ownEmail} value={email} />
      {!linked && (
        <FormField
          {...authFields().code}
          control={form.control}
          name="code"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormField
        {...authFields().newPassword}
        control={form.control}
        name="password"
        onSubmitEditing={submit}
      />
      <CodeOutcome resending={sendCode} submitting={recover} />
      <Button label={t('auth.recovery.submit')} busy={recover.isPending} onPress={submit} />
      <SideSteps steps={[backStep(), (!linked || recover.isError) && resend]} />
    </AuthFrame>
  );
}

const mailedLink = authApi.recover.input.omit({ password: true });

export function RecoveryScreen() {
  const { email = '', '#': code } = useLocalSearchParams<{ email?: string; '#'?: string }>();
  const [askedFor, setAskedFor] = useState<string>();
  const link = mailedLink.safeParse({ email, code }).data;
  if (link) return <ChoosePassword key={link.code} email={link.email} linkKey={link.code} />;
  return askedFor ? <ChoosePassword email={askedFor} /> : <AskForCode email={email} onAsked={setAskedFor} />;
}
