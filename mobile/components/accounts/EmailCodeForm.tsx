import { CodeForm } from '@/components/auth/CodeForm';
import { useAccountDetails, useConfirmEmail, useSendEmailCode } from '@/hooks/accounts/useAccountSettings';
import { useT } from '@/lib/i18n';

export function EmailCodeForm({ email, onConfirmed }: { email: string; onConfirmed: () => void }) {
  const t = useT();
  const resend = useSendEmailCode();
  const confirm = useConfirmEmail(onConfirmed);
  return (
    <CodeForm
      email={email}
      sent={useAccountDetails().data?.codeSentTo === email}
      submitLabel={t('accounts.email.confirm')}
      submitting={confirm}
      onSubmit={(code) => confirm.mutate({ email, code })}
      resending={resend}
      onResend={() => resend.mutate({ email })}
    />
  );
}
