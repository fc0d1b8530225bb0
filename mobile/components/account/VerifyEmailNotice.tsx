import { CODE_MINUTES } from '@pathlamp/domain/auth';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSendEmailCode } from '@/hooks/accountSettings';
import { useMe } from '@/hooks/me';
import { toast } from '@/lib/toast';
import { t } from '@/locales';
import { messageOf } from '@/services/errors';
import { EmailCodeForm } from './EmailCodeForm';

/** Asks someone whose address is unverified to enter their code. */
export function VerifyEmailNotice() {
  const { email, emailVerified, createdAt } = useMe().user;
  const [entering, setEntering] = useState(false);
  const sendCode = useSendEmailCode(() => setEntering(true));
  if (!email || emailVerified) return null;

  // The code from registering has often run out by the time someone comes here.
  const start = () => {
    const sentAt = sendCode.isSuccess ? sendCode.submittedAt : Date.parse(createdAt);
    if (Date.now() - sentAt < CODE_MINUTES * 60_000) setEntering(true);
    else sendCode.mutate({ email }, { onError: (error) => toast(messageOf(error), 'error') });
  };

  return (
    <>
      <Notice icon={Mail} title={t('accounts.verify.title')} message={t('accounts.verify.why', { email })}>
        <Button
          label={t('accounts.verify.start')}
          look="plain"
          compact
          busy={sendCode.isPending}
          onPress={start}
        />
        <Button
          label={t('accounts.email.change')}
          look="plain"
          compact
          onPress={() => router.navigate('/account/email')}
        />
      </Notice>
      <Sheet open={entering} title={t('accounts.verify.title')} onClose={() => setEntering(false)}>
        <EmailCodeForm email={email} onConfirmed={() => toast(t('accounts.verify.done'))} />
      </Sheet>
    </>
  );
}
