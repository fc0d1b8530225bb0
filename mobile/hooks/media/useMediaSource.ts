import { useMemo } from 'react';
import { useServices } from '@/hooks/client/useServices';
import { useSessionStore } from '@/stores/session';

/** Where the server keeps a file, with what it takes to be let in. */
export function useMediaSource(key: string | null, size?: 'small') {
  const { media } = useServices();
  const token = useSessionStore(({ session }) => session?.token);
  return useMemo(
    () => (key && token ? media.source(key, token, size) : undefined),
    [media, key, token, size],
  );
}
