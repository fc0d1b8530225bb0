import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ErrorState, type Loadable } from '@/components/ui/Loaded';
import { NightScreen } from '@/components/ui/NightScreen';
import { Spinner } from '@/components/ui/Spinner';
import { useMeQuery } from '@/hooks/me';
import { AccountContext, useProvided } from '@/hooks/services';
import { t } from '@/locales';
import type { Account } from '@/services/account';

export const OpeningContext = createContext<Loadable<Account> | null>(null);

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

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

function WhenKnown({ children }: { children: ReactNode }) {
  const me = useMeQuery();
  return me.data ? children : <Opening query={me} />;
}

/**
 * Holds a signed-in screen back until its account is open. It never goes around a navigator:
 * until one has mounted, the router replaces the address with that of the navigator's first screen.
 */
export function WhenOpen({ children }: { children: ReactNode }) {
  const account = useProvided(OpeningContext);
  if (!account.data) return <Opening query={account} />;
  return (
    <AccountProvider account={account.data}>
      <WhenKnown>{children}</WhenKnown>
    </AccountProvider>
  );
}
