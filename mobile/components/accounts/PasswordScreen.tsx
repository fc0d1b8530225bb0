import { zodResolver } from '@hookform/resolvers/zod';
import { accountApi } from '@pathlamp/domain/accounts';
import { useForm } from 'react-hook-form';
import { authFields } from '@/components/auth/fields';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FormField, TextField } from '@/components/ui/TextField';
import { useAccountDetails, useSetPassword } from '@/hooks/accounts/useAccountSettings';
import { useMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';
import { ChangeScreen, finishChange } from './ChangeScreen';
import { ProofGate } from './ProofGate';

export function PasswordScreen() {
  const t = useT();
  const { email } = useMe().user;
  const hasPassword = useAccountDetails().data?.hasPassword ?? true;
  const save = useSetPassword(() => finishChange(t('accounts.password.saved')));
  const form = useForm({
    resolver: zodResolver(accountApi.setPassword.input),
    defaultValues: { password: '' },
  });
  const submit = () => void form.handleSubmit((input) => save.mutate(input))();
  return (
    <ChangeScreen title={t(hasPassword ? 'accounts.password.change' : 'accounts.password.set')}>
      <Text tone="soft">{t('accounts.password.intro')}</Text>
      {email ? <TextField {...authFields().ownEmail} value={email} /> : null}
      <FormField
        {...authFields().newPassword}
        control={form.control}
        name="password"
        onSubmitEditing={submit}
      />
      <ProofGate write={save} />
      <Button label={t('accounts.password.save')} busy={save.isPending} onPress={submit} />
    </ChangeScreen>
  );
}
