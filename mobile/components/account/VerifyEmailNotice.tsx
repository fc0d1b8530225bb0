import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toasts';
import { useMe } from '@/hooks/me';
import { t } from '@/locales';
import { EmailCodeForm } from './EmailCodeForm';

/** Asks someone whose address is unverified to enter their code. */
export function VerifyEmailNotice() {
  const { email, emailVerified } = useMe().user;
  const [entering, setEntering] = useState(false);
  if (!email || emailVerified) return null;
  return (
    <>
      <Notice icon={Mail} title={t('accounts.verify.title')} message={t('accounts.verify.why', { email })}>
        <Button
          label={t('accounts.verify.enterCode')}
          look="plain"
          compact
          onPress={() => setEntering(true)}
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
