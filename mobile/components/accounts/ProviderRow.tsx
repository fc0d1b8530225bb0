import { type AccountDetails, hasWayInWithout } from '@pathlamp/domain/accounts';
import { type Provider, PROVIDER_NAMES } from '@pathlamp/domain/auth';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ProviderMark } from '@/components/auth/ProviderMark';
import { Button } from '@/components/ui/Button';
import { Answers } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useUnlinkProvider } from '@/hooks/accounts/useAccountSettings';
import { useMe } from '@/hooks/accounts/useMe';
import { needsProof, useAbout } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { WaysToProve } from './ProofGate';

interface ProviderRowProps {
  provider: Provider;
  details: AccountDetails;
}

/** A proof is asked for within this sheet, since iOS can't open one modal while another closes. */
function Unlinking({ provider, details, onClose }: ProviderRowProps & { onClose: () => void }) {
  const t = useT();
  const name = { provider: PROVIDER_NAMES[provider] };
  const { email } = useMe().user;
  const offered = useAbout().data?.providers ?? details.providers;
  const unlink = useUnlinkProvider(() => {
    onClose();
    toast(t('accounts.unlink.done', name));
  });
  const confirm = () => unlink.mutate({ provider });

  function addWayIn() {
    onClose();
    router.navigate(email ? '/account/password' : '/account/email');
  }

  if (needsProof(unlink.error)) return <WaysToProve onProven={confirm} />;
  if (!hasWayInWithout(provider, details, offered)) {
    return (
      <>
        <Text tone="soft">{t('accounts.unlink.onlyWay', name)}</Text>
        <SheetActions>
          <Button label={t(email ? 'accounts.password.set' : 'accounts.email.add')} onPress={addWayIn} />
        </SheetActions>
      </>
    );
  }
  return (
    <>
      <Text tone="soft">{t('accounts.unlink.help', name)}</Text>
      <Answers
        destructive
        confirmLabel={t('accounts.unlink.confirm')}
        busy={unlink.isPending}
        error={unlink.error}
        onConfirm={confirm}
        onClose={onClose}
      />
    </>
  );
}

export function ProviderRow({ provider, details }: ProviderRowProps) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Row
        title={PROVIDER_NAMES[provider]}
        detail={t('accounts.linked')}
        leading={
          <View className="h-10 w-10 items-center justify-center rounded-input border border-line">
            <ProviderMark provider={provider} />
          </View>
        }
        trailing={
          <Text variant="control" tone="accent">
            {t('accounts.unlink.confirm')}
          </Text>
        }
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('accounts.unlink.question', { provider: PROVIDER_NAMES[provider] })}
        onClose={close}
      >
        <Unlinking provider={provider} details={details} onClose={close} />
      </Sheet>
    </>
  );
}
