import { notifyManager, type Query, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useT } from '@/lib/i18n';
import { useConnection } from '@/stores/connection';
import { Button } from './Button';
import { Notice, OfflineNotice } from './Notice';

const FAILED_REFRESHES = {
  type: 'active',
  predicate: ({ state }: Query) =>
    state.data !== undefined && state.status === 'error' && state.fetchStatus === 'idle' && !state.fetchMeta,
} as const;

/** Says that the screen shows an earlier answer: because there is no connection, or one of its reads has failed. */
export function OutdatedNotice({ offlineMessage }: { offlineMessage?: string }) {
  const t = useT();
  const queryClient = useQueryClient();
  const online = useConnection((connection) => connection.online);
  const cache = queryClient.getQueryCache();
  const failed = useSyncExternalStore(
    useCallback((onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)), [cache]),
    () => cache.findAll(FAILED_REFRESHES).length > 0,
  );

  if (!online) return <OfflineNotice message={offlineMessage ?? t('common.mayBeOutdated')} />;
  if (!failed) return null;
  return (
    <Notice tone="idle" title={t('common.notRefreshed')} message={t('common.mayBeOutdated')}>
      <Button
        label={t('common.refresh')}
        look="plain"
        compact
        onPress={() => queryClient.refetchQueries(FAILED_REFRESHES)}
      />
    </Notice>
  );
}
