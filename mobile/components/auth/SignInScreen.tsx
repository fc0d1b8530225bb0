import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@pathlamp/domain/auth';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { type Unproven, useEmailSignIn, useLinking, useSocialSignIn } from '@/hooks/auth';
import { t } from '@/locales';
import { useSessionStore } from '@/stores/session';
import { AuthFrame, SideSteps } from './AuthFrame';
import { FIELDS } from './fields';
import { ProofForm } from './ProofForm';
import { ProviderButtons } from './ProviderButtons';

function Linking({ answer, message, onCancel }: Unproven & { onCancel: () => void }) {
  return (
    <AuthFrame title={t('auth.proof.title')}>
      <Text tone="soft">{message}</Text>
      <ProofForm hasPassword {...useLinking(answer)} />
      <SideSteps steps={[{ label: t('auth.recovery.back'), onPress: onCancel }]} />
    </AuthFrame>
  );
}

/** Why someone is here who didn't ask to be. */
function useReason() {
  return useSessionStore(({ destination, endedBy }) => {
    if (destination?.startsWith('/join/')) return 'invited';
    if (destination === '/account/delete') return 'toDelete';
    if (endedBy === 'server') return 'signedOut';
    return destination?.startsWith('/course/') ? 'toCourse' : undefined;
  });
}

export function SignInScreen() {
  const reason = useReason();
  const [chosenMode, setMode] = useState<'logIn' | 'register'>();
  const mode = chosenMode ?? (reason === 'invited' ? 'register' : 'logIn');
  const registering = mode === 'register';
  const signIn = useEmailSignIn(mode);
  const social = useSocialSignIn();
  const form = useForm({
    resolver: zodResolver(authApi[mode].input),
    defaultValues: { email: '', password: '' },
  });
  const submit = () => void form.handleSubmit((credentials) => signIn.mutate(credentials))();
  const recover = () =>
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } });

  function switchMode() {
    setMode(registering ? 'logIn' : 'register');
    signIn.reset();
    form.clearErrors();
  }

  if (social.data) return <Linking {...social.data} onCancel={social.reset} />;
  return (
    <AuthFrame title={t(`auth.${mode}.submit`)} heading={t(`auth.${mode}.title`)}>
      {reason && <Notice message={t(`auth.${reason}`)} />}
      <FormField
        {...FIELDS.email}
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...FIELDS[registering ? 'newPassword' : 'password']}
        label={t('auth.password')}
        control={form.control}
        name="password"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={signIn.error} />
      <Button label={t(`auth.${mode}.submit`)} busy={signIn.isPending} onPress={submit} />
      <SideSteps
        steps={[
          { label: t(`auth.${mode}.other`), onPress: switchMode },
          !registering && { label: t('auth.recovery.title'), onPress: recover },
        ]}
      />
      <ProviderButtons ask={social} />
    </AuthFrame>
  );
}
