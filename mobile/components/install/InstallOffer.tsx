import { useIsFocused } from 'expo-router';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useT } from '@/lib/i18n';
import { type InstallWay, isOnComputer } from '@/lib/installation';
import { useInstallation } from '@/stores/installation';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { InstallSheet } from './InstallSheet';

function Offer({ way, onAnswered }: { way: InstallWay; onAnswered: () => void }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const seen = useIsFocused();
  useEffect(() => {
    if (seen) setPreferences({ installOffered: true });
  }, [seen]);
  return (
    <>
      <Notice icon={SquarePlus} title={t('install.offer')} message={t('install.why')}>
        <Button label={t('install.title')} look="plain" compact onPress={() => setOpen(true)} />
        <Button label={t('install.notNow')} look="plain" compact onPress={onAnswered} />
      </Notice>
      <InstallSheet way={way} open={open} onClose={onAnswered} />
    </>
  );
}

/** Made once in a phone's browser, to someone who has finished a lesson. */
export function InstallOffer({ points }: { points: number }) {
  const way = useInstallation((installation) => installation.way);
  const [due, setDue] = useState(() => !usePreferences.getState().installOffered);
  if (!due || points === 0 || !way || isOnComputer(way)) return null;
  return <Offer way={way} onAnswered={() => setDue(false)} />;
}
