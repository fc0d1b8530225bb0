import { zodResolver } from '@hookform/resolvers/zod';
import { authApi, INVITE_NEEDED } from '@pathlamp/domain/auth';
import type { InputOf } from '@pathlamp/domain/endpoint';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { FormField } from '@/components/ui/TextField';
import { useAbout, useEmailSignIn, useSocialSignIn } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';
import { isRefusal } from '@/services/api/errors';
import { inviteCodeIn, useSessionStore, waitingLink } from '@/stores/session';
import { AuthFrame, SideSteps } from './AuthFrame';
import { authFields } from './fields';
import { HeldSignInStep } from './HeldSignInStep';
import { ProviderButtons } from './ProviderButtons';

/** Why someone is here who didn't ask to be. */
function useReason() {
  return useSessionStore((state) => {
    const [destination, { endedBy }] = [waitingLink(state), state];
    if (destination?.startsWith('/join/')) return 'invited';
    if (destination === '/account/delete') return 'toDelete';
    if (endedBy === 'deletion') return 'deleted';
    if (endedBy === 'server') return 'signedOut';
    return destination?.startsWith('/course/') ? 'toCourse' : undefined;
  });
}

export function SignInScreen() {
  const t = useT();
  const reason = useReason();
  const [chosenMode, setMode] = useState<'logIn' | 'register'>();
  const mode = chosenMode ?? (reason === 'invited' ? 'register' : 'logIn');
  const registering = mode === 'register';
  const returning = useSessionStore(({ endedBy }) => endedBy === 'person' || endedBy === 'server');
  const signIn = useEmailSignIn(mode);
  const social = useSocialSignIn();
  const needsInvite = useAbout().data?.signUp === 'invited';
  const form = useForm<InputOf<typeof authApi.register>>({
    resolver: zodResolver(authApi[mode].input),
    defaultValues: { email: '', password: '', inviteCode: inviteCodeIn(waitingLink()) ?? '' },
  });
  const submit = () => void form.handleSubmit((credentials) => signIn.mutate(credentials))();
  const recover = () =>
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } });

  function switchMode() {
    setMode(registering ? 'logIn' : 'register');
    signIn.reset();
    form.clearErrors();
  }

  if (social.held) return <HeldSignInStep {...social} held={social.held} />;
  return (
    <AuthFrame
      title={t(`auth.${mode}.submit`)}
      heading={t(returning && !registering ? 'auth.welcomeBack' : `auth.${mode}.title`)}
    >
      {reason && reason !== 'invited' && <Notice message={t(`auth.${reason}`)} />}
      <FormField
        {...authFields().email}
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...authFields()[registering ? 'newPassword' : 'password']}
        label={t('auth.password')}
        control={form.control}
        name="password"
        onSubmitEditing={submit}
      />
      {registering && (needsInvite || isRefusal(signIn.error, INVITE_NEEDED)) && (
        <FormField
          {...authFields().inviteCode}
          hint={t('auth.inviteHint')}
          control={form.control}
          name="inviteCode"
          onSubmitEditing={submit}
        />
      )}
      <ErrorNotice error={signIn.error} />
      <Button label={t(`auth.${mode}.submit`)} busy={signIn.isPending} onPress={submit} />
      <SideSteps
        steps={[
          { label: t(`auth.${mode}.other`), onPress: switchMode },
          !registering && { label: t('auth.recovery.title'), onPress: recover },
        ]}
      />
      <ProviderButtons ask={social.ask} />
    </AuthFrame>
  );
}
