import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';
import { useSessionStore } from '@/stores/session';

function dismiss() {
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, passwordErased: undefined },
  }));
}

function setPassword() {
  dismiss();
  router.navigate('/account/password');
}

/** Says, once, that proving an address erased the account's password. */
export function PasswordErased() {
  const t = useT();
  const erased = useSessionStore(({ session }) => session?.passwordErased === true);
  return (
    <Sheet open={erased} title={t('accounts.password.erased')} onClose={dismiss}>
      <Text tone="soft">{t('accounts.password.erasedHelp')}</Text>
      <SheetActions>
        <Button label={t('accounts.password.set')} onPress={setPassword} />
        <Button label={t('common.notNow')} look="plain" onPress={dismiss} />
      </SheetActions>
    </Sheet>
  );
}
