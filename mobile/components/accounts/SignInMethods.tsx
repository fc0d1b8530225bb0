import type { AccountDetails } from '@pathlamp/domain/accounts';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/Row';
import { useSignOutOthers } from '@/hooks/accounts/useAccountSettings';
import { useMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { ProviderRow } from './ProviderRow';

function DevicesRow({ count }: { count: number }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const signOutOthers = useSignOutOthers(() => {
    setAsking(false);
    toast(t('accounts.devices.done'));
  });
  if (count === 0)
    return (
      <Row
        icon={MonitorSmartphone}
        title={t('accounts.devices.none')}
        detail={t('accounts.devices.noneHelp')}
      />
    );
  return (
    <>
      <Row
        icon={MonitorSmartphone}
        title={t('accounts.devices.title')}
        detail={t('accounts.devices.count', { count })}
        onPress={() => setAsking(true)}
      />
      <Confirm
        open={asking}
        title={t('accounts.devices.question')}
        message={t('accounts.devices.help')}
        confirmLabel={t('accounts.devices.confirm')}
        busy={signOutOthers.isPending}
        error={signOutOthers.error}
        onConfirm={() => signOutOthers.mutate({})}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function SignInMethods(details: AccountDetails) {
  const t = useT();
  const { hasPassword, providers, otherDevices } = details;
  const { email } = useMe().user;
  return (
    <RowGroup>
      {email ? (
        <Row
          icon={KeyRound}
          title={t(hasPassword ? 'accounts.password.change' : 'accounts.password.set')}
          detail={hasPassword ? null : t('accounts.password.setHelp')}
          onPress={() => router.navigate('/account/password')}
        />
      ) : null}
      {providers.map((provider) => (
        <ProviderRow key={provider} provider={provider} details={details} />
      ))}
      <DevicesRow count={otherDevices} />
    </RowGroup>
  );
}
