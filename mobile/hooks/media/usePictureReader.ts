import { useMemo } from 'react';
import { useClient, useServices } from '@/hooks/client/useServices';
import { pictureReader } from '@/services/media/pictureReader';

export function usePictureReader() {
  const { media } = useServices();
  const client = useClient();
  return useMemo(() => pictureReader(client, media), [client, media]);
}
