import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { NightScreen } from '@/components/ui/NightScreen';
import { Spinner } from '@/components/ui/Spinner';
import { useServices } from '@/hooks/client/useServices';
import { t, useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { loadProviderRequest } from '@/services/auth/loadProviderRequest';
import { endTrip } from '@/services/auth/providerTrip';
import { useSessionStore } from '@/stores/session';

async function handOver(origin: string) {
  const { maybeCompleteAuthSession } = await loadProviderRequest();
  const askedAt = await endTrip(origin);
  if (askedAt) {
    if (useSessionStore.getState().session) toast(t('auth.backFromProvider'));
    router.replace(askedAt);
  } else if (maybeCompleteAuthSession().type === 'failed') goBack();
}

/**
 * Where a provider's answer arrives. A browser's pop-up passes it to the page that asked, which closes the pop-up.
 * An installed web app goes back to the screen that asked. On Android that screen has it already.
 */
export function ProviderReturnScreen() {
  const t = useT();
  const { origin } = useServices();
  useFocusEffect(useCallback(() => void handOver(origin).catch(() => goBack()), [origin]));
  return (
    <NightScreen title={t('auth.returning')}>
      <Spinner tone="gold" large />
    </NightScreen>
  );
}
