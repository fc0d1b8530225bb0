import { zodResolver } from '@hookform/resolvers/zod';
import { PROOF_NEEDED } from '@pathlamp/domain/auth';
import { inviteCode } from '@pathlamp/domain/churches';
import * as z from '@pathlamp/domain/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { type HeldSignIn, useLinking, type useSocialSignIn } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';
import { AuthFrame, SideSteps } from './AuthFrame';
import { authFields } from './fields';
import { ProofForm } from './ProofForm';

function InviteForm({ prove }: Pick<ReturnType<typeof useLinking>, 'prove'>) {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(z.object({ inviteCode })),
    defaultValues: { inviteCode: '' },
  });
  const submit = () => void form.handleSubmit((input) => prove.mutate(input))();
  return (
    <>
      <FormField
        {...authFields().inviteCode}
        control={form.control}
        name="inviteCode"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={prove.error} />
      <Button label={t('auth.register.submit')} busy={prove.isPending} onPress={submit} />
    </>
  );
}

/** Asks for what the server still needs after Google or Apple has answered. */
export function HeldSignInStep({
  held,
  attempt,
  cancel,
}: ReturnType<typeof useSocialSignIn> & { held: HeldSignIn }) {
  const t = useT();
  const linking = useLinking(held, attempt);
  const proving = held.refusal.code === PROOF_NEEDED;
  return (
    <AuthFrame title={t(proving ? 'auth.proof.title' : 'auth.register.title')}>
      <Text tone="soft">{held.refusal.message}</Text>
      {proving ? <ProofForm hasPassword {...linking} /> : <InviteForm {...linking} />}
      <SideSteps steps={[{ label: t('auth.recovery.back'), onPress: cancel }]} />
    </AuthFrame>
  );
}
