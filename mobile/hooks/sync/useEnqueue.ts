import { t } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import type { WriteKind } from '@/services/sync/writes';
import { useClient } from '../client/useServices';

/** Puts a write in the queue and starts sending. Resolves to whether the device could store it. */
export function useEnqueue<Payload>(kind: WriteKind<Payload>) {
  const { queue, sync } = useClient();
  return async (payload: Payload) => {
    try {
      await queue.add(kind, payload);
    } catch {
      toast(t('common.diskFull'), 'error');
      return false;
    }
    void sync.run();
    return true;
  };
}
