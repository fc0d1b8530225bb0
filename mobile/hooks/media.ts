import { useMemo } from 'react';
import { useSessionStore } from '@/stores/session';
import { useServices } from './services';

/** Where the server keeps a file, with what it takes to be let in. */
export function useMediaSource(key: string | null, size?: 'small') {
  const { media } = useServices();
  const token = useSessionStore(({ session }) => session?.token);
  return useMemo(
    () => (key && token ? media.source(key, token, size) : undefined),
    [media, key, token, size],
  );
}
