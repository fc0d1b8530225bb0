import type { Endpoint } from '@pathlamp/domain/endpoint';
import { useWrite } from './requests';
import { useAccount } from './services';

interface Rearranging {
  onSaved?: () => void;
  /** It deletes what its screen shows, so that screen isn't read again. */
  deletes?: boolean;
}

/** A write that rearranges a church, which can change any screen. */
export function useRearrange<E extends Endpoint>(endpoint: E, { onSaved, deletes }: Rearranging = {}) {
  const { queryClient } = useAccount();
  return useWrite(endpoint, {
    onSuccess() {
      onSaved?.();
      void queryClient.invalidateQueries({ refetchType: deletes ? 'none' : 'active' });
    },
  });
}
