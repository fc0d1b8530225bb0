import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@pathlamp/domain/auth';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NightScreen } from '@/components/ui/NightScreen';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { RADII } from '@/constants/theme';
import { useEmailSignIn } from '@/hooks/auth';
import { t } from '@/locales';
import { Brand } from './Brand';

export function SignInScreen() {
  const [mode, setMode] = useState<'logIn' | 'register'>('logIn');
  const registering = mode === 'register';
  const signIn = useEmailSignIn(mode);
  const form = useForm({
    resolver: zodResolver(authApi[mode].input),
    defaultValues: { email: '', password: '' },
  });
  const submit = () => void form.handleSubmit((credentials) => signIn.mutate(credentials))();

  function switchMode() {
    setMode(registering ? 'logIn' : 'register');
    signIn.reset();
    form.clearErrors();
  }

  return (
    <NightScreen title={t(`auth.${mode}.submit`)}>
      <Brand title={t('common.appName')} line={t('auth.tagline')} />
      <Card className="gap-4 p-6" style={{ borderRadius: RADII.dialog }}>
        <Text variant="heading" heading={2}>
          {t(`auth.${mode}.title`)}
        </Text>
        <FormField
          control={form.control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={registering ? t('auth.passwordHint') : undefined}
          secureTextEntry
          autoComplete={registering ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={signIn.error} />
        <Button label={t(`auth.${mode}.submit`)} busy={signIn.isPending} onPress={submit} />
        <Button label={t(`auth.${mode}.other`)} look="plain" compact className="-my-2" onPress={switchMode} />
      </Card>
    </NightScreen>
  );
}
