import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useOpenAccount } from '@/hooks/account';
import { useMeQuery } from '@/hooks/me';
import { useOfflineCopies } from '@/hooks/offlineCopies';
import { useSystemBackToHome } from '@/hooks/systemBack';
import { useIsOnTab } from '@/hooks/tabs';
import { launchPath } from '@/lib/navigation';
import { setDestination, useSessionStore } from '@/stores/session';
import { AccountProvider, OpeningContext } from './WhenOpen';

const ONBOARDING = '/onboarding';

/** What goes on whichever screen is open. */
function Companion() {
  useOfflineCopies();
  const me = useMeQuery().data;
  const onboarding = usePathname() === ONBOARDING;
  const named = Boolean(me?.user.displayName);
  useEffect(() => {
    if (named && !onboarding) setDestination(null);
  }, [named, onboarding]);

  const onTab = useIsOnTab();
  useSystemBackToHome(named && !onTab);
  return me && !named && !onboarding ? <Redirect href={ONBOARDING} /> : null;
}

function Opened({ userId, children }: { userId: string; children: ReactNode }) {
  const account = useOpenAccount(userId);
  return (
    <OpeningContext value={account}>
      {children}
      {account.data && (
        <AccountProvider account={account.data}>
          <Companion />
        </AccountProvider>
      )}
    </OpeningContext>
  );
}

/** Opens the account of whoever is signed in, or leads to Sign-in. A link outlasts the detour. */
export function AccountGate({ children }: { children: ReactNode }) {
  const userId = useSessionStore(({ session }) => session?.user.id);
  // On Android the router has no address until a screen has rendered.
  const href = useUnstableGlobalHref() || launchPath();
  const [openedLink] = useState(userId || ['/', ONBOARDING].includes(href) ? null : href);
  useEffect(() => {
    if (openedLink) setDestination(openedLink);
  }, [openedLink]);

  if (!userId) return <Redirect href="/sign-in" />;
  return (
    <Opened key={userId} userId={userId}>
      {children}
    </Opened>
  );
}
