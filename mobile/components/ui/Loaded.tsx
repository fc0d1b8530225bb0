import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Signpost from 'lucide-react-native/icons/signpost';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useIsOnTab } from '@/hooks/ui/useIsOnTab';
import { useT } from '@/lib/i18n';
import { isRetryable, messageOf, Unreachable } from '@/services/api/errors';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

function Skeleton({ cards = 3 }: { cards?: number }) {
  return (
    <View className="gap-4">
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-4">
          <View className="h-16 w-16 items-center justify-center rounded-input bg-accent-wash">
            {index === 0 && <Spinner />}
          </View>
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-3/4 rounded-full bg-line" />
            <View className="h-3 w-1/2 rounded-full bg-line" />
          </View>
        </Card>
      ))}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
  offlineMessage,
}: {
  error: unknown;
  onRetry: () => unknown;
  offlineMessage?: string;
}) {
  const t = useT();
  const offline = error instanceof Unreachable && !error.timedOut;
  useAnnouncement(messageOf(error));
  // A tab has its bar for a way on.
  if (!useIsOnTab() && !isRetryable(error)) {
    return (
      <View role="alert">
        <EmptyState icon={Signpost} title={messageOf(error)} message={t('common.closedHelp')}>
          <Button label={t('common.goHome')} look="secondary" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </View>
    );
  }
  return (
    <View role="alert">
      <EmptyState
        icon={offline ? WifiOff : CircleAlert}
        title={t(offline ? 'common.offline' : 'common.loadFailed')}
        message={offline ? (offlineMessage ?? t('common.connectToSee')) : messageOf(error)}
      >
        <Button label={t('common.retry')} icon={RotateCw} look="secondary" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface PendingProps {
  query: Loadable<unknown>;
  skeletonCards?: number;
  offlineMessage?: string;
}

/** What stands in for a read that has no data: a skeleton, or its error with a way on. */
export function Pending({ query, skeletonCards, offlineMessage }: PendingProps) {
  if (!query.error || query.isFetching) return <Skeleton cards={skeletonCards} />;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} offlineMessage={offlineMessage} />;
}

export function Loaded<Data>({
  children,
  ...pending
}: PendingProps & { query: Loadable<Data>; children: (data: Data) => ReactNode }) {
  const { data }: Loadable<Data> = pending.query;
  return data === undefined ? <Pending {...pending} /> : children(data);
}
