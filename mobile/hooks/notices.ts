import { noticesApi } from '@pathlamp/domain/notices';
import { useRearrange } from './rearrange';

export const usePostNotice = (onSaved: () => void) => useRearrange(noticesApi.post, { onSaved });
export const useRemoveNotice = (onSaved: () => void) => useRearrange(noticesApi.remove, { onSaved });
