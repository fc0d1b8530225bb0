import { useFocusEffect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { NightScreen } from '@/components/ui/NightScreen';
import { Spinner } from '@/components/ui/Spinner';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

function handOver() {
  if (maybeCompleteAuthSession().type === 'failed') goBack();
}

/**
 * Where a provider's answer arrives. A browser's pop-up passes it to the page that asked, which closes the pop-up.
 * On Android the screen that asked has it already, so this one steps aside.
 */
export function ProviderReturnScreen() {
  const t = useT();
  useFocusEffect(handOver);
  return (
    <NightScreen title={t('auth.returning')}>
      <Spinner tone="gold" large />
    </NightScreen>
  );
}
