import { VerifyEmailNotice } from '@/components/accounts/VerifyEmailNotice';
import { useClient } from '@/hooks/client/useServices';
import { setPreferences, usePreferences } from '@/stores/preferences';

/** Home asks for the emailed code until it is entered or declined. After that, only Profile does. */
export function VerifyOnce() {
  const { userId } = useClient();
  const declinedToVerify = usePreferences((preferences) => preferences.declinedToVerify);
  if (declinedToVerify.includes(userId)) return null;
  return (
    <VerifyEmailNotice
      reason="forMail"
      onDecline={() => setPreferences({ declinedToVerify: [...declinedToVerify, userId] })}
    />
  );
}
