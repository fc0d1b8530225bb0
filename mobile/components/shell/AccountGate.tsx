import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ErrorState, type Loadable } from '@/components/ui/Loaded';
import { NightScreen } from '@/components/ui/NightScreen';
import { Spinner } from '@/components/ui/Spinner';
import { useOpenAccount } from '@/hooks/account';
import { useMeQuery } from '@/hooks/me';
import { useOfflineCopies } from '@/hooks/offlineCopies';
import { AccountContext } from '@/hooks/services';
import { useSystemBackToHome } from '@/hooks/systemBack';
import { useIsOnTab } from '@/hooks/tabs';
import { launchPath } from '@/lib/navigation';
import { t } from '@/locales';
import { setDestination, useSessionStore } from '@/stores/session';

const ONBOARDING = '/onboarding';

function Opening({ query }: { query: Loadable<unknown> }) {
  return (
    <NightScreen title={t('common.loading')}>
      {query.error && !query.isFetching ? (
        <Card>
          <ErrorState error={query.error} onRetry={() => query.refetch()} />
        </Card>
      ) : (
        <Spinner tone="gold" large />
      )}
    </NightScreen>
  );
}

function Named({ children }: { children: ReactNode }) {
  useOfflineCopies();
  const me = useMeQuery();
  const onboarding = usePathname() === ONBOARDING;
  const named = Boolean(me.data?.user.displayName);
  useEffect(() => {
    if (named && !onboarding) setDestination(null);
  }, [named, onboarding]);

  const onTab = useIsOnTab();
  useSystemBackToHome(named && !onTab);
  if (!me.data) return <Opening query={me} />;
  return (
    <>
      {children}
      {!named && !onboarding && <Redirect href={ONBOARDING} />}
    </>
  );
}

function Opened({ userId, children }: { userId: string; children: ReactNode }) {
  const account = useOpenAccount(userId);
  if (!account.data) return <Opening query={account} />;
  return (
    <AccountContext value={account.data}>
      <QueryClientProvider client={account.data.queryClient}>
        <Named>{children}</Named>
      </QueryClientProvider>
    </AccountContext>
  );
}

/** Shows its screens once someone is signed in and their account is open. A link outlasts the detour. */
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
