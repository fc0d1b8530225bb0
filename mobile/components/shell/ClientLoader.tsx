import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ErrorState, type Loadable } from '@/components/ui/Loaded';
import { NightScreen } from '@/components/ui/NightScreen';
import { Spinner } from '@/components/ui/Spinner';
import { useMeQuery } from '@/hooks/accounts/useMe';
import { ClientContext, useProvided } from '@/hooks/client/useServices';
import { useT } from '@/lib/i18n';
import type { UserClient } from '@/services/client';

export const OpeningContext = createContext<Loadable<UserClient> | null>(null);

export function ClientProvider({ client, children }: { client: UserClient; children: ReactNode }) {
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

/** A shorter wait needs no spinner, and drawing one would lengthen it. */
const UNNOTICED_MS = 500;

function Opening({ query }: { query: Loadable<unknown> }) {
  const t = useT();
  const [noticed, setNoticed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticed(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!noticed && !query.error) return <View className="flex-1 bg-dusk" />;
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
export function ClientLoader({ children }: { children: ReactNode }) {
  const client = useProvided(OpeningContext);
  if (!client.data) return <Opening query={client} />;
  return (
    <ClientProvider client={client.data}>
      <WhenKnown>{children}</WhenKnown>
    </ClientProvider>
  );
}
