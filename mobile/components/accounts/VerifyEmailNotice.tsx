import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAccountDetails, useSendEmailCode } from '@/hooks/accounts/useAccountSettings';
import { useMe } from '@/hooks/accounts/useMe';
import { isMailFailure } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api/errors';
import { EmailCodeForm } from './EmailCodeForm';

interface VerifyProps {
  reason?: 'why' | 'toCreate' | 'toInvite' | 'forMail';
  onDecline?: () => void;
}

function Unverified({ email, reason = 'why', onDecline }: VerifyProps & { email: string }) {
  const t = useT();
  const details = useAccountDetails();
  const [entering, setEntering] = useState(false);
  const sendCode = useSendEmailCode(() => setEntering(true));

  // The code from registering may have run out, or never have left.
  async function start() {
    if ((await details.refetch()).data?.codeSentTo === email) setEntering(true);
    else
      sendCode.mutate(
        { email },
        { onError: (error) => isMailFailure(error) || toast(messageOf(error), 'error') },
      );
  }

  return (
    <>
      <Notice
        icon={Mail}
        title={t('accounts.verify.title')}
        message={t(`accounts.verify.${reason}`, { email })}
      >
        <Button
          label={t('accounts.verify.start')}
          look="plain"
          compact
          busy={sendCode.isPending}
          onPress={start}
        />
        {reason === 'why' && (
          <Button
            label={t('accounts.email.change')}
            look="plain"
            compact
            onPress={() => router.navigate('/account/email')}
          />
        )}
        {onDecline && (
          <Button label={t('accounts.verify.decline')} look="plain" compact onPress={onDecline} />
        )}
      </Notice>
      <Sheet open={entering} title={t('accounts.verify.title')} onClose={() => setEntering(false)}>
        <EmailCodeForm email={email} onConfirmed={() => toast(t('accounts.verify.done'))} />
      </Sheet>
    </>
  );
}

/** Asks someone whose address is unverified to enter their code. */
export function VerifyEmailNotice(props: VerifyProps) {
  const { email, emailVerified } = useMe().user;
  return email && !emailVerified ? <Unverified email={email} {...props} /> : null;
}
